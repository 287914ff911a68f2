import { useQuery } from '@tanstack/react-query';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

/** @typedef {import('./generated/schema').components['schemas']['Category']} Category */

/** @returns {import('@tanstack/react-query').UseQueryResult<Category[]>} */
export function useCategories(options) {
  return useQuery({
    queryKey: CACHE_KEYS.categories,
    queryFn: ({ signal }) => apiClient.get('/categories', { signal }),
    select: ({ items }) => items,
    ...options,
  });
}
