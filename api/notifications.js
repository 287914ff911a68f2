import { useInfiniteQuery } from '@tanstack/react-query';
import { withTargetEviction } from './cache/eviction';
import { CACHE_KEYS } from './cache/keys';
import {
  createListOptions,
  updateListItems,
  updateListPages,
  usePaginatedList,
} from './cache/lists';
import { useWrite } from './cache/writes';
import { apiClient } from './http/client';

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

export function useMarkNotificationRead() {
  return useWrite({
    sendRequest: (notificationId) => apiClient.post(`/notifications/${notificationId}/read`),
    updateCache: (cacheClient, _response, notificationId) =>
      updateListItems(cacheClient, CACHE_KEYS.notifications, ({ id }) => id === notificationId, {
        read: true,
      }),
    staleKeys: [CACHE_KEYS.notifications],
  });
}

export function useMarkAllNotificationsRead() {
  return useWrite({
    sendRequest: () => apiClient.post('/notifications/read-all'),
    updateCache(cacheClient) {
      updateListItems(cacheClient, CACHE_KEYS.notifications, ({ read }) => !read, { read: true });
      setUnreadCount(cacheClient, 0);
    },
    staleKeys: [CACHE_KEYS.notifications],
  });
}
