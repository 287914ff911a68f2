import { deleteDeviceTokenBySession } from './devices.repository.js';
import { registerDevice } from './devices.service.js';

export function createDeviceRoutes({ pool }) {
  return {
    async registerDevice({ body, sessionId }, response) {
      await registerDevice(pool, { ...body, sessionId });
      response.status(204).end();
    },

    async unregisterDevice({ sessionId }, response) {
      await deleteDeviceTokenBySession(pool, sessionId);
      response.status(204).end();
    },
  };
}
