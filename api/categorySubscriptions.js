import { useQuery } from '@tanstack/react-query';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

/** `data` holds the ids of the categories in which the user offers help. */
export function useSubscribedCategoryIds(options) {
  return useQuery({
    queryKey: CACHE_KEYS.categorySubscriptions,
    queryFn: ({ signal }) => apiClient.get('/me/category-subscriptions', { signal }),
    select: ({ categoryIds }) => categoryIds,
    ...options,
  });
}
