import { setSession } from '../../store/sessionStore';
import { apiClient } from '../http/client';
import { ignoreErrorCode } from '../http/RequestError';
import { useWrite } from './useWrite';

function buildTokenConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function storeSession(_cacheClient, session) {
  setSession(session);
}

function createSession({ email, password }) {
  return apiClient.post('/auth/login', { email, password });
}

/** Returns null when `credentials` are incorrect. */
function tryCreateSession(credentials) {
  return createSession(credentials).catch(ignoreErrorCode('invalid_credentials'));
}

/** Signs in to the account that an earlier attempt created, and saves any details edited since. */
async function resumeRegistration({ email, password, disclaimerAccepted, ...application }) {
  const session = await tryCreateSession({ email, password });
  if (session?.user.status !== 'pending') {
    return session;
  }
  const { token } = session;
  return {
    token,
    user: await apiClient.put('/me/application', application, buildTokenConfig(token)),
  };
}

export function useRegisterUser() {
  return useWrite({
    sendRequest: (registration) => apiClient.post('/auth/register', registration),
    findEarlierResult: (error, registration) =>
      error.code === 'duplicate_email' && resumeRegistration(registration),
    updateCache: storeSession,
  });
}

export function useSignIn() {
  return useWrite({ sendRequest: createSession, updateCache: storeSession });
}

export function revokeSession(token) {
  return apiClient
    .post('/auth/logout', undefined, buildTokenConfig(token))
    .catch(ignoreErrorCode('invalid_token'));
}

export function useSignOutOtherSessions() {
  return useWrite({ sendRequest: () => apiClient.post('/auth/logout-others') });
}

export function useRequestPasswordReset() {
  return useWrite({
    sendRequest: ({ email }) => apiClient.post('/auth/password-reset', { email }),
  });
}

/** Redeems the code, then signs in with the new password. */
export function useResetPassword() {
  return useWrite({
    async sendRequest({ email, oneTimeCode, password }) {
      await apiClient.post('/auth/password-reset/confirm', { email, oneTimeCode, password });
      return createSession({ email, password });
    },
    findEarlierResult: (error, credentials) =>
      error.code === 'invalid_one_time_code' && tryCreateSession(credentials),
    updateCache: storeSession,
  });
}
