import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import {
  removeListItems,
  updateCachedData,
  updateListItems,
  updateListPages,
} from '../cache/lists';
import { fetchOwnReply } from '../ownReply';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient, toggleResource } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { sendVersionedRequest } from './versions';

// reply belongs on the last page. If that is not loaded, scrolling fetches it.
function appendReply(cacheClient, reply) {
  updateListPages(cacheClient, getRepliesKey(reply.queryId), ({ items, nextCursor }) => ({
    items: nextCursor ? items : [...items, reply],
  }));
}

function listReplyDependentKeys(queryId) {
  const unansweredListsKey = [...CACHE_KEYS.queryLists, { unanswered: true }];
  return [
    getQueryDetailKey(queryId),
    getRepliesKey(queryId),
    CACHE_KEYS.ownReplies,
    CACHE_KEYS.ownReplyQueryIds,
    unansweredListsKey,
  ];
}

export function useCreateReply(queryId) {
  return useWrite({
    sendRequest: (fields) =>
      sendVersionedRequest({
        fields,
        versionName: 'queryVersion',
        sendRequest: (body) => apiClient.post(`/queries/${queryId}/replies`, body),
        fetchLatestPost: () => apiClient.get(`/queries/${queryId}`),
      }),
    updateCache: appendReply,
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useUpdateReply(queryId) {
  return useWrite({
    sendRequest: ({ id, body, expectedVersion, identifiersReviewed }) =>
      sendVersionedRequest({
        fields: { body, expectedVersion, identifiersReviewed },
        sendRequest: (fields) => apiClient.patch(`/replies/${id}`, fields),
        fetchLatestPost: () => fetchOwnReply(id),
      }),
    updateCache: (cacheClient, reply) =>
      updateListItems(cacheClient, getRepliesKey(queryId), ({ id }) => id === reply.id, reply),
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useDeleteReply({ id: replyId, queryId }) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/replies/${replyId}`),
    findEarlierResult: isAlreadyDeleted,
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
