import { evictTarget } from '../cache/eviction';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { useWrite } from './useWrite';
import { apiClient, saveResource } from '../http/client';

export function useSaveHubItem() {
  return useWrite({
    sendRequest: (fields) =>
      saveResource({ createPath: '/hub' }, { ...fields, url: fields.url.trim() || null }),
    updateCache: (cacheClient, hubItem) =>
      cacheClient.setQueryData(getDetailKey({ targetType: 'hub', targetId: hubItem.id }), hubItem),
    staleKeys: [CACHE_KEYS.hubLists, [...CACHE_KEYS.bookmarks, 'hub']],
  });
}

export function useDeleteHubItem(hubItemId) {
  const target = { targetType: 'hub', targetId: hubItemId };
  return useWrite({
    sendRequest: () => apiClient.delete(`/hub/${hubItemId}`),
    updateCache: (cacheClient) => evictTarget(cacheClient, target),
    staleKeys: [getDetailKey(target)],
  });
}
