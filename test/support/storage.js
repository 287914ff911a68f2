import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { waitUntil } from './screen';

const CACHE_SAVE_THROTTLE_MS = 1_000;

// TanStack's timers throttle the saving of the cache and collect its garbage.
const delayByCacheTimer = new Map();

function clearCacheTimer(timer) {
  clearTimeout(timer);
  delayByCacheTimer.delete(timer);
}

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(() => {
      delayByCacheTimer.delete(timer);
      callback();
    }, delay).unref();
    delayByCacheTimer.set(timer, delay);
    return timer;
  },
  clearTimeout: clearCacheTimer,
  setInterval,
  clearInterval,
});

export function clearCacheTimers() {
  [...delayByCacheTimer.keys()].forEach(clearCacheTimer);
}

/** Waits until no throttled save of the cache is pending. */
export function waitForCacheSaves() {
  return waitUntil(() => {
    expect(Math.min(...delayByCacheTimer.values())).toBeGreaterThan(CACHE_SAVE_THROTTLE_MS);
  });
}

export async function readStorageEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Returns everything that the app has saved in AsyncStorage, as one string. */
export async function readStorage() {
  return (await readStorageEntries()).flat().join('\n');
}

export function waitUntilStored(text) {
  return waitUntil(async () => expect(await readStorage()).toContain(text));
}

export function waitUntilErased(text) {
  return waitUntil(async () => expect(await readStorage()).not.toContain(text));
}
