import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { useIsListOutdated } from '../../api/posts/outdatedLists';
import { useServices } from '../../context/ServicesContext';

/** True once `result` has held text of a superseded revision for `outdatedListGraceMs`. */
export function useIsRefreshOverdue(result) {
  const { outdatedListGraceMs } = useServices().durations;
  const isOutdated = useIsListOutdated(result.data);
  const [hasGraceEnded, debounce] = useDebounce(isOutdated, outdatedListGraceMs);

  // useDebounce leaves its timer running after an unmount.
  useEffect(() => () => debounce.cancel(), [debounce]);

  return isOutdated && hasGraceEnded;
}
