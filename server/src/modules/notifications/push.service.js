import { deleteDeviceToken } from './devices.repository.js';
import { formatNotificationText, NOTIFICATION_KINDS } from './notification-kinds.js';
import { listNotificationsByIds } from './notifications.repository.js';
import { listEligibleDevices } from './push.repository.js';

// A push passes through Apple or Google and shows on a locked screen, so it has no name or title.
function buildPush({ token, platform, notification }) {
  const { id: notificationId, userId, kind, replyId, target } = notification;
  const { pushText, isPushSilent = false, pushChannelId = 'default' } = NOTIFICATION_KINDS[kind];
  // Without a target, the notification list is the only screen that explains an advice_notice.
  const fallbackType = kind === 'advice_notice' ? 'notifications' : 'user';
  const { type: targetType, id: targetId } = target ?? { type: fallbackType, id: userId };
  return {
    token,
    platform,
    title: 'Conferwell',
    message: pushText ?? formatNotificationText(notification),
    // The phone replaces an earlier push that has the same collapseId.
    collapseId: `${kind}:${notification.targetId}`,
    channelId: pushChannelId,
    isSilent: isPushSilent,
    data: { notificationId, userId, targetType, targetId, ...(replyId && { replyId }) },
  };
}

function isNotificationPushable(notification) {
  if (!notification) {
    return false;
  }
  const { kind, replyId, target } = notification;
  return target !== null || !(replyId || NOTIFICATION_KINDS[kind].isTargetRequired);
}

// Eligibility is checked again, because it can end while the job is queued.
async function loadEligibleDeliveries(pool, deliveries) {
  const devices = await listEligibleDevices(pool, deliveries);
  const notificationIds = devices.map(({ notificationId }) => notificationId);
  const notifications = await listNotificationsByIds(pool, notificationIds);
  const notificationsById = new Map(notifications.map((row) => [row.id, row]));
  return devices
    .map((device) => ({ ...device, notification: notificationsById.get(device.notificationId) }))
    .filter(({ notification }) => isNotificationPushable(notification));
}

/**
 * Sends one job's pushes in one gateway request.
 *
 * @param {{ notificationId: string, sessionId: string }[]} deliveries
 * @returns {Promise<number[]>} The indexes of the deliveries to retry.
 */
export async function deliverPushes({ pool, pushSender, logger }, deliveries) {
  const eligibleDeliveries = await loadEligibleDeliveries(pool, deliveries);
  if (eligibleDeliveries.length === 0) {
    return [];
  }

  const statuses = await pushSender.sendPushes(eligibleDeliveries.map(buildPush));
  const failedIndexes = [];
  for (const [index, status] of statuses.entries()) {
    const { deliveryIndex, token, platform, notification } = eligibleDeliveries[index];
    if (status !== 'sent') {
      logger.warn({ reason: status, platform, userId: notification.userId }, 'push not delivered');
    }
    if (status === 'token_unregistered') {
      await deleteDeviceToken(pool, token);
    } else if (status === 'failed') {
      failedIndexes.push(deliveryIndex);
    }
  }
  return failedIndexes;
}
