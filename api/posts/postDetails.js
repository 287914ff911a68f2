import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { POST_TYPES } from '../../constants/postTypes';
import { TRANSIENT_OPTIONS } from '../cache/cacheClient';
import { getDetailKey } from '../cache/keys';
import { apiClient } from '../http/client';
import { ignoreNotFound } from '../http/RequestError';
import { getPostKey, hasFullText } from './postRecords';
import { startRead, storePosts, usePostStore } from './postStore';

/** Returns the post with its full text, null if it is unavailable, or undefined. Sends no request. */
export function useStoredPost(target) {
  return usePostStore(({ records }) => {
    const record = records[getPostKey(target)];
    return record?.post && !hasFullText(record) ? undefined : record?.post;
  });
}

/** Refreshes a query, an entry or a hub item. `data` is the result of useStoredPost. */
export function usePostDetail(target) {
  async function refreshPost({ client: cacheClient, signal }) {
    const read = startRead(cacheClient);
    const path = `/${POST_TYPES[target.targetType].resourcePath}/${target.targetId}`;
    const post = await apiClient.get(path, { signal }).catch(ignoreNotFound);
    storePosts(cacheClient, [{ ...target, target: post }], read);
    return null;
  }

  const result = useQuery({
    queryKey: getDetailKey(target),
    queryFn: refreshPost,
    ...TRANSIENT_OPTIONS,
  });
  const post = useStoredPost(target);
  const checkedAt = usePostStore(({ records, synchronizedAt }) =>
    Math.max(records[getPostKey(target)]?.readAt ?? 0, synchronizedAt),
  );

  // A list row can restore an erased entry without its full text.
  const { isSuccess, refetch } = result;
  const isTextMissing = isSuccess && post === undefined;
  useEffect(() => {
    if (isTextMissing) {
      refetch({ cancelRefetch: false });
    }
  }, [isTextMissing, refetch]);

  return { ...result, data: post, dataUpdatedAt: post === undefined ? 0 : checkedAt };
}
