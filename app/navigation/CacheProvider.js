import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createCacheClient } from '../../api/cache/cacheClient';
import { createPersistOptions, erasePersistedCache } from '../../api/cache/persistence';
import { useServices } from '../../context/ServicesContext';

/**
 * Provides a new cache, which is saved on the phone for `memberId`. Without a `memberId`, because
 * the user is signed out or not verified, the saved cache is erased.
 */
export function CacheProvider({ memberId, children }) {
  const { durations } = useServices();
  const [cacheClient] = useState(() => createCacheClient(durations));
  const [persistOptions] = useState(() => createPersistOptions(memberId, durations));

  useEffect(() => {
    if (!memberId) {
      erasePersistedCache();
    }
  }, [memberId]);

  // A write that is queued behind another would otherwise be sent with the next account's token.
  useEffect(() => () => cacheClient.getMutationCache().clear(), [cacheClient]);

  if (!memberId) {
    return <QueryClientProvider client={cacheClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={cacheClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
