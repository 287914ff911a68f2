import { CACHE_KEYS } from '../cache/keys';
import { useWrite } from './useWrite';
import { toggleResource } from '../http/client';

export function useSetBlocked(userId) {
  return useWrite({
    sendRequest: (isBlocked) => toggleResource(`/blocked-users/${userId}`, isBlocked),
    staleKeys: [
      CACHE_KEYS.blockedUsers,
      CACHE_KEYS.queryLists,
      CACHE_KEYS.hubLists,
      CACHE_KEYS.queryDetails,
      CACHE_KEYS.hubDetails,
      CACHE_KEYS.replies,
    ],
  });
}
