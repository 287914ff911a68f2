import {
  countUnreadNotifications,
  listNotificationsByIds,
} from '../modules/notifications/notifications.repository.js';
import { serializeNotification } from '../modules/notifications/notifications.service.js';
import { CLOSE_CODES, closeConnections, sendFrame } from './protocol.js';

const MAX_BATCH_SIZE = 500;

function collectIds(deliveries, idName) {
  return [...new Set(deliveries.map(({ event }) => event.data[idName]).filter(Boolean))];
}

async function loadFrameData(pool, deliveries) {
  const notificationIds = collectIds(deliveries, 'notificationId');
  const userIds = collectIds(deliveries, 'userId');
  const [rows, unreadCounts] = await Promise.all([
    notificationIds.length > 0 ? listNotificationsByIds(pool, notificationIds) : [],
    userIds.length > 0 ? countUnreadNotifications(pool, userIds) : new Map(),
  ]);
  const notifications = new Map(rows.map((row) => [row.id, serializeNotification(row)]));
  return { notifications, unreadCounts };
}

function sendEvent({ event, connections }, { notifications, unreadCounts }) {
  const { notificationId, userId } = event.data;
  if (!userId) {
    sendFrame(connections, event);
    return;
  }

  if (notifications.has(notificationId)) {
    sendFrame(connections, { type: event.type, data: notifications.get(notificationId) });
  }
  sendFrame(connections, { type: 'unread.count', data: { count: unreadCounts.get(userId) } });
}

/**
 * Sends events in commit order, one batch at a time: an older unread count never overwrites a newer
 * one, and a reply with many recipients costs two statements instead of two for each.
 */
export function createDeliveryQueue({ pool, logger }) {
  const pendingDeliveries = [];
  let isDraining = false;

  async function sendBatch(deliveries) {
    try {
      const frameData = await loadFrameData(pool, deliveries);
      deliveries.forEach((delivery) => sendEvent(delivery, frameData));
    } catch (error) {
      logger.warn({ error }, 'event delivery failed');
      const staleConnections = deliveries.flatMap(({ connections }) => connections);
      closeConnections(staleConnections, CLOSE_CODES.serviceRestart);
    }
  }

  async function drainQueue() {
    isDraining = true;
    while (pendingDeliveries.length > 0) {
      await sendBatch(pendingDeliveries.splice(0, MAX_BATCH_SIZE));
    }
    isDraining = false;
  }

  function enqueueEvent(event, connections) {
    if (connections.length === 0) {
      return;
    }
    pendingDeliveries.push({ event, connections });
    if (!isDraining) {
      drainQueue();
    }
  }

  return { enqueueEvent };
}
