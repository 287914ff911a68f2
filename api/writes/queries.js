import { CACHE_KEYS } from '../cache/keys';
import { erasePost, storePost, updatePost } from '../posts/postStore';
import { updateReply } from '../posts/replyLists';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient, toggleResource } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { patchPost } from './versions';

function useQueryWrite(sendFields) {
  return useWrite({
    sendRequest: ({ conditionTags, ...values }) =>
      sendFields({ ...values, conditionCodes: conditionTags.map(({ code }) => code) }),
    updateCache: (cacheClient, query) => storePost(cacheClient, 'query', query),
    staleKeys: [CACHE_KEYS.queryLists, CACHE_KEYS.categories],
  });
}

export function useCreateQuery() {
  return useQueryWrite((fields) => apiClient.post('/queries', fields));
}

export function useUpdateQuery() {
  return useQueryWrite(({ id, ...fields }) => patchPost(`/queries/${id}`, fields));
}

export function useDeleteQuery(queryId) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/queries/${queryId}`),
    findEarlierResult: isAlreadyDeleted,
    updateCache: (cacheClient) =>
      erasePost(cacheClient, { targetType: 'query', targetId: queryId }),
    staleKeys: [getQueryDetailKey(queryId), getRepliesKey(queryId)],
  });
}

export function useAcceptReply(queryId) {
  return useWrite({
    sendRequest: (reply) =>
      apiClient.post(`/queries/${queryId}/accept`, {
        replyId: reply.id,
        replyVersion: reply.version,
      }),
    updateCache(cacheClient, query, reply) {
      storePost(cacheClient, 'query', query);
      updateReply(cacheClient, reply.id, { accepted: true });
    },
    staleKeys: [
      getQueryDetailKey(queryId),
      getRepliesKey(queryId),
      CACHE_KEYS.queryLists,
      CACHE_KEYS.entryLists,
    ],
  });
}

export function useSetSubscription(queryId) {
  return useWrite({
    sendRequest: (isSubscribed) => toggleResource(`/queries/${queryId}/subscription`, isSubscribed),
    updateCache: (cacheClient, _response, isSubscribed) =>
      updatePost(cacheClient, { targetType: 'query', targetId: queryId }, { isSubscribed }),
    staleKeys: [getQueryDetailKey(queryId)],
  });
}
