import { useInfiniteQuery } from '@tanstack/react-query';
import { CACHE_KEYS } from './cache/keys';
import {
  createListOptions,
  updateListItems,
  updateListPages,
  usePaginatedList,
} from './cache/lists';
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

function listUnreadNotifications({ pages }) {
  return pages.flatMap(({ items }) => items).filter(({ read }) => !read);
}

/** Returns the unread notifications of the cached pages. Sends no request. */
export function useUnreadNotifications() {
  const { data = [] } = useInfiniteQuery({
    ...LIST_OPTIONS,
    enabled: false,
    select: listUnreadNotifications,
  });
  return data;
}

export function markCachedNotificationsRead(cacheClient, notificationIds) {
  const data = cacheClient.getQueryData(CACHE_KEYS.notifications);
  const isMatch = ({ id }) => notificationIds.includes(id);
  const matchCount = data ? listUnreadNotifications(data).filter(isMatch).length : 0;
  if (matchCount > 0) {
    updateListItems(cacheClient, CACHE_KEYS.notifications, isMatch, { read: true });
    setUnreadCount(cacheClient, Math.max(data.pages[0].unreadCount - matchCount, 0));
  }
}
