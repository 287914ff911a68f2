import { useDraftStore } from '../../store/draftStore';
import { usePreferenceStore } from '../../store/preferenceStore';
import {
  clearSession,
  setSession,
  setSessionLocked,
  useSessionStore,
} from '../../store/sessionStore';
import { useSignedOutTokenStore } from '../../store/signedOutTokenStore';
import { useUserStateStore } from '../../store/userStateStore';

const PERSISTED_STORES = [useSessionStore, usePreferenceStore, useDraftStore, useUserStateStore];

/** Reads the saved session, preferences and drafts. It sends no request. */
export async function restoreState({ tokenStorage, crashReporter }) {
  const [token] = await Promise.all([
    // Android's keystore can fail to decrypt after a system update. The user then signs in again.
    tokenStorage.getToken().catch((error) => {
      crashReporter.captureError(error);
      return null;
    }),
    tokenStorage
      .getSignedOutTokens()
      .then((tokens) => useSignedOutTokenStore.setState({ tokens }), crashReporter.captureError),
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
  ]);

  // iOS keeps SecureStore across a reinstall but clears AsyncStorage, so token can exist without user.
  const { user } = useSessionStore.getState();
  if (token && user) {
    setSession({ token, user });
    setSessionLocked(usePreferenceStore.getState().isAppLockEnabled);
  } else {
    clearSession();
    await tokenStorage.deleteToken();
  }
}
