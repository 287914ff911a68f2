// A layout change can move a control under the second tap of a double tap. While the guard is
// active, each guarded Touchable except the last one pressed ignores presses.
import { create } from 'zustand';

export const useTapGuardStore = create(() => ({ timer: null, lastPressedId: null }));

export function stopTapGuard() {
  clearTimeout(useTapGuardStore.getState().timer);
  useTapGuardStore.setState({ timer: null });
}

export function startTapGuard(durationMs) {
  if (!durationMs) {
    return;
  }
  clearTimeout(useTapGuardStore.getState().timer);
  useTapGuardStore.setState({ timer: setTimeout(stopTapGuard, durationMs) });
}

export function recordPress(controlId) {
  useTapGuardStore.setState({ lastPressedId: controlId });
}

export function useIsTapBlocked(controlId, isGuarded) {
  return useTapGuardStore(
    ({ timer, lastPressedId }) => isGuarded && timer !== null && lastPressedId !== controlId,
  );
}
