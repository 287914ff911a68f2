// A layout change can move a control under the second tap of a double tap. While the guard is
// active, each guarded Touchable except the last one pressed ignores presses.
import { create } from 'zustand';

export const useTapGuardStore = create(() => ({ timer: null, lastPressedId: null }));

export function startTapGuard(durationMs) {
  if (!durationMs) {
    return;
  }
  clearTimeout(useTapGuardStore.getState().timer);
  const timer = setTimeout(() => useTapGuardStore.setState({ timer: null }), durationMs);
  useTapGuardStore.setState({ timer });
}

export function recordPress(controlId) {
  useTapGuardStore.setState({ lastPressedId: controlId });
}

export function useIsTapBlocked(controlId, isGuarded) {
  return useTapGuardStore(
    ({ timer, lastPressedId }) => isGuarded && timer !== null && lastPressedId !== controlId,
  );
}
