import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getBookmarksKey } from '../bookmarks';
import { invalidateKeys } from '../cache/cacheClient';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { removeListItems, updateCachedData } from '../cache/lists';
import { apiClient } from '../http/client';

function sendBookmarkChange({ targetType, targetId, isBookmarked }) {
  return isBookmarked
    ? apiClient.post('/bookmarks', { targetType, targetId })
    : apiClient.delete(`/bookmarks/${targetType}/${targetId}`);
}

/** Takes `{ targetType, targetId, isBookmarked }`. It shows at once, and rolls back on failure. */
export function useSetBookmark() {
  const cacheClient = useQueryClient();

  function setDetailFlag(target, isBookmarked) {
    updateCachedData(cacheClient, getDetailKey(target), (detail) => ({ ...detail, isBookmarked }));
  }

  return useMutation({
    mutationKey: CACHE_KEYS.bookmarks,
    mutationFn: sendBookmarkChange,
    // Sends quick successive toggles in order.
    scope: { id: 'bookmarks' },

    async onMutate(change) {
      const bookmarksKey = getBookmarksKey(change.targetType);
      await cacheClient.cancelQueries({ queryKey: getDetailKey(change) });
      await cacheClient.cancelQueries({ queryKey: bookmarksKey });

      const previousBookmarks = cacheClient.getQueryData(bookmarksKey);
      setDetailFlag(change, change.isBookmarked);
      removeListItems(cacheClient, bookmarksKey, ({ targetId }) => targetId === change.targetId);
      return { previousBookmarks };
    },

    onError(_error, change, { previousBookmarks }) {
      setDetailFlag(change, !change.isBookmarked);
      updateCachedData(cacheClient, getBookmarksKey(change.targetType), () => previousBookmarks);
    },

    onSettled(_response, _error, change) {
      // A refetch before the last queued toggle is sent would briefly undo that toggle.
      if (cacheClient.isMutating({ mutationKey: CACHE_KEYS.bookmarks }) === 1) {
        invalidateKeys(cacheClient, CACHE_KEYS.bookmarks, getDetailKey(change));
      }
    },
  });
}
