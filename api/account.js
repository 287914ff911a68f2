// The session store owns the current user, so the cache holds none of these responses.
import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { useWrite } from './cache/writes';
import { apiClient, refreshCurrentUser, storeSavedUser } from './http/client';

/** Refreshes the current user on mount, on reconnecting and on returning to the foreground. */
export function useCurrentUserRefresh(options) {
  return useQuery({
    queryKey: CACHE_KEYS.currentUser,
    async queryFn() {
      await refreshCurrentUser();
      return null;
    },
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}

export async function updateProfile(changes) {
  storeSavedUser(await apiClient.patch('/me', changes));
}

/** Like updateProfile, and also refetches the lists that show the member's name and specialty. */
export function useUpdateProfile() {
  return useWrite({
    sendRequest: updateProfile,
    staleKeys: [CACHE_KEYS.queryLists, CACHE_KEYS.hubLists, CACHE_KEYS.bookmarks],
  });
}

export async function resubmitApplication(application) {
  storeSavedUser(await apiClient.put('/me/application', application));
}

export function requestEmailConfirmation() {
  return apiClient.post('/me/email-confirmation');
}

export async function confirmEmail({ oneTimeCode }) {
  storeSavedUser(await apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }));
}

export async function changeEmail({ email, currentPassword }) {
  storeSavedUser(await apiClient.put('/me/email', { email, currentPassword }));
}

export function changePassword({ currentPassword, password }) {
  return apiClient.put('/me/password', { currentPassword, password });
}

export function fetchAccountExport() {
  return apiClient.get('/me/export');
}

export function deleteAccount() {
  return apiClient.delete('/me');
}
