import { keepPreviousData } from '@tanstack/react-query';
import { useContentDetail } from './cache/details';
import { CACHE_KEYS, getDetailKey } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';

/** @typedef {import('./generated/schema').components['schemas']['QueryDetail']} QueryDetail */

export function getQueryDetailKey(queryId) {
  return getDetailKey({ targetType: 'query', targetId: queryId });
}

export function getRepliesKey(queryId) {
  return [...CACHE_KEYS.replies, queryId];
}

/** @param {import('./generated/schema').operations['listQueries']['parameters']['query']} params */
export function useQueryList(params) {
  return usePaginatedList({
    ...createListOptions({
      queryKey: [...CACHE_KEYS.queryLists, params],
      path: '/queries',
      params,
    }),
    placeholderData: keepPreviousData,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<QueryDetail | null>} */
export function useQueryDetail(queryId) {
  return useContentDetail({
    targetType: 'query',
    targetId: queryId,
    path: `/queries/${queryId}`,
    listKey: CACHE_KEYS.queryLists,
  });
}
