import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsModerator } from '../store/sessionStore';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, findListItem, usePaginatedList } from './cache/lists';
import { apiClient } from './http/client';

export function getModerationKey(resourcePath) {
  return [...CACHE_KEYS.moderation, resourcePath];
}

const POST_LIST_NAMES = ['reports', 'hidden-entries', 'audit-log', 'user-posts'];

/** The lists that hold posts' text without revisions. They are cached only while mounted. */
export const MODERATED_POST_KEYS = POST_LIST_NAMES.map(getModerationKey);

function useModerationResource(resourcePath, options) {
  return useQuery({
    queryKey: getModerationKey(resourcePath),
    queryFn: ({ signal }) => apiClient.get(`/moderation/${resourcePath}`, { signal }),
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}

function useModerationList(listName, { path = `/moderation/${listName}`, params } = {}) {
  return usePaginatedList({
    ...createListOptions({
      queryKey: [...getModerationKey(listName), { path, params }],
      path,
      params,
    }),
    ...TRANSIENT_OPTIONS,
    ...(POST_LIST_NAMES.includes(listName) && { gcTime: 0 }),
  });
}

export function useModerationSummary() {
  return useModerationResource('summary', { enabled: useIsModerator() });
}

/** Returns the number of cases in all queues, which is 0 for a member who is not a moderator. */
export function useWaitingCaseCount() {
  const { data: summary, isEnabled } = useModerationSummary();
  if (!isEnabled || !summary) {
    return 0;
  }
  // A version 1 server omits registrationCheckCount.
  const { reportedTargetCount, applicantCount, registrationCheckCount = 0 } = summary;
  return reportedTargetCount + applicantCount + registrationCheckCount;
}

export function useForumStatistics() {
  return useModerationResource('statistics');
}

export function useApplicantList(regulator) {
  return useModerationList('applicants', { params: { regulator } });
}

export function useRegistrationCheckList() {
  return useModerationList('registration-checks');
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
  return useModerationList('users', { params: { q: searchText || undefined } });
}

export function useUserPostList(userId) {
  return useModerationList('user-posts', { path: `/moderation/users/${userId}/posts` });
}

export function useUserDetail(userId) {
  const cacheClient = useQueryClient();
  return useModerationResource(`users/${userId}`, {
    placeholderData: () =>
      findListItem(cacheClient, getModerationKey('users'), ({ id }) => id === userId)?.item,
  });
}
