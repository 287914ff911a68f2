import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { erasePost, storePost } from '../posts/postStore';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient } from '../http/client';
import { patchPost } from './versions';

function useHubItemWrite(sendFields) {
  return useWrite({
    sendRequest: (values) => sendFields({ ...values, url: values.url.trim() || null }),
    updateCache: (cacheClient, hubItem) => storePost(cacheClient, 'hub', hubItem),
    staleKeys: [CACHE_KEYS.hubLists],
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
    updateCache: (cacheClient) => erasePost(cacheClient, target),
    staleKeys: [getDetailKey(target)],
  });
}
