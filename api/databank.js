import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';
import { usePostDetail } from './posts/postDetails';
import { usePostList } from './posts/postLists';
import { getPostKey } from './posts/postRecords';
import { usePostStore } from './posts/postStore';

/** @typedef {import('./generated/schema').components['schemas']['DataBankEntry']} DataBankEntry */

export function useEntrySearch({ searchText, categoryId }) {
  const params = { q: searchText || undefined, category: categoryId };
  const result = usePostList({
    targetType: 'databank',
    queryKey: [...CACHE_KEYS.entryLists, params],
    params,
    queryFn: ({ pageParam, signal }) =>
      apiClient.get('/databank', { params: { ...params, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
  });
  return { ...result, suggestions: result.data?.pages[0].suggestions ?? [] };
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
