import { evictTarget } from '../cache/eviction';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient } from '../http/client';
import { patchPost } from './versions';

function useHubItemWrite(sendFields) {
  return useWrite({
    sendRequest: (values) => sendFields({ ...values, url: values.url.trim() || null }),
    updateCache: (cacheClient, hubItem) =>
      cacheClient.setQueryData(getDetailKey({ targetType: 'hub', targetId: hubItem.id }), hubItem),
    staleKeys: [CACHE_KEYS.hubLists, [...CACHE_KEYS.bookmarks, 'hub']],
  });
}

export function useCreateHubItem() {
  return useHubItemWrite((fields) => apiClient.post('/hub', fields));
}

export function useUpdateHubItem() {
  return useHubItemWrite(({ id, ...fields }) => patchPost(`/hub/${id}`, fields));
}

export function useDeleteHubItem(hubItemId) {
  const target = { targetType: 'hub', targetId: hubItemId };
  return useWrite({
    sendRequest: () => apiClient.delete(`/hub/${hubItemId}`),
    findEarlierResult: isAlreadyDeleted,
    updateCache: (cacheClient) => evictTarget(cacheClient, target),
    staleKeys: [getDetailKey(target)],
  });
}
