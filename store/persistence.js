import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a store that is saved in AsyncStorage. Startup calls its `persist.rehydrate()`. */
export function createPersistedStore(name, initialState, persistOptions) {
  return create(
    persist(() => initialState, {
      name: `conferwell.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
}
