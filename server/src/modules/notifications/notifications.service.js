import { formatNotificationText } from './notification-kinds.js';
import { countUnreadNotifications, listNotificationsByUser } from './notifications.repository.js';

/** Converts a repository row to the API's Notification. */
export function serializeNotification(row) {
  const { replyAuthorName, isOwnQuery, isOwnAdvice, hasNotice, isNoticeErased, ...notification } =
    row;
  const actorName = row.target ? (replyAuthorName ?? 'A former member') : undefined;
  return { ...notification, text: formatNotificationText(row, actorName) };
}

export async function listNotifications(db, { userId, cursor }) {
  const { items, nextCursor } = await listNotificationsByUser(db, { userId, cursor });
  const unreadCounts = await countUnreadNotifications(db, [userId]);
  return {
    items: items.map(serializeNotification),
    nextCursor,
    unreadCount: unreadCounts.get(userId),
  };
}
