import { create } from 'zustand';

const useClockStore = create(() => ({ tickCount: 0 }));

export function tickClock() {
  useClockStore.setState(({ tickCount }) => ({ tickCount: tickCount + 1 }));
}

/** Re-renders a component that shows an age, each minute and on returning to the foreground. */
export function useClockTick() {
  useClockStore((state) => state.tickCount);
}
