import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';
import { ignoreNotFound } from './http/RequestError';
import { usePostList } from './posts/postLists';

/** @typedef {import('./generated/schema').components['schemas']['MemberProfile']} MemberProfile */

/**
 * A profile has no revision, so it is not saved: a saved copy would outlast a suspension.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<MemberProfile | null>}
 */
export function useMemberProfile(userId) {
  return useQuery({
    queryKey: [...CACHE_KEYS.memberProfiles, userId],
    queryFn: ({ signal }) => apiClient.get(`/users/${userId}`, { signal }).catch(ignoreNotFound),
    ...TRANSIENT_OPTIONS,
  });
}

export function useMemberAdviceList(userId) {
  return usePostList({
    targetType: 'databank',
    queryKey: [...CACHE_KEYS.entryLists, { adviserId: userId }],
    path: `/users/${userId}/advice`,
    ...TRANSIENT_OPTIONS,
  });
}
