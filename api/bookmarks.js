import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';
import { useResolvedRows, withPostStorage } from './posts/postLists';
import { storeBookmarkPage } from './posts/postPages';

export function getBookmarksKey(targetType) {
  return [...CACHE_KEYS.bookmarks, targetType];
}

function resolveBookmark(bookmark, post) {
  return { ...bookmark, target: post ?? null };
}

/** Each item is a Bookmark, whose `target` is its post or null. */
export function useBookmarkList(targetType) {
  const options = createListOptions({
    queryKey: getBookmarksKey(targetType),
    path: '/bookmarks',
    params: { targetType },
  });
  const result = usePaginatedList(withPostStorage(options, storeBookmarkPage));
  return { ...result, items: useResolvedRows(result.items, 'post', resolveBookmark) };
}
