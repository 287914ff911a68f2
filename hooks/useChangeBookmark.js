import { useSetBookmark } from '../api/writes/bookmarks';
import { playLightHaptic } from '../services/haptics';
import { useRequestRunner } from './useAction';

/** Returns a function that takes `{ targetType, targetId, isBookmarked }` and reports a failure. */
export function useChangeBookmark() {
  const runRequest = useRequestRunner();
  const { mutateAsync: setBookmark } = useSetBookmark();

  return function changeBookmark(change) {
    playLightHaptic();
    runRequest(() => setBookmark(change));
  };
}
