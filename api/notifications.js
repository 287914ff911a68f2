import { useInfiniteQuery } from '@tanstack/react-query';
import { withTargetEviction } from './cache/eviction';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, updateListPages, usePaginatedList } from './cache/lists';

const LIST_OPTIONS = withTargetEviction(
  createListOptions({ queryKey: CACHE_KEYS.notifications, path: '/notifications' }),
);

export function useNotificationList() {
  return usePaginatedList(LIST_OPTIONS);
}

export function useUnreadCount() {
  const { data: unreadCount = 0 } = useInfiniteQuery({
    ...LIST_OPTIONS,
    select: ({ pages }) => pages[0].unreadCount,
  });
  return unreadCount;
}

export function setUnreadCount(cacheClient, unreadCount) {
  updateListPages(cacheClient, CACHE_KEYS.notifications, () => ({ unreadCount }));
}
