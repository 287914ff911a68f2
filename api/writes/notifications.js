import { CACHE_KEYS } from '../cache/keys';
import { updateListItems } from '../cache/lists';
import { setUnreadCount } from '../notifications';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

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
