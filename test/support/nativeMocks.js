import NodeWebSocket from 'ws';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));

// FlashList's own jestSetup imports an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { ROW_LAYOUT, VIEWPORT_LAYOUT } = require('./listLayout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => VIEWPORT_LAYOUT,
    measureFirstChildLayout: () => VIEWPORT_LAYOUT,
    measureItemLayout: () => ROW_LAYOUT,
  };
});

// Node 20 has no WebSocket. Unlike React Native's, ws throws on an error event without a listener.
globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

// The preset makes this a jest.fn, which records each of React's calls for every rendered fiber.
performance.now = Date.now;

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
