import { CACHE_KEYS } from '../cache/keys';
import { useWrite } from './useWrite';
import { toggleResource } from '../http/client';
import { updateAuthorPosts } from '../posts/postStore';

export function useSetBlocked(userId) {
  return useWrite({
    sendRequest: (isBlocked) => toggleResource(`/blocked-users/${userId}`, isBlocked),
    updateCache: (cacheClient, _response, isAuthorBlocked) =>
      updateAuthorPosts(cacheClient, userId, { isAuthorBlocked }),
    staleKeys: [
      CACHE_KEYS.blockedUsers,
      CACHE_KEYS.memberProfiles,
      CACHE_KEYS.queryLists,
      CACHE_KEYS.hubLists,
      CACHE_KEYS.queryDetails,
      CACHE_KEYS.hubDetails,
      CACHE_KEYS.replies,
    ],
  });
}
