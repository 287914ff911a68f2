import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const MIN_REFETCH_INTERVAL_MS = 15_000;

/** Refetches `result` on focus. An unfocused screen stays mounted, so refetchOnMount does not apply. */
export function useRefetchOnFocus(result) {
  const isFocused = useIsFocused();

  const refetchIfStale = useEffectEvent(() => {
    if (result.isFetched && Date.now() - result.dataUpdatedAt > MIN_REFETCH_INTERVAL_MS) {
      result.refetch({ cancelRefetch: false });
    }
  });

  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);
}
