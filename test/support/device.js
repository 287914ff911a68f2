// Importing this module resets the database, AsyncStorage and the fake services before each test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { App } from '../../app/App';
import { setIsOnline } from '../../store/connectivityStore';
import { useDraftStore } from '../../store/draftStore';
import { usePendingRequestStore } from '../../store/pendingRequestStore';
import { usePendingTargetStore } from '../../store/pendingTargetStore';
import { usePreferenceStore } from '../../store/preferenceStore';
import { setSession, useSessionStore } from '../../store/sessionStore';
import { useSignedOutTokenStore } from '../../store/signedOutTokenStore';
import { useTapGuardStore } from '../../store/tapGuardStore';
import { useToastStore } from '../../store/toastStore';
import { useUserStateStore } from '../../store/userStateStore';
import { closeDatabase, deleteAllRows } from './database';
import { createFakeServices } from './fakeServices';
import { clearPendingWork, RenderProbe } from './pendingWork';
import { startProxy } from './proxy';
import { expectText } from './screen';
import { readStorageEntries } from './storage';
import { workerServer } from './workerServer';

const STORES = [
  useDraftStore,
  usePendingRequestStore,
  usePendingTargetStore,
  usePreferenceStore,
  useSessionStore,
  useSignedOutTokenStore,
  useTapGuardStore,
  useToastStore,
  useUserStateStore,
];

/** The current test's `network`, which is a proxy, and its fake device `services`. */
export const device = {};

// Real responses and socket frames update the app at any time, so act() cannot enclose them.
// An asynchronous act() sets this flag to true, so do not call one while the app is mounted.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

for (const nativeModule of [AppState, Linking]) {
  nativeModule.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener),
  );
}

/** Simulates process termination: unmounts the app, resets STORES, and keeps AsyncStorage. */
export async function quitApp() {
  const storageEntries = await readStorageEntries();
  if (!screen.isDetached) {
    screen.unmount();
  }
  await cleanupAsync();
  clearPendingWork();
  STORES.forEach((store) => store.setState(store.getInitialState()));
  setIsOnline(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
  await Promise.all(storageEntries.map(([key, value]) => AsyncStorage.setItem(key, value)));
}

export async function launchApp() {
  render(
    <>
      <App services={device.services} />
      <RenderProbe />
    </>,
  );
  await expectText(/./);
}

export async function restartApp() {
  await quitApp();
  await launchApp();
}

/** Persists `user` and `token` without a sign-in request. */
export async function saveSession({ token, ...user }) {
  setSession({ token, user });
  await device.services.tokenStorage.setToken(token);
  await quitApp();
}

export async function launchAppAs(user) {
  await saveSession(user);
  await launchApp();
}

beforeEach(async () => {
  await deleteAllRows();
  await AsyncStorage.clear();
  device.network = await startProxy(workerServer.apiUrl);
  device.services = createFakeServices(device.network.url);
});

afterEach(async () => {
  await quitApp();
  await device.network.stopProxy();
});

afterAll(closeDatabase);
