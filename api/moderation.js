import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { evictTarget } from './cache/eviction';
import { CACHE_KEYS } from './cache/keys';
import {
  createListOptions,
  findListItem,
  removeListItems,
  updateCachedData,
  usePaginatedList,
} from './cache/lists';
import { useWrite } from './cache/writes';
import { apiClient } from './http/client';

function getModerationKey(resourcePath) {
  return [...CACHE_KEYS.moderation, resourcePath];
}

function useModerationResource(resourcePath, options) {
  return useQuery({
    queryKey: getModerationKey(resourcePath),
    queryFn: ({ signal }) => apiClient.get(`/moderation/${resourcePath}`, { signal }),
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}

function useModerationList(resourcePath, params = {}) {
  return usePaginatedList({
    ...createListOptions({
      queryKey: [...getModerationKey(resourcePath), params],
      path: `/moderation/${resourcePath}`,
      params,
    }),
    placeholderData: keepPreviousData,
    ...TRANSIENT_OPTIONS,
  });
}

export function useModerationSummary() {
  return useModerationResource('summary');
}

export function useApplicantList() {
  return useModerationList('applicants');
}

export function useReportedTargetList() {
  return useModerationList('reports');
}

export function useHiddenEntryList() {
  return useModerationList('hidden-entries');
}

export function useAuditLog() {
  return useModerationList('audit-log');
}

export function useUserSearch(searchText) {
  return useModerationList('users', { q: searchText || undefined });
}

export function useUserDetail(userId) {
  const cacheClient = useQueryClient();
  return useModerationResource(`users/${userId}`, {
    placeholderData: () =>
      findListItem(cacheClient, getModerationKey('users'), ({ id }) => id === userId)?.item,
  });
}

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
