import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { apiClient } from '../http/client';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { useWrite } from './useWrite';

function listAdviceKeys(entryId) {
  return [
    getDetailKey({ targetType: 'databank', targetId: entryId }),
    getQueryDetailKey(entryId),
    getRepliesKey(entryId),
    CACHE_KEYS.entryLists,
    CACHE_KEYS.ownReplies,
    CACHE_KEYS.bookmarks,
  ];
}

export function useCreateNotice(entryId) {
  return useWrite({
    sendRequest: (fields) => apiClient.post(`/databank/${entryId}/notices`, fields),
    staleKeys: listAdviceKeys(entryId),
  });
}

export function useEraseNotice({ id: noticeId, entryId }) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/notices/${noticeId}`),
    staleKeys: listAdviceKeys(entryId),
  });
}
