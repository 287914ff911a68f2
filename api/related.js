import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../store/connectivityStore';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { LIMITS } from './generated/constraints';
import { apiClient } from './http/client';
import { usePostRows, withPostStorage } from './posts/postLists';
import { storePostPage } from './posts/postPages';
import { hasFullText } from './posts/postRecords';

/** Adds `items`, best first, to TanStack's result. Offline, it omits posts without full text. */
function useRelatedPosts(targetType, options) {
  const isOnline = useIsOnline();
  const result = useQuery(
    withPostStorage({ ...options, ...TRANSIENT_OPTIONS }, storePostPage, { targetType }),
  );
  const posts = usePostRows(result.data?.items);
  const items = isOnline ? posts : posts?.filter((post) => hasFullText({ targetType, post }));
  return { ...result, items };
}

export function useRelatedEntries(requestBody, options) {
  return useRelatedPosts('databank', {
    queryKey: [...CACHE_KEYS.relatedEntries, requestBody],
    queryFn: ({ signal }) => apiClient.post('/databank/related', requestBody, { signal }),
    ...options,
  });
}

export function useEntryRelatedAdvice(entryId) {
  return useRelatedPosts('databank', {
    queryKey: [...CACHE_KEYS.relatedEntries, entryId],
    queryFn: ({ signal }) => apiClient.get(`/databank/${entryId}/related`, { signal }),
  });
}

function truncateText(text, { maxLength }) {
  return [...text].slice(0, maxLength).join('');
}

/**
 * Returns the `entries` and open `queries` that resemble a draft query. Each keeps its previous
 * value while its request is in flight, and is empty after a failure.
 */
export function useDraftRelatedPosts({ title, body }) {
  // A draft can exceed the limits until it is submitted.
  const requestBody = {
    searchText: truncateText(title, LIMITS.RelatedSearchText),
    bodyText: truncateText(body, LIMITS.RelatedBodyText),
  };
  const hasText = title !== '' || body !== '';
  const options = { enabled: hasText, placeholderData: hasText ? keepPreviousData : undefined };
  const { items: entries = [] } = useRelatedEntries(requestBody, options);
  const { items: queries = [] } = useRelatedPosts('query', {
    queryKey: [...CACHE_KEYS.relatedQueries, requestBody],
    queryFn: ({ signal }) => apiClient.post('/queries/related', requestBody, { signal }),
    ...options,
  });
  return { entries, queries };
}
