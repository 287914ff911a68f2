import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';
import { useWrite } from './cache/writes';
import { toggleResource } from './http/client';

export function useBlockedUserList() {
  return usePaginatedList(
    createListOptions({ queryKey: CACHE_KEYS.blockedUsers, path: '/blocked-users' }),
  );
}

export function useSetBlocked(userId) {
  return useWrite({
    sendRequest: (isBlocked) => toggleResource(`/blocked-users/${userId}`, isBlocked),
    staleKeys: [
      CACHE_KEYS.blockedUsers,
      CACHE_KEYS.queryLists,
      CACHE_KEYS.hubLists,
      CACHE_KEYS.replies,
    ],
  });
}
