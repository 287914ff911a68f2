import { CACHE_KEYS } from '../cache/keys';
import { removeListItems, updateCachedData, updateListItems } from '../cache/lists';
import { apiClient } from '../http/client';
import { getModerationKey } from '../moderation';
import { erasePost } from '../posts/postStore';
import { eraseReply } from '../posts/replyLists';
import { useWrite } from './useWrite';

const POST_LIST_KEYS = [
  CACHE_KEYS.queryLists,
  CACHE_KEYS.entryLists,
  CACHE_KEYS.hubLists,
  CACHE_KEYS.postChanges,
];

const ERASED_POST_FIELDS = { visibility: 'erased', title: '', body: '', url: null, notices: [] };

/** Returns 'dismissed' or 'actioned' when `error` says that the submitted reports are closed. */
function getClosedReportState({ fields }) {
  return fields?.find(({ rule }) => ['dismissed', 'actioned'].includes(rule))?.rule;
}

function convertConflictToOutcome(error) {
  if (error.code === 'user_status_conflict' || getClosedReportState(error)) {
    return 'alreadyDecided';
  }
  if (error.code === 'version_conflict') {
    return 'changed';
  }
  if (error.code === 'not_found') {
    return 'deleted';
  }
  throw error;
}

/**
 * A useWrite that resolves to 'applied', 'alreadyDecided', 'changed' or 'deleted'. A conflict is an
 * outcome, not an error, so that the decision's sheet closes while its queue is refetched.
 */
function useDecision({ staleKeys = [], ...write }) {
  const sendDecision = useWrite({ ...write, staleKeys: [CACHE_KEYS.moderation, ...staleKeys] });
  return (fields) => sendDecision(fields).then(() => 'applied', convertConflictToOutcome);
}

/** Posts `body` and the caller's fields to `path`, which gives `userId` the `expectedStatus`. */
function useUserDecision({ userId, path, body, expectedStatus }) {
  return useDecision({
    sendRequest: (fields) => apiClient.post(path, { ...body, ...fields }),
    async findEarlierResult(error) {
      if (error.code !== 'user_status_conflict') {
        return undefined;
      }
      const user = await apiClient.get(`/moderation/users/${userId}`);
      return user.status === expectedStatus ? user : undefined;
    },
    updateCache(cacheClient, user) {
      for (const queueName of ['applicants', 'registration-checks']) {
        removeListItems(cacheClient, getModerationKey(queueName), ({ id }) => id === userId);
      }
      updateCachedData(cacheClient, getModerationKey(`users/${userId}`), () => user);
    },
  });
}

export function useApproveApplicant({ id, applicationVersion }) {
  return useUserDecision({
    userId: id,
    path: `/moderation/applicants/${id}/approve`,
    body: { applicationVersion },
    expectedStatus: 'verified',
  });
}

export function useRejectApplicant({ id, applicationVersion }) {
  return useUserDecision({
    userId: id,
    path: `/moderation/applicants/${id}/reject`,
    body: { applicationVersion },
    expectedStatus: 'rejected',
  });
}

export function useConfirmRegistration({ id, name }) {
  return useUserDecision({
    userId: id,
    path: `/moderation/users/${id}/confirm-registration`,
    body: { name },
    expectedStatus: 'verified',
  });
}

/** @param {'suspend' | 'reinstate'} action */
export function useChangeUserStatus(userId, action) {
  return useUserDecision({
    userId,
    path: `/moderation/users/${userId}/${action}`,
    expectedStatus: action === 'suspend' ? 'suspended' : 'verified',
  });
}

/** `target` has `reports` and `caseDigest` when it is an item of the Reports queue. */
function sendPostDecision({ targetType, targetId, reports, caseDigest }, decision, fields) {
  return apiClient.post(`/moderation/reports/${targetType}/${targetId}/${decision}`, {
    reportIds: reports?.map(({ id }) => id),
    caseDigest,
    ...fields,
  });
}

function removeReportedTarget(cacheClient, { targetId }) {
  removeListItems(cacheClient, getModerationKey('reports'), (item) => item.targetId === targetId);
}

/** @param {import('../generated/schema').components['schemas']['ReportedTarget']} reportedTarget */
export function useDismissReports(reportedTarget) {
  return useDecision({
    sendRequest: () => sendPostDecision(reportedTarget, 'dismiss'),
    findEarlierResult: (error) => getClosedReportState(error) === 'dismissed',
    updateCache: (cacheClient) => removeReportedTarget(cacheClient, reportedTarget),
    staleKeys: POST_LIST_KEYS,
  });
}

/** Takes the fields `reason` and `eraseText`. On a removed post, it only erases. */
export function useRemovePost(target) {
  const { targetType, targetId } = target;
  return useDecision({
    sendRequest: (fields) => sendPostDecision(target, 'remove', fields),
    findEarlierResult: (error) => getClosedReportState(error) === 'actioned',
    updateCache(cacheClient, _response, { eraseText }) {
      const changes = eraseText ? ERASED_POST_FIELDS : { visibility: 'removed' };
      updateListItems(
        cacheClient,
        getModerationKey('user-posts'),
        ({ id }) => id === targetId,
        changes,
      );
      removeReportedTarget(cacheClient, target);
      if (targetType === 'reply') {
        eraseReply(cacheClient, targetId);
      } else {
        erasePost(cacheClient, target);
      }
    },
    staleKeys: POST_LIST_KEYS,
  });
}
