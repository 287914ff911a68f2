import { QueryClient } from '@tanstack/react-query';
import { getIsOnline } from '../../store/connectivityStore';

const TRANSIENT_LIFETIME_MS = 5 * 60_000;

/** Options for data that is not persisted, such as search results and moderation lists. */
export const TRANSIENT_OPTIONS = { gcTime: TRANSIENT_LIFETIME_MS, meta: { isTransient: true } };

/** Returns the options that repeat a failed background read until it succeeds. */
export function createRecoveryOptions({ statusPollIntervalMs }) {
  return { refetchInterval: ({ state }) => state.status === 'error' && statusPollIntervalMs };
}

/** Refetches every active read whose status is `error`. */
export function retryFailedReads(cacheClient) {
  return cacheClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

function shouldRetryRead(failureCount, error) {
  return failureCount === 0 && error.isRetryable && getIsOnline();
}

/** TanStack's QueryClient is `cacheClient` here, because `query` means a clinical query. */
export function createCacheClient({ readRetryDelayMs }) {
  return new QueryClient({
    // With networkMode 'always', an offline request fails instead of being sent later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: shouldRetryRead,
        retryDelay: readRetryDelayMs,
      },
    },
  });
}

async function invalidateKey(cacheClient, queryKey) {
  const loadingRecords = cacheClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);

  await cacheClient.invalidateQueries({ queryKey });
  // TanStack restarts a refetch in flight but not a first load, whose response may be out of date.
  await cacheClient.invalidateQueries({ predicate: (record) => loadingRecords.includes(record) });
}

/** Starts the refetches without waiting for them. */
export function invalidateKeys(cacheClient, ...cacheKeys) {
  for (const queryKey of cacheKeys) {
    invalidateKey(cacheClient, queryKey);
  }
}
