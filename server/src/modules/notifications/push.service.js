import { deleteDeviceToken } from './devices.repository.js';
import { formatNotificationText } from './notification-kinds.js';
import { listNotificationsByIds } from './notifications.repository.js';
import { findEligibleDevice } from './push.repository.js';

// A push passes through Apple or Google and shows on a locked screen, so it has no name or title.
function buildPushContent(notification) {
  const { type, id } = notification.target ?? { type: 'user', id: notification.userId };
  return {
    title: 'Conferwell',
    message: formatNotificationText(notification),
    data: { notificationId: notification.id, targetType: type, targetId: id },
  };
}

/** Runs one send_push job. Eligibility is checked again, since it can end while the job waits. */
export async function deliverPush({ pool, pushSender }, { notificationId, sessionId }) {
  const [notification] = await listNotificationsByIds(pool, [notificationId]);
  const device = await findEligibleDevice(pool, { notificationId, sessionId });
  if (!device) {
    return;
  }
  const isReplyUnavailable = notification.replyId && !notification.target;
  if (isReplyUnavailable) {
    return;
  }

  const { isTokenInvalid } = await pushSender.sendPush({
    ...device,
    ...buildPushContent(notification),
  });
  if (isTokenInvalid) {
    await deleteDeviceToken(pool, device.token);
  }
}
