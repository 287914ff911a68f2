import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';
import { usePostDetail } from './posts/postDetails';
import { usePostList, usePostRows, withPostStorage } from './posts/postLists';
import { storePostPage } from './posts/postPages';
import { getPostKey } from './posts/postRecords';
import { usePostStore } from './posts/postStore';
import { filterSavedPosts } from './posts/savedFilters';

/** @typedef {import('./generated/schema').components['schemas']['DataBankEntry']} DataBankEntry */

export function useEntrySearch({ searchText, categoryId }) {
  const params = { q: searchText || undefined, category: categoryId };
  const result = usePostList({
    targetType: 'databank',
    queryKey: [...CACHE_KEYS.entryLists, params],
    queryFn: ({ pageParam, signal }) =>
      apiClient.get('/databank', { params: { ...params, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    selectSavedPosts: (entries) => filterSavedPosts(entries, params),
    ...(searchText && TRANSIENT_OPTIONS),
  });
  return { ...result, suggestions: result.data?.pages[0].suggestions ?? [] };
}

/**
 * Returns up to five entries, best first. It is a hint, so a failed request gives none.
 * `keepsPrevious` returns the entries for the previous `searchText` while the request is in flight.
 */
export function useRelatedEntries({ searchText, categoryId, keepsPrevious }) {
  const options = {
    queryKey: [...CACHE_KEYS.relatedEntries, { searchText, categoryId }],
    queryFn: ({ signal }) =>
      apiClient.post('/databank/related', { searchText, categoryId }, { signal }),
    enabled: searchText !== '',
    placeholderData: keepsPrevious && searchText ? keepPreviousData : undefined,
    ...TRANSIENT_OPTIONS,
  };
  const { data } = useQuery(withPostStorage(options, storePostPage, { targetType: 'databank' }));
  return usePostRows(data?.items) ?? [];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<DataBankEntry | null>} */
export function useEntryDetail(entryId) {
  return usePostDetail({ targetType: 'databank', targetId: entryId });
}

/** Returns the stored entry even if it is only a search result, which lacks the full text. */
export function useEntryPreview(entryId) {
  const postKey = getPostKey({ targetType: 'databank', targetId: entryId });
  return usePostStore(({ records }) => records[postKey]?.post);
}
