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

function listDistinctValues(attempts, fieldName) {
  return [...new Set(attempts.map((attempt) => attempt[fieldName]))];
}

/** Signs in with credentials that `earlierAttempts` set. Adds `currentPassword`, or returns null. */
async function recoverSession(earlierAttempts) {
  for (const email of listDistinctValues(earlierAttempts, 'email')) {
    for (const password of listDistinctValues(earlierAttempts, 'password')) {
      const session = await tryCreateSession({ email, password });
      if (session) {
        return { ...session, currentPassword: password };
      }
    }
  }
  return null;
}

async function saveEditedPassword({ token, currentPassword }, password) {
  if (password !== currentPassword) {
    await apiClient.put('/me/password', { currentPassword, password }, buildTokenConfig(token));
  }
}

/** Signs in to the account that an earlier attempt created, and saves any details edited since. */
async function resumeRegistration(registration, earlierAttempts) {
  const session = await recoverSession([...earlierAttempts, registration]);
  if (!session) {
    return null;
  }

  const { email, password, disclaimerAccepted, ...application } = registration;
  const { token } = session;
  const config = buildTokenConfig(token);
  // A password change clears pendingEmail, so it precedes the email change.
  await saveEditedPassword(session, password);
  if (session.user.status !== 'pending') {
    return session;
  }
  await apiClient.put('/me/application', application, config);
  const user = await apiClient.put('/me/email', { email, currentPassword: password }, config);
  return { token, user };
}

export function useRegisterUser() {
  return useWrite({
    async sendRequest(registration, earlierAttempts) {
      // With another email, the request would create a second account instead of failing.
      const isEmailEdited = earlierAttempts.some(({ email }) => email !== registration.email);
      const session = isEmailEdited && (await resumeRegistration(registration, earlierAttempts));
      return session || apiClient.post('/auth/register', registration);
    },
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
    async findEarlierResult(error, { password }, earlierAttempts) {
      const isCodeRejected = error.code === 'invalid_one_time_code';
      const session = isCodeRejected && (await recoverSession(earlierAttempts));
      if (session) {
        await saveEditedPassword(session, password);
      }
      return session;
    },
    updateCache: storeSession,
  });
}
