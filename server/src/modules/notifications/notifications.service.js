import { fanOutNotification } from './fan-out.service.js';
import { formatNotificationText } from './notification-kinds.js';
import { countUnreadNotifications, listNotificationsByUser } from './notifications.repository.js';

/**
 * Notifies each recipient if the transaction of the write that causes it commits. A trigger
 * publishes the socket event.
 *
 * @param {object} notification
 * @param {string[]} notification.recipientIds
 * @param {string} [notification.actorId] The member who acted. They, and anyone who blocked them,
 *   are skipped. Omit it for a moderator's decision.
 * @param {string} notification.kind
 * @param {string} [notification.outcome] For the kinds verification and report_outcome.
 * @param {string} notification.targetType
 * @param {string} notification.targetId
 * @param {string} [notification.replyId] For the kinds reply and accepted.
 */
export function createNotifications(client, notification) {
  return fanOutNotification(client, notification);
}

/** Converts a repository row to the API's Notification. */
export function serializeNotification(row) {
  const { replyAuthorName, isOwnQuery, ...notification } = row;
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
