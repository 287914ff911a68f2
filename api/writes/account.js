import { CACHE_KEYS } from '../cache/keys';
import { useWrite } from './useWrite';
import { apiClient, storeSavedUser } from '../http/client';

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

export function deleteAccount() {
  return apiClient.delete('/me');
}
