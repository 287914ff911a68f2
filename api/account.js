// The session store owns the current user, so the cache holds none of these responses.
import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient, refreshCurrentUser } from './http/client';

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
