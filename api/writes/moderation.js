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
  if (error.code === 'user_status_conflict') {
    // status is pending again when the applicant resubmitted after a rejection.
    const { status } = error.latestUser;
    return status === 'pending' ? 'changed' : status;
  }
  if (error.code === 'version_conflict') {
    return getClosedReportState(error) ?? 'changed';
  }
  if (error.code === 'not_found') {
    return 'deleted';
  }
  throw error;
}

/**
 * A useWrite that resolves to 'applied', 'changed', 'deleted', or the user status or report state
 * that an earlier decision set. A conflict is an outcome, not an error, so that the decision's
 * sheet closes while its queue is refetched.
 */
function useDecision({ staleKeys = [], ...write }) {
  const sendDecision = useWrite({ ...write, staleKeys: [CACHE_KEYS.moderation, ...staleKeys] });
  return (fields) => sendDecision(fields).then(() => 'applied', convertConflictToOutcome);
}

/** Reinstatement stores no reason on `user`, so any `reason` matches it. */
function hasStatusReason(user, reason) {
  const storedReason = user.rejectReason ?? user.suspensionReason;
  return !storedReason || storedReason === reason?.trim();
}

/** Posts `body` and the caller's fields to `path`, which gives `userId` the `expectedStatus`. */
function useUserDecision({ userId, path, body, expectedStatus }) {
  return useDecision({
    async sendRequest(fields) {
      try {
        return await apiClient.post(path, { ...body, ...fields });
      } catch (error) {
        if (error.code === 'user_status_conflict') {
          error.latestUser = await apiClient.get(`/moderation/users/${userId}`);
        }
        throw error;
      }
    },
    findEarlierResult: ({ latestUser: user }, fields) =>
      user?.status === expectedStatus && hasStatusReason(user, fields?.reason) && user,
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

/** `target` has `reports` and `caseDigest` in the Reports queue, and `expectedVersion` in a menu. */
function sendPostDecision(target, decision, fields) {
  const { targetType, targetId, reports, caseDigest, expectedVersion } = target;
  return apiClient.post(`/moderation/reports/${targetType}/${targetId}/${decision}`, {
    reportIds: reports?.map(({ id }) => id),
    caseDigest,
    expectedVersion,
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
