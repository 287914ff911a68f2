import { useQuery } from '@tanstack/react-query';
import { POST_TYPES } from '../../constants/postTypes';
import { invalidateKeys, TRANSIENT_OPTIONS } from '../cache/cacheClient';
import { CACHE_KEYS, getDetailKey } from '../cache/keys';
import { apiClient } from '../http/client';
import { ignoreNotFound, ignoreRequestError } from '../http/RequestError';
import { getCompleteRevision, getPostKey } from './postRecords';
import { getPostRecords, getPostStore, startRead, storePosts } from './postStore';

const MAX_TARGETS_PER_REQUEST = 200;

function addRevision({ targetType, targetId }, records) {
  const record = records[getPostKey({ targetType, targetId })];
  return { targetType, targetId, revision: record ? getCompleteRevision(record) : 0 };
}

/**
 * Stores the current, full text of each `{ targetType, targetId }`, and erases the unavailable
 * ones. Resolves to false, with nothing changed, when the server predates the route.
 */
export async function synchronizePosts(cacheClient, targets, { signal } = {}) {
  for (let offset = 0; offset < targets.length; offset += MAX_TARGETS_PER_REQUEST) {
    const read = startRead(cacheClient);
    const batch = targets
      .slice(offset, offset + MAX_TARGETS_PER_REQUEST)
      .map((target) => addRevision(target, read.records));
    const changes = await apiClient
      .post('/posts/changes', { targets: batch }, { signal })
      .catch(ignoreNotFound);
    if (!changes) {
      return false;
    }
    storePosts(cacheClient, changes.items, read);
  }
  return true;
}

function waitForPendingReads(cacheClient) {
  const reads = cacheClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  return Promise.allSettled(reads.map(({ promise }) => promise));
}

/** Synchronizes the stored posts with `postId`. A query and its entry share an id. */
export async function synchronizeChangedPost(cacheClient, postId) {
  const targets = Object.keys(POST_TYPES).map((targetType) => ({ targetType, targetId: postId }));
  const isStored = (target) => getPostKey(target) in getPostRecords(cacheClient);
  const unstoredTargets = targets.filter((target) => !isStored(target));
  // A response in flight can predate the change, and store the post after this event.
  const pendingReads = waitForPendingReads(cacheClient);

  try {
    await synchronizePosts(cacheClient, targets.filter(isStored));
    await pendingReads;
    await synchronizePosts(cacheClient, unstoredTargets.filter(isStored));
  } catch (error) {
    ignoreRequestError(error);
    invalidateKeys(cacheClient, CACHE_KEYS.postChanges, ...targets.map(getDetailKey));
  }
}

async function synchronizeAllPosts({ client: cacheClient, signal }) {
  const startedAt = Date.now();
  const records = Object.values(getPostRecords(cacheClient));
  const isSynchronized = await synchronizePosts(cacheClient, records, { signal });
  if (isSynchronized) {
    getPostStore(cacheClient).setState({ synchronizedAt: startedAt });
  }
  return null;
}

/** Synchronizes every stored post on mount, on reconnecting and on returning to the foreground. */
export function usePostSynchronization(options) {
  useQuery({
    queryKey: CACHE_KEYS.postChanges,
    queryFn: synchronizeAllPosts,
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}
