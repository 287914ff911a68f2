import { CACHE_KEYS, DETAIL_KEY_BY_TARGET_TYPE } from './keys';
import { removeListItems, updateCachedData, updateListItems } from './lists';

/** Erases every cached copy of content that the server reports as no longer available. */
export function evictTarget(cacheClient, { targetType, targetId }) {
  const hasTargetId = ({ id }) => id === targetId;
  const belongsToTarget = ({ queryId }) => queryId === targetId;

  updateCachedData(cacheClient, [...DETAIL_KEY_BY_TARGET_TYPE[targetType], targetId], () => null);
  updateListItems(
    cacheClient,
    [...CACHE_KEYS.bookmarks, targetType],
    (bookmark) => bookmark.targetId === targetId,
    { target: null },
  );
  updateListItems(
    cacheClient,
    CACHE_KEYS.notifications,
    ({ target }) => target?.type === targetType && hasTargetId(target),
    { target: null },
  );

  if (targetType === 'query') {
    removeListItems(cacheClient, CACHE_KEYS.queryLists, hasTargetId);
    removeListItems(cacheClient, [...CACHE_KEYS.replies, targetId], belongsToTarget);
    removeListItems(cacheClient, CACHE_KEYS.ownReplies, belongsToTarget);
    evictTarget(cacheClient, { targetType: 'databank', targetId });
  }
  if (targetType === 'databank') {
    removeListItems(cacheClient, CACHE_KEYS.entryLists, hasTargetId);
    updateCachedData(cacheClient, CACHE_KEYS.relatedEntries, ({ items }) => ({
      items: items.filter((entry) => !hasTargetId(entry)),
    }));
  }
  if (targetType === 'hub') {
    removeListItems(cacheClient, CACHE_KEYS.hubLists, hasTargetId);
  }
}
