import { registerDevice, unregisterDevice } from '../api/writes/devices';

/**
 * A PushService that needs no push credentials. It records its calls, and `emitPush` delivers a
 * test notification.
 *
 * @param {object} [options]
 * @param {string} [options.permissionStatus]
 * @param {object} [options.launchPush] The data of the push whose tap launched the app.
 */
export function createFakePushService({
  permissionStatus = 'undetermined',
  deviceToken = 'fake-device-token',
  launchPush,
} = {}) {
  const calls = [];
  const handlers = new Set();
  let currentPermissionStatus = permissionStatus;

  return {
    calls,
    getPermissionStatus: async () => currentPermissionStatus,
    getDeviceToken: async () => deviceToken,

    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (currentPermissionStatus === 'undetermined') {
        currentPermissionStatus = 'granted';
      }
    },

    async register(token) {
      await registerDevice({ token, platform: 'ios' });
      calls.push({ method: 'register', token });
    },

    async unregister() {
      calls.push({ method: 'unregister' });
      await unregisterDevice();
    },

    async dismissPushes() {
      calls.push({ method: 'dismissPushes' });
    },

    onReceive(handler) {
      handlers.add(handler);
      if (launchPush) {
        handler({ data: launchPush, isTapped: true });
      }
      return () => handlers.delete(handler);
    },

    emitPush(push) {
      handlers.forEach((handler) => handler(push));
    },
  };
}
