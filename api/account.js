// The session store owns the current user, so the cache holds none of these responses.
import { useQuery } from '@tanstack/react-query';
import { setCurrentUser } from '../store/sessionStore';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient, refreshCurrentUser } from './client';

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
  setCurrentUser(await apiClient.patch('/me', changes));
}

export async function resubmitApplication(application) {
  setCurrentUser(await apiClient.put('/me/application', application));
}

export function requestEmailConfirmation() {
  return apiClient.post('/me/email-confirmation');
}

export async function confirmEmail({ oneTimeCode }) {
  setCurrentUser(await apiClient.post('/me/email-confirmation/confirm', { oneTimeCode }));
}

export async function changeEmail({ email, currentPassword }) {
  setCurrentUser(await apiClient.put('/me/email', { email, currentPassword }));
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
