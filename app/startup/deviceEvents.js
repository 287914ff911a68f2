import { onlineManager } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { refreshCurrentUser } from '../../api/account';
import { ignoreRequestError } from '../../api/http/RequestError';
import { tickClock } from '../../store/clockStore';
import { setIsOnline } from '../../store/connectivityStore';
import { setPendingTarget, usePendingTargetStore } from '../../store/pendingTargetStore';
import { useSessionStore } from '../../store/sessionStore';
import { parseAppLink } from '../../utils/appLinks';
import { subscribeToAppState } from './appState';

const CLOCK_TICK_INTERVAL_MS = 60_000;

function handleConnectivityChange(isOnline) {
  setIsOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

function handleAppLink(url) {
  const target = url && parseAppLink(url);
  if (target) {
    setPendingTarget(target);
  }
}

// Android remounts the app in the same runtime when it recreates the activity, with the same URL.
function handleLaunchUrl(url) {
  if (url !== usePendingTargetStore.getState().handledLaunchUrl) {
    usePendingTargetStore.setState({ handledLaunchUrl: url });
    handleAppLink(url);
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
  const removeAppStateListener = subscribeToAppState();
  const linkSubscription = Linking.addEventListener('url', ({ url }) => handleAppLink(url));
  const clockTimer = setInterval(tickClock, CLOCK_TICK_INTERVAL_MS);
  Linking.getInitialURL().then(handleLaunchUrl);

  return () => {
    removeConnectivityListener();
    removePushListener();
    removeAppStateListener();
    linkSubscription.remove();
    clearInterval(clockTimer);
  };
}
