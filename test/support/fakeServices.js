import axios from 'axios';
import { useImperativeHandle } from 'react';
import { Switch, View } from 'react-native';
import { createFakePushService } from '../../dev/fakePushService';
import { SAMPLE_OPERATOR } from '../../dev/sampleOperator';
import { sendCountedRequest } from './pendingWork';

const HOUR_MS = 3_600_000;

// Nothing expires during a test, and nothing is delayed, unless the test sets that duration.
const TEST_DURATIONS = {
  requestTimeoutMs: HOUR_MS,
  slowRequestMs: HOUR_MS,
  readRetryDelayMs: 0,
  minReconnectDelayMs: 20,
  statusPollIntervalMs: HOUR_MS,
  cacheSaveThrottleMs: 0,
  outdatedListGraceMs: HOUR_MS,
  searchDebounceMs: 0,
  draftSearchDebounceMs: 0,
  tapGuardMs: HOUR_MS,
  toastMs: HOUR_MS,
  actionToastMs: HOUR_MS,
};

function createFakeTokenStorage() {
  let storedToken = null;
  let signedOutTokens = [];
  return {
    getToken: jest.fn(async () => storedToken),
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
    getSignedOutTokens: async () => signedOutTokens,
    async setSignedOutTokens(tokens) {
      signedOutTokens = tokens;
    },
  };
}

/** Like the real monitor, it probes /health when a listener is added and on checkConnection. */
function createFakeNetworkMonitor(apiUrl) {
  const listeners = new Set();
  let latestProbe;

  async function checkConnection() {
    const probe = axios.get(`${apiUrl}/health`, { adapter: sendCountedRequest }).then(
      ({ status }) => status === 204,
      () => false,
    );
    latestProbe = probe;
    const isOnline = await probe;
    if (probe === latestProbe) {
      listeners.forEach((listener) => listener(isOnline));
    }
  }

  function addListener(listener) {
    listeners.add(listener);
    checkConnection();
    return () => listeners.delete(listener);
  }

  return { checkConnection, addListener };
}

/** Loads nothing. A test finds it by its label, and fires the WebView's events on it. */
function createFakeWebView() {
  const goBack = jest.fn();

  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack }));
    return <View aria-label="Web page" {...props} />;
  }

  return Object.assign(FakeWebView, { goBack });
}

export function createFakeServices(apiUrl) {
  return {
    clipboard: { setText: jest.fn() },
    config: { apiUrl, operator: SAMPLE_OPERATOR },
    crashReporter: { captureError: jest.fn((error) => console.error(error)) },
    durations: { ...TEST_DURATIONS },
    externalLinks: { openUrl: jest.fn(async () => true), openSettings: jest.fn() },
    haptics: { playLightImpact: jest.fn() },
    deviceLock: {
      isAvailable: jest.fn(async () => true),
      authenticateOwner: jest.fn(async () => true),
      setPreviewHidden: jest.fn(),
    },
    networkMonitor: createFakeNetworkMonitor(apiUrl),
    pushService: createFakePushService(),
    shareService: {
      shareText: jest.fn(),
      shareJsonFile: jest.fn(),
      sharePdfFile: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    tokenStorage: createFakeTokenStorage(),
    DateTimePicker: (props) => <View aria-label="Date picker" {...props} />,
    Switch,
    WebView: createFakeWebView(),
  };
}
