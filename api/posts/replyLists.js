// These functions apply a write's response to the cache before the reply lists are refetched.
import { CACHE_KEYS } from '../cache/keys';
import { listItems, removeListItems, updateListItems, updateListPages } from '../cache/lists';

const REPLY_LIST_KEYS = [CACHE_KEYS.replies, CACHE_KEYS.ownReplies];

export function updateReply(cacheClient, replyId, changes) {
  for (const listKey of REPLY_LIST_KEYS) {
    updateListItems(cacheClient, listKey, ({ id }) => id === replyId, changes);
  }
}

/** Updates `reply`, or appends it to the thread's last page if that page is loaded. */
export function storeReply(cacheClient, reply) {
  const threadKey = [...CACHE_KEYS.replies, reply.queryId];
  if (listItems(cacheClient.getQueryData(threadKey)).some(({ id }) => id === reply.id)) {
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
