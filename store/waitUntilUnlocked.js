import { useSessionStore } from './sessionStore';

/** Call it before opening the share sheet, which is a native modal that AppLock cannot cover. */
export function waitUntilUnlocked() {
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe(resolveIfUnlocked);
    resolveIfUnlocked(useSessionStore.getState());

    function resolveIfUnlocked({ isLocked }) {
      if (!isLocked) {
        unsubscribe();
        resolve();
      }
    }
  });
}
