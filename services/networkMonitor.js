import { addEventListener, configure } from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import { DURATIONS } from '../constants/durations';

const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

// A captive portal responds with 200 or a redirect, so only 204 counts.
function probeServer(apiUrl) {
  return axios.get(`${apiUrl}/health`, { timeout: DURATIONS.requestTimeoutMs }).then(
    ({ status }) => status === 204,
    () => false,
  );
}

/** Calls `onChange` for the initial network and each later one, but not for signal strength. */
function subscribeToNetworkChanges(onChange) {
  let previousSignature;
  return addEventListener(({ type, isConnected, isInternetReachable }) => {
    const signature = `${type}:${isConnected}:${isInternetReachable}`;
    if (signature !== previousSignature) {
      previousSignature = signature;
      onChange();
    }
  });
}

/**
 * Reports whether the server at `apiUrl` responds. NetInfo only triggers probes: on Android its
 * isInternetReachable is the system's, which is false on Wi-Fi that blocks Google's check.
 */
export function createNetworkMonitor(apiUrl) {
  const listeners = new Set();
  let probeCount = 0;
  let reportedProbeNumber = 0;
  let probeTimer;

  // By default, NetInfo polls a Google URL.
  configure({ reachabilityShouldRun: () => false });

  async function checkConnection() {
    probeCount += 1;
    const probeNumber = probeCount;
    const isOnline = await probeServer(apiUrl);
    if (probeNumber < reportedProbeNumber || listeners.size === 0) {
      return;
    }

    reportedProbeNumber = probeNumber;
    clearTimeout(probeTimer);
    probeTimer = setTimeout(
      checkConnection,
      isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
    );
    listeners.forEach((listener) => listener(isOnline));
  }

  function addListener(listener) {
    listeners.add(listener);
    const unsubscribeFromNetwork = subscribeToNetworkChanges(checkConnection);
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkConnection();
      }
    });

    return () => {
      listeners.delete(listener);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      if (listeners.size === 0) {
        clearTimeout(probeTimer);
      }
    };
  }

  return { checkConnection, addListener };
}
