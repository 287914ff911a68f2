import { useRef } from 'react';
import { handleAccountDeletion } from '../../store/localAccount';
import { useCurrentUserId } from '../../store/sessionStore';
import { storeSavedUser } from '../account';
import { CACHE_KEYS } from '../cache/keys';
import { apiClient } from '../http/client';
import { hasFieldRule } from '../http/RequestError';
import { isAlreadyDeleted, useWrite } from './useWrite';

/** A useWrite whose response is the current user. The refetch corrects a lost or late response. */
function useUserWrite({ staleKeys = [], ...write }) {
  return useWrite({
    ...write,
    updateCache: (_cacheClient, user) => storeSavedUser(user),
    staleKeys: [CACHE_KEYS.currentUser, ...staleKeys],
  });
}

/**
 * Sends only the fields that differ from `initialProfile`, or did in an earlier attempt, so that
 * another device's changes to the other fields remain.
 */
export function useUpdateProfile(initialProfile) {
  const changesRef = useRef({});
  return useUserWrite({
    sendRequest(profile) {
      const entries = Object.entries(profile).filter(
        ([name, value]) => value !== initialProfile[name] || name in changesRef.current,
      );
      changesRef.current = Object.fromEntries(entries);
      return entries.length > 0 ? apiClient.patch('/me', changesRef.current) : apiClient.get('/me');
    },
    staleKeys: [CACHE_KEYS.postChanges],
  });
}

export function useSetPushEnabled(settingName) {
  return useUserWrite({
    sendRequest: (isEnabled) =>
      apiClient.patch('/me', { pushEnabled: { [settingName]: isEnabled } }),
  });
}

/** `initialVersion` is the applicationVersion before the first attempt. */
export function useResubmitApplication(initialVersion) {
  return useUserWrite({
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
    async findEarlierResult(error, application, earlierAttempts) {
      const isEdited = earlierAttempts.some(
        (attempt) => JSON.stringify(attempt) !== JSON.stringify(application),
      );
      if (error.code !== 'application_approved' || isEdited) {
        return undefined;
      }
      const user = await apiClient.get('/me');
      return user.applicationVersion > initialVersion && user;
    },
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
  return useUserWrite({
    sendRequest: ({ oneTimeCode }) =>
      apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }),
    async findEarlierResult() {
      const user = await apiClient.get('/me');
      return user.email === email && user.emailConfirmed && user;
    },
  });
}

export function useChangeEmail() {
  return useUserWrite({
    sendRequest: ({ email, currentPassword }) =>
      apiClient.put('/me/email', { email, currentPassword }),
    staleKeys: [CACHE_KEYS.emailConfirmation],
  });
}

export function useCancelEmailChange() {
  return useUserWrite({ sendRequest: () => apiClient.delete('/me/pending-email') });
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
