import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, findListItem, usePaginatedList } from './cache/lists';
import { apiClient } from './http/client';

export function getModerationKey(resourcePath) {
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
