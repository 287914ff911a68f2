// A layout change can move a control under the second tap of a double tap. startTapGuard makes
// TapGuard cover the position of the last tap, and leaves the rest of the screen usable.
import { create } from 'zustand';

export const useTapGuardStore = create(() => ({ lastTapPosition: null, guardedPosition: null }));

/** A press from a screen reader or a keyboard has no `pageX`. */
export function recordTap(pressEvent) {
  const { pageX, pageY } = pressEvent?.nativeEvent ?? {};
  useTapGuardStore.setState({ lastTapPosition: pageX === undefined ? null : { pageX, pageY } });
}

/** Each call sets a new `guardedPosition` object, which restarts TapGuard's timer. */
export function startTapGuard() {
  const { lastTapPosition } = useTapGuardStore.getState();
  useTapGuardStore.setState({ guardedPosition: lastTapPosition && { ...lastTapPosition } });
}

export function stopTapGuard() {
  useTapGuardStore.setState({ guardedPosition: null });
}

export function useGuardedPosition() {
  return useTapGuardStore((state) => state.guardedPosition);
}
