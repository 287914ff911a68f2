import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { DURATIONS } from '../constants/durations';

/** Online means that our server answers, which it does not behind a Wi-Fi sign-in page. */
export function createNetworkMonitor(apiUrl) {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    reachabilityRequestTimeout: DURATIONS.requestTimeoutMs,
    useNativeReachability: false,
  });

  return {
    checkConnection: refresh,

    addListener(listener) {
      return addEventListener(({ isInternetReachable }) => {
        // The value is null while a probe is in flight.
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      });
    },
  };
}
