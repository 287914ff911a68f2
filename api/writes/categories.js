import { CACHE_KEYS } from '../cache/keys';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

/** Adds a category, or renames the one with `categoryId`. */
export function useSaveCategory(categoryId) {
  return useWrite({
    sendRequest: ({ name }) =>
      categoryId
        ? apiClient.patch(`/categories/${categoryId}`, { name })
        : apiClient.post('/categories', { name }),
    staleKeys: [CACHE_KEYS.categories, CACHE_KEYS.queryLists, CACHE_KEYS.entryLists],
  });
}

export function useDeleteCategory(categoryId) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/categories/${categoryId}`),
    staleKeys: [CACHE_KEYS.categories],
  });
}

export function useReorderCategories() {
  return useWrite({
    sendRequest: (categoryIds) => apiClient.put('/moderation/category-order', { categoryIds }),
    updateCache: (cacheClient, response) =>
      cacheClient.setQueryData(CACHE_KEYS.categories, response),
    staleKeys: [CACHE_KEYS.categories],
  });
}
