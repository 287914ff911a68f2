import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CACHE_KEYS } from './cache/keys';
import { useEntrySearch } from './databank';
import { apiClient } from './http/client';
import { isUnsupportedRequest } from './http/unsupportedFields';
import { getCompleteRevision, getPostKey, hasFullText } from './posts/postRecords';
import { getPostRecords } from './posts/postStore';
import { synchronizePosts } from './posts/synchronization';

async function listNewestTargets(signal) {
  try {
    const { items } = await apiClient.get('/databank/newest', { signal });
    return items.map(({ id, revision }) => ({ targetType: 'databank', targetId: id, revision }));
  } catch (error) {
    if (!isUnsupportedRequest(error)) {
      throw error;
    }
    return [];
  }
}

// The returned rows give their posts the storage priority of a list in use.
async function downloadNewestEntries({ client: cacheClient, signal }) {
  const targets = await listNewestTargets(signal);
  const records = getPostRecords(cacheClient);
  const outdatedTargets = targets.filter((target) => {
    const record = records[getPostKey(target)];
    return !record || getCompleteRevision(record) < target.revision;
  });
  await synchronizePosts(cacheClient, outdatedTargets, { signal });
  return { items: targets.map((target) => ({ postKey: getPostKey(target) })) };
}

/** Loads the Data Bank's first page, and the full text of its newest 200 entries. */
export function useOfflineEntries(options) {
  const { items: listedEntries } = useEntrySearch({ searchText: '' });
  const { refetch } = useQuery({
    queryKey: CACHE_KEYS.newestEntries,
    queryFn: downloadNewestEntries,
    ...options,
  });

  // A refresh of the first page can list an entry that was accepted after the last download.
  const post = listedEntries?.[0];
  const missingEntryId = hasFullText({ targetType: 'databank', post }) ? undefined : post?.id;
  useEffect(() => {
    if (missingEntryId) {
      refetch({ cancelRefetch: false });
    }
  }, [missingEntryId, refetch]);
}
