import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { useContentDetail } from './cache/details';
import { CACHE_KEYS } from './cache/keys';
import { findListItem, usePaginatedList } from './cache/lists';
import { apiClient } from './http/client';

/** @typedef {import('./generated/schema').components['schemas']['DataBankEntry']} DataBankEntry */

export function useEntrySearch({ searchText, categoryId }) {
  const params = { q: searchText || undefined, category: categoryId };
  const result = usePaginatedList({
    queryKey: [...CACHE_KEYS.entryLists, params],
    queryFn: ({ pageParam, signal }) =>
      apiClient.get('/databank', { params: { ...params, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
    ...(searchText && TRANSIENT_OPTIONS),
  });
  return { ...result, suggestions: result.data?.pages[0].suggestions ?? [] };
}

/** Returns up to five entries, best first. It is a hint, so a failed request gives none. */
export function useRelatedEntries({ searchText, categoryId }) {
  const { data } = useQuery({
    queryKey: [...CACHE_KEYS.relatedEntries, { searchText, categoryId }],
    queryFn: ({ signal }) =>
      apiClient.post('/databank/related', { searchText, categoryId }, { signal }),
    enabled: searchText !== '',
    placeholderData: searchText ? keepPreviousData : undefined,
    ...TRANSIENT_OPTIONS,
  });
  return data?.items ?? [];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<DataBankEntry | null>} */
export function useEntryDetail(entryId) {
  return useContentDetail({
    targetType: 'databank',
    targetId: entryId,
    path: `/databank/${entryId}`,
  });
}

/** Returns the cached search result for the entry, which has its heading but not its full text. */
export function useEntryPreview(entryId) {
  const cacheClient = useQueryClient();
  const hasEntryId = ({ id }) => id === entryId;
  const relatedEntries = cacheClient
    .getQueriesData({ queryKey: CACHE_KEYS.relatedEntries })
    .flatMap(([, data]) => data?.items ?? []);
  return (
    findListItem(cacheClient, CACHE_KEYS.entryLists, hasEntryId)?.item ??
    relatedEntries.find(hasEntryId)
  );
}
