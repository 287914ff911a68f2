import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getBookmarksKey } from '../bookmarks';
import { invalidateKeys } from '../cache/cacheClient';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { removeListItems, updateCachedData } from '../cache/lists';
import { apiClient } from '../http/client';
import { updatePost } from '../posts/postStore';

function sendBookmarkChange({ targetType, targetId, createdAt, isBookmarked }) {
  return isBookmarked
    ? apiClient.post('/bookmarks', { targetType, targetId, createdAt })
    : apiClient.delete(`/bookmarks/${targetType}/${targetId}`);
}

/**
 * Returns an async function of `{ targetType, targetId, isBookmarked, createdAt? }`. The change
 * shows at once, and rolls back on failure. `createdAt` restores a removed bookmark's position.
 */
export function useSetBookmark() {
  const cacheClient = useQueryClient();

  const { mutateAsync } = useMutation({
    mutationKey: CACHE_KEYS.bookmarks,
    mutationFn: sendBookmarkChange,
    // Sends quick successive toggles in order.
    scope: { id: 'bookmarks' },

    async onMutate({ isBookmarked, ...target }) {
      const bookmarksKey = getBookmarksKey(target.targetType);
      await cacheClient.cancelQueries({ queryKey: bookmarksKey });

      const previousBookmarks = cacheClient.getQueryData(bookmarksKey);
      updatePost(cacheClient, target, { isBookmarked });
      removeListItems(cacheClient, bookmarksKey, ({ targetId }) => targetId === target.targetId);
      return { previousBookmarks };
    },

    onError(_error, { isBookmarked, ...target }, { previousBookmarks }) {
      updatePost(cacheClient, target, { isBookmarked: !isBookmarked });
      updateCachedData(cacheClient, getBookmarksKey(target.targetType), () => previousBookmarks);
    },

    onSettled(_response, _error, target) {
      // A refetch before the last queued toggle is sent would briefly undo that toggle.
      if (cacheClient.isMutating({ mutationKey: CACHE_KEYS.bookmarks }) === 1) {
        invalidateKeys(cacheClient, CACHE_KEYS.bookmarks, getDetailKey(target));
      }
    },
  });
  return mutateAsync;
}
