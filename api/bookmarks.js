import { withTargetEviction } from './cache/eviction';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';

export function getBookmarksKey(targetType) {
  return [...CACHE_KEYS.bookmarks, targetType];
}

/** Each item is a Bookmark, whose `target` holds the full text or is null. */
export function useBookmarkList(targetType) {
  const options = createListOptions({
    queryKey: getBookmarksKey(targetType),
    path: '/bookmarks',
    params: { targetType },
  });
  return usePaginatedList(withTargetEviction(options));
}
