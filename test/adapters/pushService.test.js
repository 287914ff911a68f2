import { expoModules } from './nativeModules';

import { Platform } from 'react-native';
import { apiClient } from '../../api/http/client';
import { createPushService } from '../../services/pushService';

const {
  ExpoNotificationChannelManager: { setNotificationChannelAsync },
  ExpoNotificationPermissionsModule: { getPermissionsAsync, requestPermissionsAsync },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync },
  ExpoNotificationScheduler: { scheduleNotificationAsync },
  ExpoNotificationsEmitter: emitterModule,
  ExpoNotificationsHandlerModule: handlerModule,
  ExpoPushTokenManager: { getDevicePushTokenAsync, unregisterForNotificationsAsync },
  NotificationsServerRegistrationModule: { setRegistrationInfoAsync },
} = expoModules;

const LOW_IMPORTANCE = 4;
const DEFAULT_IMPORTANCE = 5;
const TEXT = { title: 'Conferwell', body: 'Your query has a reply' };

const data = { userId: 'user-id', targetType: 'query', targetId: 'query-id' };
// Android's NotificationSerializer passes the payload as dataString, which the library parses.
const request = Platform.select({
  ios: { identifier: 'collapse-id', content: { ...TEXT, data }, trigger: { type: 'push' } },
  android: {
    identifier: 'collapse-id',
    content: { ...TEXT, dataString: JSON.stringify(data) },
    trigger: { type: 'push', remoteMessage: { data: { channelId: 'help-requests' } } },
  },
});
const sendRequest = jest.fn(async () => ({ status: 204 }));
const handlePush = jest.fn();

let pushService;
let unsubscribe;

beforeEach(() => {
  apiClient.defaults.adapter = sendRequest;
  pushService = createPushService();
  unsubscribe = pushService.onReceive(handlePush);
});

afterEach(() => unsubscribe());

test('it registers the device token with the server, and not with Expo', async () => {
  getDevicePushTokenAsync.mockResolvedValueOnce('device-token');

  await pushService.register(await pushService.getDeviceToken());

  expect(sendRequest.mock.lastCall[0]).toMatchObject({
    method: 'post',
    url: '/devices',
    data: JSON.stringify({ token: 'device-token', platform: Platform.OS }),
  });
  expect(setRegistrationInfoAsync).not.toHaveBeenCalled();
});

test('getPermissionStatus returns the native status without a prompt', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });

  expect(await pushService.getPermissionStatus()).toBe('denied');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission shows the native prompt', async () => {
  await pushService.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('unregister deletes the native token even when the request fails', async () => {
  sendRequest.mockRejectedValueOnce(new Error('network is unreachable'));

  await expect(pushService.unregister()).rejects.toThrow('network is unreachable');

  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('dismissPushes clears the notification tray', async () => {
  await pushService.dismissPushes();

  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['onDidReceiveNotification', false, { request }],
  ['onDidReceiveNotificationResponse', true, { notification: { request } }],
])('%s delivers the data with isTapped %s', (eventName, isTapped, event) => {
  emitterModule.emit(eventName, event);

  expect(handlePush.mock.calls).toEqual([[{ data, isTapped }]]);
});

test('the tap that launched the app is delivered, then cleared', () => {
  unsubscribe();
  emitterModule.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  unsubscribe = pushService.onReceive(handlePush);

  expect(handlePush.mock.calls).toEqual([[{ data, isTapped: true }]]);
  expect(emitterModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('nothing is delivered after unsubscribing', () => {
  unsubscribe();

  emitterModule.emit('onDidReceiveNotification', { request });
  emitterModule.emit('onDidReceiveNotificationResponse', { notification: { request } });

  expect(handlePush).not.toHaveBeenCalled();
});

test('a foreground notification is shown without sound', async () => {
  const behavior = await new Promise((resolve) => {
    handlerModule.handleNotificationAsync.mockImplementationOnce((_id, value) => resolve(value));
    handlerModule.emit('onHandleNotification', { id: 'collapse-id', notification: { request } });
  });

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
});

if (Platform.OS === 'android') {
  test('both channels are created without a permission request', () => {
    expect(setNotificationChannelAsync.mock.calls).toEqual([
      ['default', { name: 'Replies and decisions', importance: DEFAULT_IMPORTANCE }],
      ['help-requests', { name: 'Requests for help', importance: LOW_IMPORTANCE, sound: null }],
    ]);
  });

  test.each([
    ['getDeviceToken', getDevicePushTokenAsync],
    ['requestPermission', requestPermissionsAsync],
  ])('%s waits for the channels', async (methodName, nativeFunction) => {
    setNotificationChannelAsync.mockReturnValueOnce(new Promise(() => {}));

    createPushService()[methodName]();
    await new Promise(setImmediate);

    expect(nativeFunction).not.toHaveBeenCalled();
  });

  test('a data-only push in the foreground is presented locally on its channel', () => {
    emitterModule.emit('onDidReceiveNotification', { request });

    expect(scheduleNotificationAsync.mock.calls).toEqual([
      ['collapse-id', { ...TEXT, data }, { type: 'channel', channelId: 'help-requests' }],
    ]);
  });

  test('the local copy of a push is ignored', () => {
    emitterModule.emit('onDidReceiveNotification', {
      request: { ...request, trigger: { channelId: 'help-requests' } },
    });

    expect(handlePush).not.toHaveBeenCalled();
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });
}
