import { assertFound } from '../../common/errors.js';
import { markAllNotificationsRead, markNotificationRead } from './notifications.repository.js';
import { listNotifications } from './notifications.service.js';

export function createNotificationRoutes({ pool }) {
  return {
    async listNotifications({ query: { cursor }, user }, response) {
      response.json(await listNotifications(pool, { userId: user.id, cursor }));
    },

    async markNotificationRead({ params: { id }, user }, response) {
      const isFound = await markNotificationRead(pool, { notificationId: id, userId: user.id });
      assertFound(isFound, 'notificationId', id);
      response.status(204).end();
    },

    async markAllNotificationsRead({ user }, response) {
      await markAllNotificationsRead(pool, user.id);
      response.status(204).end();
    },
  };
}
