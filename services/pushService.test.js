import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { apiClient } from '../api/http/client';
import { createPushService } from './pushService';

// The automock has the library's real exports, so a call to a function that it lacks fails.
jest.mock('expo-notifications');
// The preset's native modules imitate Expo Go, in which the library refuses to load.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const data = { targetType: 'query', targetId: 'query-id' };
const notification = { request: { content: { data } } };
const sendRequest = jest.fn(async () => ({ status: 204 }));
const removeListener = jest.fn();

beforeAll(() => {
  apiClient.defaults.adapter = sendRequest;
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeListener });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

test.each(['ios', 'android'])(
  'it registers an %s device’s own token, and contacts no vendor',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'device-token' });
    const pushService = createPushService();

    await pushService.register(await pushService.getDeviceToken());

    const [request] = sendRequest.mock.lastCall;
    expect(request).toMatchObject({ method: 'post', url: '/devices' });
    expect(JSON.parse(request.data)).toEqual({ token: 'device-token', platform });
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  },
);

test.each([
  ['ios', ['prompt']],
  ['android', ['channel', 'prompt']],
])('requesting permission on %s calls %j', async (platform, expectedCallNames) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const callNames = [];
  Notifications.setNotificationChannelAsync.mockImplementation(() => callNames.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(() => callNames.push('prompt'));

  await createPushService().requestPermission();

  expect(callNames).toEqual(expectedCallNames);
});

test('unregistering stops the phone’s pushes even when the request fails', async () => {
  sendRequest.mockRejectedValueOnce(new Error('network is unreachable'));

  await expect(createPushService().unregister()).rejects.toThrow('network is unreachable');

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('dismissPushes clears the notification tray', async () => {
  await createPushService().dismissPushes();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['addNotificationReceivedListener', false, notification],
  ['addNotificationResponseReceivedListener', true, { notification }],
])('a push from %s has isTapped %s', (functionName, isTapped, event) => {
  const handlePush = jest.fn();
  createPushService().onReceive(handlePush);

  const [listener] = jest.requireMock('expo-notifications')[functionName].mock.lastCall;
  listener(event);

  expect(handlePush.mock.calls).toEqual([[{ data, isTapped }]]);
});

test('the tap that launched the app is delivered, then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const handlePush = jest.fn();

  createPushService().onReceive(handlePush);

  expect(handlePush.mock.calls).toEqual([[{ data, isTapped: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = createPushService().onReceive(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
