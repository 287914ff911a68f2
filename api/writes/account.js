import { storeSavedUser } from '../account';
import { CACHE_KEYS } from '../cache/keys';
import { apiClient } from '../http/client';
import { useWrite } from './useWrite';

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
    sendRequest: (application) => apiClient.put('/me/application', application),
    updateCache: cacheUser,
  });
}

export function useRequestEmailConfirmation() {
  return useWrite({ sendRequest: () => apiClient.post('/me/email-confirmation') });
}

export function useConfirmEmail() {
  return useWrite({
    sendRequest: ({ oneTimeCode }) =>
      apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }),
    updateCache: cacheUser,
  });
}

export function useChangeEmail() {
  return useWrite({
    sendRequest: ({ email, currentPassword }) =>
      apiClient.put('/me/email', { email, currentPassword }),
    updateCache: cacheUser,
  });
}

export function useChangePassword() {
  return useWrite({
    sendRequest: ({ currentPassword, password }) =>
      apiClient.put('/me/password', { currentPassword, password }),
  });
}

export function useDeleteAccount() {
  return useWrite({ sendRequest: () => apiClient.delete('/me') });
}
