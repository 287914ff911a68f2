// These show a write's result at once. The query's new revision then refreshes its lists.
import { CACHE_KEYS } from '../cache/keys';
import { removeListItems, updateListItems, updateListPages } from '../cache/lists';

const REPLY_LIST_KEYS = [CACHE_KEYS.replies, CACHE_KEYS.ownReplies];

export function updateReply(cacheClient, replyId, changes) {
  for (const listKey of REPLY_LIST_KEYS) {
    updateListItems(cacheClient, listKey, ({ id }) => id === replyId, changes);
  }
}

/** A new `reply` belongs on its thread's last page. If that is not loaded, scrolling fetches it. */
export function storeReply(cacheClient, reply) {
  const threadKey = [...CACHE_KEYS.replies, reply.queryId];
  const pages = cacheClient.getQueryData(threadKey)?.pages ?? [];
  if (pages.some(({ items }) => items.some(({ id }) => id === reply.id))) {
    updateReply(cacheClient, reply.id, reply);
    return;
  }
  updateListPages(cacheClient, threadKey, ({ items, nextCursor }) => ({
    items: nextCursor ? items : [...items, reply],
  }));
}

export function eraseReply(cacheClient, replyId) {
  for (const listKey of REPLY_LIST_KEYS) {
    removeListItems(cacheClient, listKey, ({ id }) => id === replyId);
  }
}
