import { CACHE_KEYS } from '../cache/keys';
import { updateListItems } from '../cache/lists';
import { setUnreadCount } from '../notifications';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

export function useMarkAllNotificationsRead() {
  return useWrite({
    sendRequest: () => apiClient.post('/notifications/read-all'),
    updateCache(cacheClient) {
      updateListItems(cacheClient, CACHE_KEYS.notifications, ({ read }) => !read, { read: true });
      setUnreadCount(cacheClient, 0);
    },
    // A query's newReplies counts unread notifications.
    staleKeys: [CACHE_KEYS.notifications, CACHE_KEYS.queryLists, CACHE_KEYS.bookmarks],
  });
}
