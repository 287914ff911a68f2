import { getResource } from './lists.js';

/** Returns the first page: `{ items, nextCursor, unreadCount }`. */
export function listNotifications(user) {
  return getResource(user, '/notifications');
}
