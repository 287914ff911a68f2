import { CACHE_KEYS } from './cache/keys';
import { usePostDetail } from './posts/postDetails';
import { usePostList } from './posts/postLists';
import { filterSavedPosts } from './posts/savedFilters';

/** @typedef {import('./generated/schema').components['schemas']['HubItemDetail']} HubItemDetail */

/** @param {import('./generated/schema').operations['listHubItems']['parameters']['query']} params */
export function useHubItemList(params, options) {
  return usePostList({
    targetType: 'hub',
    queryKey: [...CACHE_KEYS.hubLists, params],
    path: '/hub',
    params,
    selectSavedPosts: (posts) => filterSavedPosts(posts, params),
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<HubItemDetail | null>} */
export function useHubItemDetail(hubItemId) {
  return usePostDetail({ targetType: 'hub', targetId: hubItemId });
}
