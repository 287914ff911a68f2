import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { fetchOwnReply } from '../ownReply';
import { getPostKey, getRevision } from '../posts/postRecords';
import { getPost, getPostRecords, updatePost } from '../posts/postStore';
import { eraseReply, storeReply, updateReply } from '../posts/replyLists';
import { synchronizeChangedPost } from '../posts/synchronization';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { sendVersionedRequest } from './versions';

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

// After a revision change, `reply` can predate its own edit or removal. staleKeys refetches it.
function cacheReply(cacheClient, reply, _fields, read) {
  const postKey = getPostKey({ targetType: 'query', targetId: reply.queryId });
  if (getRevision(getPostRecords(cacheClient), postKey) === getRevision(read.records, postKey)) {
    storeReply(cacheClient, reply);
  }
  // staleKeys refetches the query only while its thread is open.
  synchronizeChangedPost(cacheClient, reply.queryId);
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
    updateCache: cacheReply,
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
    updateCache: cacheReply,
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useDeleteReply({ id: replyId, queryId }) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/replies/${replyId}`),
    findEarlierResult: isAlreadyDeleted,
    updateCache: (cacheClient) => eraseReply(cacheClient, replyId),
    staleKeys: listReplyDependentKeys(queryId),
  });
}

export function useSetEndorsement({ replyId, queryId }) {
  const entryTarget = { targetType: 'databank', targetId: queryId };
  const path = `/replies/${replyId}/endorsement`;
  return useWrite({
    sendRequest: ({ isEndorsed, replyVersion }) =>
      isEndorsed ? apiClient.put(path, { replyVersion }) : apiClient.delete(path),
    updateCache(cacheClient, _response, { isEndorsed }) {
      updateReply(cacheClient, replyId, { isEndorsed });
      if (getPost(cacheClient, entryTarget)?.replyId === replyId) {
        updatePost(cacheClient, entryTarget, { isEndorsed });
      }
    },
    staleKeys: [getRepliesKey(queryId), getDetailKey(entryTarget)],
  });
}
