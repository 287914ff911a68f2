import { setSession } from '../../store/sessionStore';
import { apiClient } from '../http/client';
import { useWrite } from './useWrite';

export function useRegisterUser() {
  return useWrite({
    sendRequest: (registration) => apiClient.post('/auth/register', registration),
    updateCache: (_cacheClient, session) => setSession(session),
  });
}

export function useSignIn() {
  return useWrite({
    sendRequest: ({ email, password }) => apiClient.post('/auth/login', { email, password }),
    updateCache: (_cacheClient, session) => setSession(session),
  });
}

export function revokeSession() {
  return apiClient.post('/auth/logout');
}

export function useRequestPasswordReset() {
  return useWrite({
    sendRequest: ({ email }) => apiClient.post('/auth/password-reset', { email }),
  });
}

export function useConfirmPasswordReset() {
  return useWrite({
    sendRequest: ({ email, oneTimeCode, password }) =>
      apiClient.post('/auth/password-reset/confirm', { email, oneTimeCode, password }),
  });
}
