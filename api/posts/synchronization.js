import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { POST_TYPES } from '../../constants/postTypes';
import { invalidateKeys, TRANSIENT_OPTIONS } from '../cache/cacheClient';
import { CACHE_KEYS, getDetailKey, hasKeyPrefix } from '../cache/keys';
import { apiClient } from '../http/client';
import { ignoreNotFound, ignoreRequestError } from '../http/RequestError';
import { getCompleteRevision, getPostKey, listSupersededRecords } from './postRecords';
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

/** Synchronizes the records that match, and then those that the reads in flight have added. */
async function synchronizeRecords(cacheClient, isMatch, options) {
  const listRecords = () => Object.values(getPostRecords(cacheClient)).filter(isMatch);
  const initialRecords = getPostRecords(cacheClient);
  // Their responses can predate the change that this synchronization follows.
  const pendingReads = cacheClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching' })
    .filter(({ queryKey }) => !hasKeyPrefix(queryKey, CACHE_KEYS.postChanges))
    .map(({ promise }) => promise);

  if (!(await synchronizePosts(cacheClient, listRecords(), options))) {
    return false;
  }
  await Promise.allSettled(pendingReads);
  const addedRecords = listRecords().filter((record) => !(getPostKey(record) in initialRecords));
  return synchronizePosts(cacheClient, addedRecords, options);
}

/** Synchronizes the stored posts with `postId`. A query and its entry share an id. */
export async function synchronizeChangedPost(cacheClient, postId) {
  try {
    await synchronizeRecords(cacheClient, ({ targetId }) => targetId === postId);
  } catch (error) {
    ignoreRequestError(error);
    // An active detail then refetches, and reports a failure through useReadStatus.
    const detailKeys = Object.keys(POST_TYPES).map((targetType) =>
      getDetailKey({ targetType, targetId: postId }),
    );
    invalidateKeys(cacheClient, CACHE_KEYS.postChanges, ...detailKeys);
  }
}

async function synchronizeAllPosts({ client: cacheClient, signal }) {
  const startedAt = Date.now();
  if (await synchronizeRecords(cacheClient, () => true, { signal })) {
    getPostStore(cacheClient).setState({ synchronizedAt: startedAt });
  }
  return null;
}

function watchSupersededRecords(cacheClient) {
  return getPostStore(cacheClient).subscribe(({ records }, previousState) => {
    const supersededRecords = listSupersededRecords(records, previousState.records);
    synchronizePosts(cacheClient, supersededRecords).catch((error) => {
      ignoreRequestError(error);
      invalidateKeys(cacheClient, CACHE_KEYS.postChanges);
    });
  });
}

/** Synchronizes every stored post on mount, on reconnecting and on returning to the foreground. */
export function usePostSynchronization(options) {
  const cacheClient = useQueryClient();
  useEffect(() => watchSupersededRecords(cacheClient), [cacheClient]);

  useQuery({
    queryKey: CACHE_KEYS.postChanges,
    queryFn: synchronizeAllPosts,
    // With data, an invalidation restarts the run in flight instead of waiting for it.
    initialData: null,
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}
