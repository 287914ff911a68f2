import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { registerDevice, unregisterDevice } from '../api/writes/devices';
import { t } from '../i18n';

/**
 * @typedef {object} PushService
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<string>} getDeviceToken Rejects in a build without push credentials.
 * @property {(token: string) => Promise<void>} register
 * @property {() => Promise<void>} unregister
 * @property {() => Promise<void>} dismissPushes Removes delivered pushes from the notification tray.
 * @property {(handler: (push: { data: object, isTapped: boolean }) => void) => () => void} onReceive
 */

const ANDROID_CHANNEL_ID = 'default';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function subscribeToPushes(handler) {
  function handleTap({ notification }) {
    Notifications.clearLastNotificationResponse();
    handler({ data: notification.request.content.data ?? {}, isTapped: true });
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener(({ request }) => {
      handler({ data: request.content.data ?? {}, isTapped: false });
    }),
  ];

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleTap(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** @returns {PushService} */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async getPermissionStatus() {
      const { status } = await Notifications.getPermissionsAsync();
      return status;
    },

    async requestPermission() {
      // Android shows the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: t('notifications.channelName'),
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      await Notifications.requestPermissionsAsync();
    },

    async getDeviceToken() {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return data;
    },

    register: (token) => registerDevice({ token, platform: Platform.OS }),

    async unregister() {
      await Promise.all([unregisterDevice(), Notifications.unregisterForNotificationsAsync()]);
    },

    dismissPushes: () => Notifications.dismissAllNotificationsAsync(),

    onReceive: subscribeToPushes,
  };
}
