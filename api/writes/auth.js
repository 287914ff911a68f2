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

/**
 * Signs in with the password that one of `earlierAttempts` set, and changes it to `password` if
 * they differ. Returns null when none of them set one.
 */
async function recoverSession({ email, password }, earlierAttempts) {
  for (const currentPassword of new Set(earlierAttempts.map((attempt) => attempt.password))) {
    const session = await tryCreateSession({ email, password: currentPassword });
    if (!session) {
      continue;
    }
    if (currentPassword !== password) {
      const config = buildTokenConfig(session.token);
      await apiClient.put('/me/password', { currentPassword, password }, config);
    }
    return session;
  }
  return null;
}

/** Signs in to the account that an earlier attempt created, and saves any details edited since. */
async function resumeRegistration(registration, earlierAttempts) {
  const { email, password, disclaimerAccepted, ...application } = registration;
  const session = await recoverSession({ email, password }, earlierAttempts);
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
    findEarlierResult: (error, registration, earlierAttempts) =>
      error.code === 'duplicate_email' && resumeRegistration(registration, earlierAttempts),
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
    findEarlierResult: (error, credentials, earlierAttempts) =>
      error.code === 'invalid_one_time_code' && recoverSession(credentials, earlierAttempts),
    updateCache: storeSession,
  });
}
