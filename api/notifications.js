import { useInfiniteQuery } from '@tanstack/react-query';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, updateListPages, usePaginatedList } from './cache/lists';
import { useResolvedRows, withPostStorage } from './posts/postLists';
import { storeNotificationPage } from './posts/postPages';

const LIST_OPTIONS = withPostStorage(
  createListOptions({ queryKey: CACHE_KEYS.notifications, path: '/notifications' }),
  storeNotificationPage,
);

function resolveNotification(notification, title = null) {
  if (!notification.postKey) {
    return notification;
  }
  const { target, subject } = notification;
  return {
    ...notification,
    target: title && { ...target, title },
    subject: subject && { ...subject, title },
  };
}

export function useNotificationList() {
  const result = usePaginatedList(LIST_OPTIONS);
  return { ...result, items: useResolvedRows(result.items, 'title', resolveNotification) };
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
