import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { listItems } from '../cache/lists';
import { apiClient } from '../http/client';
import { getPost, updatePost } from '../posts/postStore';
import { updateReply } from '../posts/replyLists';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { useWrite } from './useWrite';

function getEntryTarget(entryId) {
  return { targetType: 'databank', targetId: entryId };
}

/** Applies `changeNotices` to the notices of the stored entry and of its accepted reply. */
function updateNotices(cacheClient, entryId, changeNotices) {
  const entryTarget = getEntryTarget(entryId);
  const entry = getPost(cacheClient, entryTarget);
  updatePost(cacheClient, entryTarget, { notices: changeNotices(entry?.notices ?? []) });

  const replies = listItems(cacheClient.getQueryData(getRepliesKey(entryId)));
  const reply = replies.find(({ accepted }) => accepted);
  if (reply) {
    updateReply(cacheClient, reply.id, { notices: changeNotices(reply.notices ?? []) });
  }
}

function omitNotice(notices, noticeId) {
  return notices.filter(({ id }) => id !== noticeId);
}

function listAdviceKeys(entryId) {
  return [
    getDetailKey(getEntryTarget(entryId)),
    getQueryDetailKey(entryId),
    getRepliesKey(entryId),
    CACHE_KEYS.moderation,
  ];
}

export function useCreateNotice(entryId) {
  return useWrite({
    sendRequest: (fields) => apiClient.post(`/databank/${entryId}/notices`, fields),
    // post.changed can store notice before this response arrives.
    updateCache: (cacheClient, notice) =>
      updateNotices(cacheClient, entryId, (notices) => [notice, ...omitNotice(notices, notice.id)]),
    staleKeys: listAdviceKeys(entryId),
  });
}

export function useEraseNotice({ id: noticeId, entryId }) {
  return useWrite({
    sendRequest: () => apiClient.delete(`/notices/${noticeId}`),
    updateCache: (cacheClient) =>
      updateNotices(cacheClient, entryId, (notices) => omitNotice(notices, noticeId)),
    staleKeys: listAdviceKeys(entryId),
  });
}
