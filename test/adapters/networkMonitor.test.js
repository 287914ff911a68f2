import { emitAppState, reactNativeModules } from './nativeModules';

import axios from 'axios';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNetworkMonitor } from '../../services/networkMonitor';

// Only Android's module reports isInternetReachable.
const UNVALIDATED_WIFI = {
  type: 'wifi',
  isConnected: true,
  ...Platform.select({ android: { isInternetReachable: false } }),
};

const sendProbe = jest.fn();
const handleChange = jest.fn();

let networkMonitor;
let removeListener;

function emitNetworkState(networkState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState);
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
  axios.defaults.adapter = sendProbe.mockResolvedValue({ status: 204 });
  reactNativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(UNVALIDATED_WIFI);
  await emitNetworkState(UNVALIDATED_WIFI);
  networkMonitor = createNetworkMonitor('https://api.invalid');
  removeListener = networkMonitor.addListener(handleChange);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  removeListener();
  jest.useRealTimers();
});

test('it is online on unvalidated Wi-Fi when /health returns 204', () => {
  expect(sendProbe.mock.lastCall[0].url).toBe('https://api.invalid/health');
  expect(handleChange.mock.calls).toEqual([[true]]);
});

test('NetInfo sends no request of its own', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});

test('it is offline when a captive portal returns 200', async () => {
  sendProbe.mockResolvedValue({ status: 200 });

  await networkMonitor.checkConnection();

  expect(handleChange).toHaveBeenLastCalledWith(false);
});

test('a network change starts a probe', async () => {
  sendProbe.mockRejectedValue(new Error('network is unreachable'));

  await emitNetworkState({ type: 'none', isConnected: false });

  expect(handleChange).toHaveBeenLastCalledWith(false);
});

test('a change of signal strength starts no probe', async () => {
  await emitNetworkState({ ...UNVALIDATED_WIFI, details: { strength: 40 } });

  expect(sendProbe).toHaveBeenCalledTimes(1);
});

test('returning to the foreground starts a probe', async () => {
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(sendProbe).toHaveBeenCalledTimes(2);
});

test('a failed probe is repeated after 5 seconds', async () => {
  sendProbe.mockRejectedValueOnce(new Error('timeout'));
  await networkMonitor.checkConnection();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(handleChange.mock.calls).toEqual([[true], [false], [true]]);
});

test('a probe that fails after a later probe succeeded is ignored', async () => {
  sendProbe.mockReturnValueOnce(new Promise((_resolve, reject) => setTimeout(reject, 1_000)));
  networkMonitor.checkConnection();
  await networkMonitor.checkConnection();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(handleChange).not.toHaveBeenCalledWith(false);
});

test('removing the last listener stops the probes', async () => {
  removeListener();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});
