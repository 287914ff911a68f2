import { useEffect, useState } from 'react';

/**
 * Returns the list's onEndReached handler. The request stays due until its page loads, so it is
 * sent after a refetch in flight, which it would cancel, and again after a reconnect clears an error.
 */
export function useNextPageLoader(result, filterKey) {
  const { data, items, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const [reachedEndKey, setReachedEndKey] = useState();
  const endKey = `${filterKey}:${data?.pages.length}`;
  // items is empty when every post of the loaded pages has been erased.
  const isDue = hasNextPage && (reachedEndKey === endKey || items.length === 0);

  useEffect(() => {
    if (isDue && !isFetching && !isError) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [isDue, endKey, isFetching, isError, fetchNextPage]);

  return () => setReachedEndKey(endKey);
}
