import { keepPreviousData } from '@tanstack/react-query';
import { useContentDetail } from './cache/details';
import { evictTarget } from './cache/eviction';
import { CACHE_KEYS, getDetailKey } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';
import { useWrite } from './cache/writes';
import { apiClient, saveResource } from './http/client';

/** @typedef {import('./generated/schema').components['schemas']['HubItemDetail']} HubItemDetail */

/** @param {import('./generated/schema').operations['listHubItems']['parameters']['query']} params */
export function useHubItemList(params) {
  return usePaginatedList({
    ...createListOptions({ queryKey: [...CACHE_KEYS.hubLists, params], path: '/hub', params }),
    placeholderData: keepPreviousData,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<HubItemDetail | null>} */
export function useHubItemDetail(hubItemId) {
  return useContentDetail({
    targetType: 'hub',
    targetId: hubItemId,
    path: `/hub/${hubItemId}`,
    listKey: CACHE_KEYS.hubLists,
  });
}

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
