import { useSetBookmark } from '../api/writes/bookmarks';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

/** Returns a function that takes `{ targetType, targetId, isBookmarked }` and reports a failure. */
export function useChangeBookmark() {
  const { haptics } = useServices();
  const { runAction: setBookmark } = useAction(useSetBookmark(), { isRepeatable: true });

  return function changeBookmark(change) {
    haptics.playLightImpact();
    setBookmark(change);
  };
}
