// Fakes only native modules, so that each library's own JavaScript runs. A test imports this file
// before its adapter, because a library looks up its native module on import.
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

const { NativeModule } = globalThis.expo;

function createFunctions(...functionNames) {
  return Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => null)]));
}

const EXPO_MODULE_MEMBERS = {
  ExpoClipboard: createFunctions('setStringAsync'),
  ExpoHaptics: createFunctions('impactAsync'),
  ExpoLocalAuthentication: createFunctions('authenticateAsync', 'getEnrolledLevelAsync'),
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: createFunctions('setNotificationChannelAsync'),
  ExpoNotificationPermissionsModule: createFunctions(
    'getPermissionsAsync',
    'requestPermissionsAsync',
  ),
  ExpoNotificationPresenter: createFunctions('dismissAllNotificationsAsync'),
  ExpoNotificationScheduler: createFunctions('scheduleNotificationAsync'),
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: createFunctions('handleNotificationAsync'),
  ExpoPushTokenManager: createFunctions(
    'getDevicePushTokenAsync',
    'unregisterForNotificationsAsync',
  ),
  ExpoScreenCapture: createFunctions(
    'allowScreenCapture',
    'preventScreenCapture',
    'enableAppSwitcherProtection',
    'disableAppSwitcherProtection',
  ),
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    ...createFunctions('getValueWithKeyAsync', 'setValueWithKeyAsync', 'deleteValueWithKeyAsync'),
  },
  ExpoSharing: createFunctions('shareAsync'),
  ExpoTopicSubscriptionModule: {},
  NotificationsServerRegistrationModule: createFunctions(
    'getRegistrationInfoAsync',
    'setRegistrationInfoAsync',
  ),
};

export const expoModules = Object.fromEntries(
  Object.entries(EXPO_MODULE_MEMBERS).map(([moduleName, members]) => [
    moduleName,
    Object.assign(new NativeModule(), members, { __expo_module_name__: moduleName }),
  ]),
);

const EMITTER_FUNCTIONS = createFunctions('addListener', 'removeListeners');

export const linkingModule = {
  ...EMITTER_FUNCTIONS,
  ...createFunctions('getInitialURL', 'openSettings', 'openURL'),
  canOpenURL: async () => true,
};

export const reactNativeModules = {
  ActionSheetManager: {
    showShareActionSheetWithOptions: jest.fn((_options, _onError, onComplete) => onComplete(true)),
  },
  AppState: {
    ...EMITTER_FUNCTIONS,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  IntentAndroid: linkingModule,
  LinkingManager: linkingModule,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: { ...EMITTER_FUNCTIONS, ...createFunctions('configure', 'getCurrentState') },
  RNCTimePicker: {},
  RNCWebViewModule: createFunctions('shouldStartLoadWithLockIdentifier'),
  ShareModule: createFunctions('share'),
};

/** @param {'active' | 'inactive' | 'background'} appState */
export function emitAppState(appState) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: appState });
}

for (const [moduleName, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, moduleName, { value, configurable: true });
}

// The preset defines ExpoGo, in which expo-notifications throws on Android.
const modulesByName = { ...expoModules, ExpoGo: null };
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (moduleName) =>
    moduleName in modulesByName ? modulesByName[moduleName] : requirePresetModule(moduleName);
}
