import { evictTarget } from '../cache/eviction';
import { CACHE_KEYS } from '../cache/keys';
import { updateCachedData, updateListItems } from '../cache/lists';
import { isAlreadyDeleted, useWrite } from './useWrite';
import { apiClient, toggleResource } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { patchPost } from './versions';

function useQueryWrite(sendFields) {
  return useWrite({
    sendRequest: ({ conditionTags, ...values }) =>
      sendFields({ ...values, conditionCodes: conditionTags.map(({ code }) => code) }),
    updateCache: (cacheClient, query) =>
      cacheClient.setQueryData(getQueryDetailKey(query.id), query),
    staleKeys: [CACHE_KEYS.queryLists, CACHE_KEYS.categories, [...CACHE_KEYS.bookmarks, 'query']],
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
      evictTarget(cacheClient, { targetType: 'query', targetId: queryId }),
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
      cacheClient.setQueryData(getQueryDetailKey(queryId), query);
      updateListItems(cacheClient, getRepliesKey(queryId), ({ id }) => id === reply.id, {
        accepted: true,
      });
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
      updateCachedData(cacheClient, getQueryDetailKey(queryId), (query) => ({
        ...query,
        isSubscribed,
      })),
    staleKeys: [getQueryDetailKey(queryId)],
  });
}
