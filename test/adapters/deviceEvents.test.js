import { emitAppState, linkingModule } from './nativeModules';

import { focusManager } from '@tanstack/react-query';
import { DeviceEventEmitter, Platform } from 'react-native';
import { subscribeToDeviceEvents } from '../../app/startup/deviceEvents';
import { createPushService } from '../../services/pushService';
import { shareService } from '../../services/shareService';
import { setPendingTarget, usePendingTargetStore } from '../../store/pendingTargetStore';
import { setPreferences } from '../../store/preferenceStore';
import { setSession, useSessionStore } from '../../store/sessionStore';

const DIALOG_APP_STATE = Platform.select({ ios: 'inactive', android: 'background' });
const TARGET = { targetType: 'query', targetId: '0b9f6c1e-52d1-4c8a-9a43-7f0e2d6b8c15' };
const APP_LINK = `conferwell://queries/${TARGET.targetId}`;

const pushService = createPushService();
const services = { pushService, networkMonitor: { addListener: () => () => {} } };

const isLocked = () => useSessionStore.getState().isLocked;

let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  setSession({ token: 'token', user: { id: 'user-id' } });
  setPreferences({ isAppLockEnabled: true });
  usePendingTargetStore.setState(usePendingTargetStore.getInitialState());
  unsubscribe = subscribeToDeviceEvents(services);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('the app is focused when AppState became active between an unmount and a remount', () => {
  emitAppState('background');
  unsubscribe();
  emitAppState('active');

  unsubscribe = subscribeToDeviceEvents(services);

  expect(focusManager.isFocused()).toBe(true);
});

test('a link that arrives while the app runs becomes the pending target', () => {
  DeviceEventEmitter.emit('url', { url: APP_LINK });

  expect(usePendingTargetStore.getState().pendingTarget).toEqual(TARGET);
});

describe('the link that launched the app', () => {
  async function resubscribeWithLaunchUrl() {
    unsubscribe();
    linkingModule.getInitialURL.mockResolvedValueOnce(APP_LINK);
    unsubscribe = subscribeToDeviceEvents(services);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('it becomes the pending target', async () => {
    await resubscribeWithLaunchUrl();

    expect(usePendingTargetStore.getState().pendingTarget).toEqual(TARGET);
  });

  test('it is not opened again after a remount', async () => {
    await resubscribeWithLaunchUrl();
    setPendingTarget(null);

    await resubscribeWithLaunchUrl();

    expect(usePendingTargetStore.getState().pendingTarget).toBeNull();
  });
});

describe('the app lock', () => {
  test('it locks in the background', () => {
    emitAppState('background');

    expect(isLocked()).toBe(true);
  });

  test.each([
    ['sharing text', () => shareService.shareText('Summary')],
    ['sharing a file', () => shareService.shareJsonFile({ fileName: 'a.json', content: '[]' })],
    ['the permission prompt', () => pushService.requestPermission()],
  ])('it does not lock for %s', async (_description, openDialog) => {
    await openDialog();

    emitAppState(DIALOG_APP_STATE);
    jest.advanceTimersByTime(20_000);
    emitAppState('active');

    expect(isLocked()).toBe(false);
  });

  test('it locks in the background that follows a closed dialog', async () => {
    await shareService.shareText('Summary');
    emitAppState(DIALOG_APP_STATE);
    emitAppState('active');

    emitAppState('background');

    expect(isLocked()).toBe(true);
  });

  test('it locks when a share sheet leads to another app for over 30 seconds', async () => {
    await shareService.shareText('Summary');

    emitAppState('background');
    jest.advanceTimersByTime(30_001);
    emitAppState('active');

    expect(isLocked()).toBe(true);
  });

  test('it locks in the background when the requested dialog never opened', async () => {
    await pushService.requestPermission();
    jest.advanceTimersByTime(5_000);

    emitAppState('background');

    expect(isLocked()).toBe(true);
  });
});
