import { useQueryClient } from '@tanstack/react-query';
import { POST_TYPES } from '../../constants/postTypes';
import { isSignedInAs, useCurrentUserId } from '../../store/sessionStore';
import { getBookmarksKey } from '../bookmarks';
import { CACHE_KEYS } from '../cache/keys';
import { removeListItems, updateCachedData } from '../cache/lists';
import { apiClient } from '../http/client';
import { updatePost } from '../posts/postStore';
import { enqueueRequest, hasQueuedRequests } from './requestQueue';
import { useWrite } from './useWrite';

const STALE_KEYS = [
  CACHE_KEYS.bookmarks,
  ...Object.values(POST_TYPES).map(({ detailKey }) => detailKey),
];

function sendBookmarkChange({ targetType, targetId, createdAt, isBookmarked }) {
  return isBookmarked
    ? apiClient.post('/bookmarks', { targetType, targetId, createdAt })
    : apiClient.delete(`/bookmarks/${targetType}/${targetId}`);
}

function cacheBookmarkChange(cacheClient, { isBookmarked, ...target }) {
  const bookmarksKey = getBookmarksKey(target.targetType);
  cacheClient.cancelQueries({ queryKey: bookmarksKey });
  const previousBookmarks = cacheClient.getQueryData(bookmarksKey);
  updatePost(cacheClient, target, { isBookmarked });
  removeListItems(cacheClient, bookmarksKey, ({ targetId }) => targetId === target.targetId);

  return function rollBackChange() {
    updatePost(cacheClient, target, { isBookmarked: !isBookmarked });
    updateCachedData(cacheClient, bookmarksKey, () => previousBookmarks);
  };
}

/**
 * Takes `{ targetType, targetId, isBookmarked, createdAt? }`, and sends successive calls in order.
 * `createdAt` restores a removed bookmark's position.
 */
export function useSetBookmark() {
  const cacheClient = useQueryClient();
  const userId = useCurrentUserId();

  return useWrite({
    // A queued request must not be sent with the next account's token.
    sendRequest: (change) =>
      enqueueRequest(cacheClient, () => isSignedInAs(userId) && sendBookmarkChange(change)),
    updateCacheOptimistically: cacheBookmarkChange,
    // A refetch would revert the optimistic update of a queued request.
    staleKeys: () => (hasQueuedRequests(cacheClient) ? [] : STALE_KEYS),
  });
}
