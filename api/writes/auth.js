import { setSession } from '../../store/sessionStore';
import { apiClient } from '../http/client';

export async function registerUser(registration) {
  setSession(await apiClient.post('/auth/register', registration));
}

export async function signIn({ email, password }) {
  setSession(await apiClient.post('/auth/login', { email, password }));
}

export function revokeSession() {
  return apiClient.post('/auth/logout');
}

export function requestPasswordReset(email) {
  return apiClient.post('/auth/password-reset', { email });
}

export function confirmPasswordReset({ email, oneTimeCode, password }) {
  return apiClient.post('/auth/password-reset/confirm', { email, oneTimeCode, password });
}
