import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../store/connectivityStore';
import { useBookmarkList } from './bookmarks';
import { listItems, useCompleteList } from './cache/lists';
import { isListOutdated } from './posts/outdatedLists';
import { createReplyListOptions } from './replies';

const REPLY_REFRESH_INTERVAL_MS = 24 * 60 * 60_000;

function useCompleteBookmarkList(targetType) {
  return useCompleteList(useBookmarkList(targetType));
}

async function prefetchReplies(cacheClient, query) {
  const options = createReplyListOptions(query.id);
  // A fetch in flight can predate query.revision.
  await Promise.allSettled([cacheClient.getQueryCache().get(hashKey(options.queryKey))?.promise]);

  const data = cacheClient.getQueryData(options.queryKey);
  const isCurrent =
    listItems(data).length === query.replyCount && !isListOutdated(cacheClient, data);
  return cacheClient.prefetchInfiniteQuery({
    ...options,
    pages: Infinity,
    staleTime: isCurrent ? REPLY_REFRESH_INTERVAL_MS : 0,
  });
}

/** Loads every bookmark, and the replies to bookmarked queries, for offline use. */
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
