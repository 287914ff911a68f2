// A layout change can move a control under the second tap of a double tap. While the guard is
// active, each guarded Touchable ignores presses.
import { create } from 'zustand';

const useTapGuardStore = create(() => ({ timer: null }));

export function stopTapGuard() {
  clearTimeout(useTapGuardStore.getState().timer);
  useTapGuardStore.setState({ timer: null });
}

export function startTapGuard(durationMs) {
  if (durationMs > 0) {
    clearTimeout(useTapGuardStore.getState().timer);
    useTapGuardStore.setState({ timer: setTimeout(stopTapGuard, durationMs) });
  }
}

/** A component without `isGuarded` does not re-render when the guard changes. */
export function useIsTapBlocked(isGuarded = true) {
  return useTapGuardStore(({ timer }) => isGuarded && timer !== null);
}
