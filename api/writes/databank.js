import { CACHE_KEYS } from '../cache/keys';
import { storePosts } from '../posts/postStore';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';
import { hasFieldRule, ignoreNotFound } from '../http/RequestError';

function convertDeletedCategoryError(error) {
  if (hasFieldRule(error, 'exists')) {
    error.code = 'version_conflict';
  }
  throw error;
}

/** Resolves to the entry, or to null while it is unavailable to members. */
export function useCurateEntry(entryId) {
  const target = { targetType: 'databank', targetId: entryId };
  return useWrite({
    async sendRequest(changes) {
      const path = `/databank/${entryId}`;
      const { hidden } = await apiClient.patch(path, changes).catch(convertDeletedCategoryError);
      // Reports on its query or reply make an entry unavailable without setting hidden.
      return hidden ? null : apiClient.get(path).catch(ignoreNotFound);
    },
    updateCache: (cacheClient, entry, _changes, read) =>
      storePosts(cacheClient, [{ ...target, target: entry }], read),
    staleKeys: [
      CACHE_KEYS.entryLists,
      CACHE_KEYS.queryDetails,
      CACHE_KEYS.postChanges,
      CACHE_KEYS.categories,
      CACHE_KEYS.moderation,
    ],
  });
}
