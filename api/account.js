// The session store holds the current user, so no /me response is cached.
import { useQuery } from '@tanstack/react-query';
import { setCurrentUser } from '../store/sessionStore';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

let refreshController;

/** Stores the user that a write returned, and cancels the refresh in flight, which can predate it. */
export function storeSavedUser(user) {
  refreshController?.abort();
  setCurrentUser(user);
}

/** Resolves without a change when a write or a later refresh supersedes it. */
export async function refreshCurrentUser() {
  refreshController?.abort();
  refreshController = new AbortController();
  const { signal } = refreshController;
  try {
    setCurrentUser(await apiClient.get('/me', { signal }));
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  }
}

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

export function fetchAccountExport() {
  return apiClient.get('/me/export');
}
