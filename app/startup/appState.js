import { focusManager } from '@tanstack/react-query';
import { AppState, Keyboard } from 'react-native';
import { tickClock } from '../../store/clockStore';
import { usePreferenceStore } from '../../store/preferenceStore';
import { setSessionLocked, useSessionStore } from '../../store/sessionStore';
import { clearSystemDialog, getSystemDialogAgeMs } from '../../store/systemDialogStore';

const MAX_DIALOG_OPEN_DELAY_MS = 3_000;
// A share sheet can lead to another app, which causes no further AppState event.
const MAX_DIALOG_DURATION_MS = 30_000;

function hasLeftApp(isBackground) {
  const dialogAgeMs = getSystemDialogAgeMs();
  if (dialogAgeMs === null) {
    return isBackground;
  }
  return dialogAgeMs > (isBackground ? MAX_DIALOG_OPEN_DELAY_MS : MAX_DIALOG_DURATION_MS);
}

function lockSessionIfEnabled() {
  if (useSessionStore.getState().user && usePreferenceStore.getState().isAppLockEnabled) {
    Keyboard.dismiss();
    setSessionLocked(true);
  }
}

function handleAppStateChange(appState) {
  const isBackground = appState === 'background';
  if (hasLeftApp(isBackground)) {
    lockSessionIfEnabled();
  }
  if (!isBackground) {
    clearSystemDialog();
  }
  focusManager.setFocused(!isBackground);
  tickClock();
}

/** Applies AppState to focusManager and the app lock until the returned function is called. */
export function subscribeToAppState() {
  // Android keeps the runtime when it recreates the activity, as on a font size change, and emits
  // 'active' before the remounted app subscribes.
  focusManager.setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', handleAppStateChange);

  return () => {
    subscription.remove();
    clearSystemDialog();
  };
}
