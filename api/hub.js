import { keepPreviousData } from '@tanstack/react-query';
import { useContentDetail } from './cache/details';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';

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
