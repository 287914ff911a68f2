import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Startup feeds focusManager from AppState. */
export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
