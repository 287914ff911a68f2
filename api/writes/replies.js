import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import {
  removeListItems,
  updateCachedData,
  updateListItems,
  updateListPages,
} from '../cache/lists';
import { useWrite } from './useWrite';
import { apiClient, saveResource, toggleResource } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';

/** @param {import('./generated/schema').components['schemas']['Reply']} reply */
function cacheSavedReply(cacheClient, reply, { isEdit }) {
  const repliesKey = getRepliesKey(reply.queryId);
  if (isEdit) {
    updateListItems(cacheClient, repliesKey, ({ id }) => id === reply.id, reply);
    return;
  }
  // A new reply belongs on the last page. If that is not loaded, scrolling fetches it.
  updateListPages(cacheClient, repliesKey, ({ items, nextCursor }) => ({
    items: nextCursor ? items : [...items, reply],
  }));
}

function listReplyDependentKeys(queryId) {
  const unansweredListsKey = [...CACHE_KEYS.queryLists, { unanswered: true }];
  return [
    getQueryDetailKey(queryId),
    getRepliesKey(queryId),
    CACHE_KEYS.ownReplies,
    unansweredListsKey,
  ];
}

export function useSaveReply(queryId) {
  return useWrite({
    sendRequest: (fields) =>
      saveResource({ createPath: `/queries/${queryId}/replies`, editPath: '/replies' }, fields),
    updateCache: cacheSavedReply,
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useDeleteReply({ id: replyId, queryId }) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/replies/${replyId}`),
    updateCache: (cacheClient) =>
      removeListItems(cacheClient, getRepliesKey(queryId), ({ id }) => id === replyId),
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useSetEndorsement({ replyId, queryId }) {
  const entryKey = getDetailKey({ targetType: 'databank', targetId: queryId });
  return useWrite({
    sendRequest: (isEndorsed) => toggleResource(`/replies/${replyId}/endorsement`, isEndorsed),
    updateCache(cacheClient, _response, isEndorsed) {
      updateListItems(cacheClient, getRepliesKey(queryId), ({ id }) => id === replyId, {
        isEndorsed,
      });
      updateCachedData(cacheClient, entryKey, (entry) =>
        entry.replyId === replyId ? { ...entry, isEndorsed } : entry,
      );
    },
    staleKeys: [getRepliesKey(queryId), entryKey],
  });
}
