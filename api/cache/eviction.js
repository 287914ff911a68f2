import { POST_TYPES } from '../../constants/postTypes';
import { CACHE_KEYS, getDetailKey } from './keys';
import { removeListItems, updateCachedData, updateListItems } from './lists';

function hasId(expectedId) {
  return ({ id }) => id === expectedId;
}

/** Sets the detail, and the `target` of its bookmark and notifications, to null. */
function markUnavailable(cacheClient, { targetType, targetId }) {
  updateCachedData(cacheClient, getDetailKey({ targetType, targetId }), () => null);
  removeListItems(cacheClient, POST_TYPES[targetType].listKey, hasId(targetId));
  updateListItems(
    cacheClient,
    [...CACHE_KEYS.bookmarks, targetType],
    (bookmark) => bookmark.targetId === targetId,
    { target: null },
  );
  updateListItems(
    cacheClient,
    CACHE_KEYS.notifications,
    ({ target }) => target?.type === targetType && target.id === targetId,
    { target: null },
  );
}

function evictEntry(cacheClient, entryId) {
  markUnavailable(cacheClient, { targetType: 'databank', targetId: entryId });
  updateCachedData(cacheClient, CACHE_KEYS.relatedEntries, ({ items }) => ({
    items: items.filter(({ id }) => id !== entryId),
  }));
}

function evictQuery(cacheClient, queryId) {
  const belongsToQuery = (reply) => reply.queryId === queryId;

  markUnavailable(cacheClient, { targetType: 'query', targetId: queryId });
  removeListItems(cacheClient, [...CACHE_KEYS.replies, queryId], belongsToQuery);
  removeListItems(cacheClient, CACHE_KEYS.ownReplies, belongsToQuery);
  // An entry has the id of its query.
  evictEntry(cacheClient, queryId);
}

function evictReply(cacheClient, replyId) {
  removeListItems(cacheClient, CACHE_KEYS.replies, hasId(replyId));
  removeListItems(cacheClient, CACHE_KEYS.ownReplies, hasId(replyId));

  for (const [, entry] of cacheClient.getQueriesData({ queryKey: CACHE_KEYS.entryDetails })) {
    if (entry?.replyId === replyId) {
      evictEntry(cacheClient, entry.id);
    }
  }
}

const EVICTORS_BY_TARGET_TYPE = {
  query: evictQuery,
  reply: evictReply,
  databank: evictEntry,
  hub: (cacheClient, targetId) => markUnavailable(cacheClient, { targetType: 'hub', targetId }),
};

/** Erases every cached copy of content that the server reports as no longer available. */
export function evictTarget(cacheClient, { targetType, targetId }) {
  EVICTORS_BY_TARGET_TYPE[targetType](cacheClient, targetId);
}

// A reply's notification names the query, but loses its target when only the reply is removed.
function getMissingTarget({ kind, replyId, targetType, targetId }) {
  return kind === 'reply' ? { targetType: 'reply', targetId: replyId } : { targetType, targetId };
}

/** Extends a list of bookmarks or notifications, so that a row whose `target` is null evicts it. */
export function withTargetEviction(listOptions) {
  async function fetchPage(context) {
    const page = await listOptions.queryFn(context);
    for (const item of page.items.filter(({ target }) => !target)) {
      evictTarget(context.client, getMissingTarget(item));
    }
    return page;
  }

  return { ...listOptions, queryFn: fetchPage };
}
