import { CACHE_KEYS } from '../cache/keys';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient } from '../http/client';

export function useCreateCategory() {
  return useWrite({
    sendRequest: ({ name }) => apiClient.post('/categories', { name }),
    findEarlierResult: (error, { name }, earlierAttempts) =>
      error.code === 'duplicate_category_name' &&
      earlierAttempts.some((attempt) => attempt.name === name),
    staleKeys: [CACHE_KEYS.categories],
  });
}

export function useRenameCategory(categoryId) {
  return useWrite({
    sendRequest: ({ name }) => apiClient.patch(`/categories/${categoryId}`, { name }),
    staleKeys: [CACHE_KEYS.categories, CACHE_KEYS.queryLists, CACHE_KEYS.entryLists],
  });
}

export function useDeleteCategory(categoryId) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/categories/${categoryId}`),
    findEarlierResult: isAlreadyDeleted,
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
