import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** The startup code sets focusManager from AppState. */
export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
