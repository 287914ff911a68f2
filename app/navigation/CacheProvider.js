import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createCacheClient } from '../../api/cache/cacheClient';
import { eraseSavedCache, restoreCache, saveCacheChanges } from '../../api/persistence/savedCache';
import { watchOutdatedLists } from '../../api/posts/outdatedLists';
import { useServices } from '../../context/ServicesContext';

/** Restores the cache, then saves its changes. Returns true until it is restored. */
function useSavedCache(cacheClient, memberId) {
  const { crashReporter, durations } = useServices();
  const [isRestoring, setIsRestoring] = useState(Boolean(memberId));

  useEffect(() => {
    // Storage that failed to read or write can hold text that the server has since erased.
    function handleStorageError(error) {
      crashReporter.captureError(error);
      return eraseSavedCache();
    }

    if (!memberId) {
      eraseSavedCache();
      return undefined;
    }
    if (isRestoring) {
      restoreCache(cacheClient, memberId)
        .catch(handleStorageError)
        .finally(() => setIsRestoring(false));
      return undefined;
    }
    const throttleMs = durations.cacheSaveThrottleMs;
    return saveCacheChanges(cacheClient, { memberId, throttleMs, onError: handleStorageError });
  }, [cacheClient, memberId, isRestoring, crashReporter, durations]);

  return isRestoring;
}

/**
 * Provides a new cache, which is saved on the phone for `memberId`. Without a `memberId`, because
 * the user is signed out or not verified, the saved cache is erased.
 */
export function CacheProvider({ memberId, children }) {
  const { durations } = useServices();
  const [cacheClient] = useState(() => createCacheClient(durations));
  const isRestoring = useSavedCache(cacheClient, memberId);

  useEffect(
    () => (isRestoring ? undefined : watchOutdatedLists(cacheClient)),
    [cacheClient, isRestoring],
  );

  return (
    <QueryClientProvider client={cacheClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
