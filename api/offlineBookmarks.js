import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../store/connectivityStore';
import { useBookmarkList } from './bookmarks';
import { createReplyListOptions } from './replies';

const REPLY_REFRESH_INTERVAL_MS = 24 * 60 * 60_000;

function useCompleteBookmarkList(targetType) {
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = useBookmarkList(targetType);

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [items, hasNextPage, isFetching, isError, fetchNextPage]);

  return items;
}

function prefetchReplies(cacheClient, query) {
  const options = createReplyListOptions(query.id);
  const cachedPages = cacheClient.getQueryData(options.queryKey)?.pages ?? [];
  const isComplete = cachedPages.flatMap(({ items }) => items).length === query.replyCount;
  return cacheClient.prefetchInfiniteQuery({
    ...options,
    pages: Infinity,
    staleTime: isComplete ? REPLY_REFRESH_INTERVAL_MS : 0,
  });
}

/** Loads every bookmark, and the replies to bookmarked queries, so that they read offline. */
export function useOfflineBookmarks() {
  const cacheClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryBookmarks = useCompleteBookmarkList('query');
  useCompleteBookmarkList('databank');
  useCompleteBookmarkList('hub');

  useEffect(() => {
    let isCancelled = false;

    // One query at a time, so that the requests of the open screen are not delayed.
    async function prefetchAllReplies() {
      for (const { target: query } of queryBookmarks) {
        if (query && !isCancelled) {
          await prefetchReplies(cacheClient, query);
        }
      }
    }

    if (queryBookmarks && isOnline) {
      prefetchAllReplies();
    }
    return () => {
      isCancelled = true;
    };
  }, [cacheClient, queryBookmarks, isOnline]);
}
