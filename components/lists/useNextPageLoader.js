import { useState } from 'react';
import { useNextPageFetch } from '../../api/cache/lists';

/** Returns the list's onEndReached handler. The next page stays due until it has loaded. */
export function useNextPageLoader(result, filterKey) {
  const [reachedEndKey, setReachedEndKey] = useState();
  const endKey = `${filterKey}:${result.data?.pages.length}`;
  // items is empty when every post of the loaded pages has been erased.
  useNextPageFetch(result, reachedEndKey === endKey || result.items?.length === 0);

  return () => setReachedEndKey(endKey);
}
