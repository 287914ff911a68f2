import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

/** @typedef {import('./generated/schema').components['schemas']['Condition']} Condition */

/** @returns {import('@tanstack/react-query').UseQueryResult<Condition[]>} */
export function useConditionSearch(searchText) {
  return useQuery({
    queryKey: [...CACHE_KEYS.conditions, searchText],
    queryFn: ({ signal }) => apiClient.get('/conditions', { params: { q: searchText }, signal }),
    select: ({ items }) => items,
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    ...TRANSIENT_OPTIONS,
  });
}
