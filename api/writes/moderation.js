import { evictTarget } from '../cache/eviction';
import { CACHE_KEYS } from '../cache/keys';
import { removeListItems, updateCachedData } from '../cache/lists';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';
import { getModerationKey } from '../moderation';

/**
 * @param {import('./generated/schema').components['schemas']['Applicant']} applicant
 * @param {'approve' | 'reject'} decision
 */
export function useDecideApplication({ id: applicantId, applicationVersion }, decision) {
  return useWrite({
    sendRequest: (fields) =>
      apiClient.post(`/moderation/applicants/${applicantId}/${decision}`, {
        applicationVersion,
        ...fields,
      }),
    updateCache: (cacheClient, user) =>
      removeListItems(cacheClient, getModerationKey('applicants'), ({ id }) => id === user.id),
    staleKeys: [CACHE_KEYS.moderation],
  });
}

/** @param {'dismiss' | 'remove'} decision */
export function useDecideReports({ targetType, targetId }, decision) {
  return useWrite({
    sendRequest: (fields = {}) =>
      apiClient.post(`/moderation/reports/${targetType}/${targetId}/${decision}`, fields),
    updateCache(cacheClient) {
      removeListItems(
        cacheClient,
        getModerationKey('reports'),
        (item) => item.targetId === targetId,
      );
      if (decision === 'remove') {
        evictTarget(cacheClient, { targetType, targetId });
      }
    },
    staleKeys: [
      CACHE_KEYS.moderation,
      CACHE_KEYS.queryLists,
      CACHE_KEYS.entryLists,
      CACHE_KEYS.hubLists,
      CACHE_KEYS.bookmarks,
    ],
  });
}

/** @param {'suspend' | 'reinstate'} action */
export function useChangeUserStatus(userId, action) {
  return useWrite({
    sendRequest: (fields) => apiClient.post(`/moderation/users/${userId}/${action}`, fields),
    updateCache: (cacheClient, user) =>
      updateCachedData(cacheClient, getModerationKey(`users/${userId}`), () => user),
    staleKeys: [CACHE_KEYS.moderation],
  });
}
