import { CACHE_KEYS } from '../cache/keys';
import { apiClient } from '../http/client';
import { useWrite } from './useWrite';

export function useReplaceCategorySubscriptions() {
  return useWrite({
    sendRequest: (categoryIds) => apiClient.put('/me/category-subscriptions', { categoryIds }),
    updateCache: (cacheClient, subscriptions) =>
      cacheClient.setQueryData(CACHE_KEYS.categorySubscriptions, subscriptions),
    staleKeys: [
      CACHE_KEYS.categories,
      CACHE_KEYS.categorySubscriptions,
      [...CACHE_KEYS.queryLists, { subscribedCategories: true }],
    ],
  });
}
