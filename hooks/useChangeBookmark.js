import { useSetBookmark } from '../api/writes/bookmarks';
import { playLightHaptic } from '../services/haptics';
import { useAction } from './useAction';

/** Returns a function that takes `{ targetType, targetId, isBookmarked }` and reports a failure. */
export function useChangeBookmark() {
  const { runAction: setBookmark } = useAction(useSetBookmark(), { isRepeatable: true });

  return function changeBookmark(change) {
    playLightHaptic();
    setBookmark(change);
  };
}
