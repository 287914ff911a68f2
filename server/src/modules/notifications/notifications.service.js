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
 * @param {string} [notification.outcome] For every kind except reply and accepted.
 * @param {string} [notification.reason] The ReportReason of a removal or an urgent report.
 * @param {string} notification.targetType
 * @param {string} notification.targetId
 * @param {string} [notification.replyId] The reply that was posted, accepted or edited.
 * @param {string} [notification.noticeId] The notice that was added.
 */
export function createNotifications(client, notification) {
  return fanOutNotification(client, notification);
}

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
