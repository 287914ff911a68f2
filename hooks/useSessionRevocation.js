import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from '../api/cache/cacheClient';
import { CACHE_KEYS } from '../api/cache/keys';
import { revokeSession } from '../api/writes/auth';
import { useServices } from '../context/ServicesContext';
import { removeSignedOutToken, useSignedOutTokenStore } from '../store/signedOutTokenStore';

async function revokeSignedOutSessions() {
  for (const token of useSignedOutTokenStore.getState().tokens) {
    await revokeSession(token);
    removeSignedOutToken(token);
  }
  return null;
}

/** Revokes signed-out sessions. It retries at launch, on reconnect, on focus and at an interval. */
export function useSessionRevocation() {
  const { durations } = useServices();
  const hasTokens = useSignedOutTokenStore((state) => state.tokens.length > 0);

  useQuery({
    queryKey: CACHE_KEYS.sessionRevocation,
    queryFn: revokeSignedOutSessions,
    enabled: hasTokens,
    refetchInterval: durations.statusPollIntervalMs,
    ...TRANSIENT_OPTIONS,
  });
}
