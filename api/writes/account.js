import { handleAccountDeletion } from '../../store/localAccount';
import { useCurrentUserId } from '../../store/sessionStore';
import { storeSavedUser } from '../account';
import { CACHE_KEYS } from '../cache/keys';
import { apiClient } from '../http/client';
import { hasFieldRule } from '../http/RequestError';
import { isAlreadyDeleted, useWrite } from './useWrite';

function cacheUser(_cacheClient, user) {
  storeSavedUser(user);
}

export function useUpdateProfile() {
  return useWrite({
    sendRequest: (changes) => apiClient.patch('/me', changes),
    updateCache: cacheUser,
    staleKeys: [CACHE_KEYS.postChanges],
  });
}

export function useSetPushEnabled(settingName) {
  return useWrite({
    sendRequest: (isEnabled) =>
      apiClient.patch('/me', { pushEnabled: { [settingName]: isEnabled } }),
    updateCache: cacheUser,
  });
}

export function useResubmitApplication() {
  return useWrite({
    async sendRequest(application) {
      try {
        return await apiClient.put('/me/application', application);
      } catch (error) {
        // This route returns forbidden only when status is verified or suspended.
        if (error.code === 'forbidden') {
          error.code = 'application_approved';
        }
        throw error;
      }
    },
    updateCache: cacheUser,
  });
}

export function useRequestEmailConfirmation() {
  return useWrite({
    sendRequest: () => apiClient.post('/me/email-confirmation'),
    staleKeys: [CACHE_KEYS.emailConfirmation],
  });
}

/** `email` is the address that the code confirms. */
export function useConfirmEmail(email) {
  return useWrite({
    sendRequest: ({ oneTimeCode }) =>
      apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }),
    async findEarlierResult() {
      const user = await apiClient.get('/me');
      return user.email === email && user.emailConfirmed && user;
    },
    updateCache: cacheUser,
  });
}

export function useChangeEmail() {
  return useWrite({
    sendRequest: ({ email, currentPassword }) =>
      apiClient.put('/me/email', { email, currentPassword }),
    updateCache: cacheUser,
    staleKeys: [CACHE_KEYS.emailConfirmation],
  });
}

export function useCancelEmailChange() {
  return useWrite({
    sendRequest: () => apiClient.delete('/me/pending-email'),
    updateCache: cacheUser,
  });
}

function changePassword({ currentPassword, password }) {
  return apiClient.put('/me/password', { currentPassword, password });
}

/** Returns whether `password` is now set, after trying each of `candidates` as currentPassword. */
async function changePasswordFromAny(candidates, password) {
  for (const currentPassword of candidates) {
    try {
      await changePassword({ currentPassword, password });
      return true;
    } catch (error) {
      if (hasFieldRule(error, 'unchangedPassword')) {
        return true;
      }
      if (error.code !== 'invalid_credentials') {
        throw error;
      }
    }
  }
  return false;
}

export function useChangePassword() {
  return useWrite({
    sendRequest: changePassword,
    findEarlierResult(error, { password }, earlierAttempts) {
      const earlierPasswords = new Set(earlierAttempts.map((attempt) => attempt.password));
      return (
        error.code === 'invalid_credentials' && changePasswordFromAny(earlierPasswords, password)
      );
    },
    // A password change clears pendingEmail.
    staleKeys: [CACHE_KEYS.currentUser],
  });
}

export function useDeleteAccount() {
  const userId = useCurrentUserId();
  return useWrite({
    sendRequest: () => apiClient.delete('/me'),
    findEarlierResult: isAlreadyDeleted,
    updateCache: () => handleAccountDeletion(userId),
  });
}
