import { CACHE_KEYS, getDetailKey } from './cache/keys';
import { useSubscribedCategoryIds } from './categorySubscriptions';
import { usePostDetail } from './posts/postDetails';
import { usePostList } from './posts/postLists';
import { filterSavedPosts } from './posts/savedFilters';

/** @typedef {import('./generated/schema').components['schemas']['QueryDetail']} QueryDetail */

export function getQueryDetailKey(queryId) {
  return getDetailKey({ targetType: 'query', targetId: queryId });
}

export function getRepliesKey(queryId) {
  return [...CACHE_KEYS.replies, queryId];
}

/** @param {import('./generated/schema').operations['listQueries']['parameters']['query']} params */
export function useQueryList(params, options) {
  const { data: subscribedIds = [] } = useSubscribedCategoryIds({ enabled: false });
  const savedParams = {
    ...params,
    subscribedCategories: params.subscribedCategories && subscribedIds,
  };
  return usePostList({
    targetType: 'query',
    queryKey: [...CACHE_KEYS.queryLists, params],
    path: '/queries',
    params,
    selectSavedPosts: (posts) => filterSavedPosts(posts, savedParams),
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<QueryDetail | null>} */
export function useQueryDetail(queryId) {
  return usePostDetail({ targetType: 'query', targetId: queryId });
}
