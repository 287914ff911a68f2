import { useQuery, useQueryClient } from '@tanstack/react-query';
import { apiClient } from '../http/client';
import { evictTarget } from './eviction';
import { CACHE_KEYS, getDetailKey } from './keys';
import { findListItem, updateListItems } from './lists';

function findCachedCopy(cacheClient, { targetType, targetId, listKey }) {
  const bookmark = findListItem(
    cacheClient,
    [...CACHE_KEYS.bookmarks, targetType],
    ({ target }) => target?.id === targetId,
  );
  if (bookmark) {
    return { item: bookmark.item.target, updatedAt: bookmark.updatedAt };
  }
  return listKey && findListItem(cacheClient, listKey, ({ id }) => id === targetId);
}

function updateCachedCopies(cacheClient, { targetType, listKey }, detail) {
  updateListItems(
    cacheClient,
    [...CACHE_KEYS.bookmarks, targetType],
    ({ targetId }) => targetId === detail.id,
    { target: detail },
  );
  if (listKey) {
    updateListItems(cacheClient, listKey, ({ id }) => id === detail.id, detail);
  }
  if (detail.state === 'resolved' && !detail.isEntryAvailable) {
    evictTarget(cacheClient, { targetType: 'databank', targetId: detail.id });
  }
}

/**
 * Reads a query, entry or hub item. It starts from a cached bookmark or list row, so that the screen
 * paints at once and offline. `data` is null when the content is no longer available.
 *
 * @param {object} detail
 * @param {string[]} [detail.listKey] The lists whose rows hold the full text.
 */
export function useContentDetail({ targetType, targetId, path, listKey }) {
  const cacheClient = useQueryClient();
  const findCopy = () => findCachedCopy(cacheClient, { targetType, targetId, listKey });

  async function fetchDetail({ signal }) {
    try {
      const detail = await apiClient.get(path, { signal });
      updateCachedCopies(cacheClient, { targetType, listKey }, detail);
      return detail;
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      evictTarget(cacheClient, { targetType, targetId });
      return null;
    }
  }

  return useQuery({
    queryKey: getDetailKey({ targetType, targetId }),
    queryFn: fetchDetail,
    initialData: () => findCopy()?.item,
    initialDataUpdatedAt: () => findCopy()?.updatedAt,
  });
}
