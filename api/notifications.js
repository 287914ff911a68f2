import { useInfiniteQuery } from '@tanstack/react-query';
import { invalidateKeys } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import {
  createListOptions,
  findListItem,
  listItems,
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

/** Refetches the notifications when one has a `subject.title` that can belong to `postId`. */
export function refreshSubjectTitles(cacheClient, postId) {
  // A notification about a reply does not name its query's id.
  const isMatch = ({ subject, targetType, targetId }) =>
    subject?.title && (targetId === postId || targetType === 'reply');
  if (findListItem(cacheClient, CACHE_KEYS.notifications, isMatch)) {
    invalidateKeys(cacheClient, CACHE_KEYS.notifications);
  }
}

function listUnreadNotifications(data) {
  return listItems(data).filter(({ read }) => !read);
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
  const matchCount = listUnreadNotifications(data).filter(isMatch).length;
  if (matchCount > 0) {
    updateListItems(cacheClient, CACHE_KEYS.notifications, isMatch, { read: true });
    setUnreadCount(cacheClient, Math.max(data.pages[0].unreadCount - matchCount, 0));
  }
}
