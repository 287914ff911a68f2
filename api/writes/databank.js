import { CACHE_KEYS } from '../cache/keys';
import { storePosts } from '../posts/postStore';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

export function useCurateEntry(entryId) {
  const target = { targetType: 'databank', targetId: entryId };
  return useWrite({
    sendRequest: (changes) => apiClient.patch(`/databank/${entryId}`, changes),
    updateCache: (cacheClient, entry, _changes, read) =>
      storePosts(cacheClient, [{ ...target, target: entry.hidden ? null : entry }], read),
    staleKeys: [CACHE_KEYS.entryLists, CACHE_KEYS.queryDetails, CACHE_KEYS.moderation],
  });
}
