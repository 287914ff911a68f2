import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const MIN_REFETCH_INTERVAL_MS = 15_000;

/** A screen stays mounted behind others, so returning to it does not refetch by itself. */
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
