import { setPreferences, usePreferenceStore } from '../../store/preferenceStore';
import { useSessionStore } from '../../store/sessionStore';
import { useSignedOutTokenStore } from '../../store/signedOutTokenStore';

/** Applies each sign-in and session end to the device until the returned function is called. */
export function subscribeToSessionChanges({ pushService, shareService, tokenStorage }) {
  function handleSessionStart({ token, user }) {
    tokenStorage.setToken(token);
    const { appLockUserId } = usePreferenceStore.getState();
    setPreferences({ isAppLockEnabled: user.id === appLockUserId, appLockUserId: null });
  }

  function handleSessionEnd({ user }) {
    tokenStorage.deleteToken();
    pushService.dismissPushes();
    shareService.deleteSharedFiles();
    const { isAppLockEnabled } = usePreferenceStore.getState();
    setPreferences({ isAppLockEnabled: false, appLockUserId: isAppLockEnabled ? user.id : null });
  }

  function handleSessionChange(session, previousSession) {
    if (session.token === previousSession.token) {
      return;
    }
    if (session.token) {
      handleSessionStart(session);
    } else {
      handleSessionEnd(previousSession);
    }
  }

  const unsubscribeFunctions = [
    useSessionStore.subscribe(handleSessionChange),
    useSignedOutTokenStore.subscribe(({ tokens }) => tokenStorage.setSignedOutTokens(tokens)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
