import { evictTarget } from '../cache/eviction';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

export function useCurateEntry(entryId) {
  const target = { targetType: 'databank', targetId: entryId };
  return useWrite({
    sendRequest: (changes) => apiClient.patch(`/databank/${entryId}`, changes),
    updateCache: (cacheClient, entry) =>
      entry.hidden
        ? evictTarget(cacheClient, target)
        : cacheClient.setQueryData(getDetailKey(target), entry),
    staleKeys: [
      CACHE_KEYS.entryLists,
      CACHE_KEYS.queryDetails,
      CACHE_KEYS.bookmarks,
      CACHE_KEYS.moderation,
    ],
  });
}
