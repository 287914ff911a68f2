import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { refreshCurrentUser } from '../../api/account';
import { configureApiClient } from '../../api/http/client';
import { ignoreRequestError } from '../../api/http/RequestError';
import { subscribeToSessionChanges } from '../account/sessionChanges';
import { subscribeToDeviceEvents } from './deviceEvents';
import { loadFonts } from './loadFonts';
import { restoreState } from './restoreState';

SplashScreen.preventAutoHideAsync();

async function prepareApp(services) {
  const { config, durations, networkMonitor, shareService } = services;
  configureApiClient({
    apiUrl: config.apiUrl,
    timeoutMs: durations.requestTimeoutMs,
    checkConnection: networkMonitor.checkConnection,
    onAccessDenied: () => refreshCurrentUser().catch(ignoreRequestError),
  });
  await Promise.all([restoreState(services), loadFonts()]);
  shareService.deleteSharedFiles();
}

/** Returns true once the first screen can render. The splash screen shows until then. */
export function useStartup(services) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    prepareApp(services)
      .catch(services.crashReporter.captureError)
      .then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    SplashScreen.hide();
    const unsubscribeFunctions = [
      subscribeToSessionChanges(services),
      subscribeToDeviceEvents(services),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isReady, services]);

  return isReady;
}
