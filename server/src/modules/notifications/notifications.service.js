import { insertNotifications } from './notifications.repository.js';

/**
 * Notifies each recipient, in the transaction of the write that causes it.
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
export async function createNotifications(client, notification) {
  await insertNotifications(client, notification);
}
