// A layout change can move a control under a tap. TapGuard briefly covers `guardedArea`, a style.
import { create } from 'zustand';

const GUARD_SIZE = 64;

export const useTapGuardStore = create(() => ({ lastTapPosition: null, guardedArea: null }));

/** A press from a screen reader or a keyboard has no `pageX`. */
export function recordTap(pressEvent) {
  const { pageX, pageY } = pressEvent?.nativeEvent ?? {};
  useTapGuardStore.setState({ lastTapPosition: pageX === undefined ? null : { pageX, pageY } });
}

/** Guards the position of the last tap, where the second tap of a double tap lands. */
export function startTapGuard() {
  const { lastTapPosition } = useTapGuardStore.getState();
  if (lastTapPosition) {
    const left = lastTapPosition.pageX - GUARD_SIZE / 2;
    const top = lastTapPosition.pageY - GUARD_SIZE / 2;
    useTapGuardStore.setState({
      guardedArea: { left, top, width: GUARD_SIZE, height: GUARD_SIZE },
    });
  }
}

/** Guards every position, for when the text that a button confirms has just changed. */
export function startFullScreenTapGuard() {
  useTapGuardStore.setState({ guardedArea: { left: 0, top: 0, right: 0, bottom: 0 } });
}

export function stopTapGuard() {
  useTapGuardStore.setState({ guardedArea: null });
}

export function useGuardedArea() {
  return useTapGuardStore((state) => state.guardedArea);
}
