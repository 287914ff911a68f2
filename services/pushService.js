import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { registerDevice, unregisterDevice } from '../api/writes/devices';
import { t } from '../i18n';
import { recordSystemDialog } from '../store/systemDialogStore';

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

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** The ids match the server's `channelId` values. Android files any other under "Miscellaneous". */
function createAndroidChannels() {
  return Promise.all([
    Notifications.setNotificationChannelAsync('default', {
      name: t('notifications.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
    Notifications.setNotificationChannelAsync('help-requests', {
      name: t('notifications.helpRequestChannelName'),
      importance: Notifications.AndroidImportance.LOW,
      sound: null,
    }),
  ]);
}

/** In the foreground, Android neither shows a data-only push nor calls handleNotification for it. */
function presentPush({ identifier, content: { title, body, data }, trigger }) {
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data },
    trigger: { channelId: trigger.remoteMessage.data.channelId },
  });
}

function subscribeToPushes(handler) {
  function handleTap({ notification }) {
    Notifications.clearLastNotificationResponse();
    handler({ data: notification.request.content.data ?? {}, isTapped: true });
  }

  function handleArrival({ request }) {
    // The local copy from presentPush also arrives here, without a trigger type.
    if (request.trigger?.type !== 'push') {
      return;
    }
    if (Platform.OS === 'android') {
      presentPush(request);
    }
    handler({ data: request.content.data ?? {}, isTapped: false });
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener(handleArrival),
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
  // Android 12 and earlier grant the permission without requestPermission.
  const channelCreation = Platform.OS === 'android' ? createAndroidChannels() : Promise.resolve();

  return {
    async getPermissionStatus() {
      const { status } = await Notifications.getPermissionsAsync();
      return status;
    },

    async requestPermission() {
      await channelCreation;
      recordSystemDialog();
      await Notifications.requestPermissionsAsync();
    },

    async getDeviceToken() {
      await channelCreation;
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
