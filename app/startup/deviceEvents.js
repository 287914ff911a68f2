import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { AppState, Keyboard } from 'react-native';
import { refreshCurrentUser } from '../../api/account';
import { ignoreRequestError } from '../../api/http/RequestError';
import { tickClock } from '../../store/clockStore';
import { setIsOnline } from '../../store/connectivityStore';
import { setPendingTarget } from '../../store/pendingTargetStore';
import { usePreferenceStore } from '../../store/preferenceStore';
import { setSessionLocked, useSessionStore } from '../../store/sessionStore';
import { parseAppLink } from '../../utils/appLinks';

const CLOCK_TICK_INTERVAL_MS = 60_000;

function handleConnectivityChange(isOnline) {
  setIsOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

// iOS reports 'inactive' during a Face ID prompt or a share sheet, which is not leaving the app.
function handleAppStateChange(appState) {
  const isBackground = appState === 'background';
  focusManager.setFocused(!isBackground);
  tickClock();

  const isSignedIn = useSessionStore.getState().user !== null;
  if (isBackground && isSignedIn && usePreferenceStore.getState().isAppLockEnabled) {
    Keyboard.dismiss();
    setSessionLocked(true);
  }
}

function handleAppLink(url) {
  const target = url && parseAppLink(url);
  if (target) {
    setPendingTarget(target);
  }
}

function handlePush({ data, isTapped }) {
  if (isTapped) {
    setPendingTarget(data);
  }
  // An applicant has no socket, and their only push is the verification decision.
  if (useSessionStore.getState().user?.status === 'pending') {
    refreshCurrentUser().catch(ignoreRequestError);
  }
}

/** Applies the phone's events to the stores until the returned function is called. */
export function subscribeToDeviceEvents({ networkMonitor, pushService }) {
  const removeConnectivityListener = networkMonitor.addListener(handleConnectivityChange);
  const removePushListener = pushService.onReceive(handlePush);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const linkSubscription = Linking.addEventListener('url', ({ url }) => handleAppLink(url));
  const clockTimer = setInterval(tickClock, CLOCK_TICK_INTERVAL_MS);
  Linking.getInitialURL().then(handleAppLink);

  return () => {
    removeConnectivityListener();
    removePushListener();
    appStateSubscription.remove();
    linkSubscription.remove();
    clearInterval(clockTimer);
  };
}
