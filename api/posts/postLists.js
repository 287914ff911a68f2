import { useMemo } from 'react';
import { useIsOnline } from '../../store/connectivityStore';
import { TRANSIENT_OPTIONS } from '../cache/cacheClient';
import { createListOptions, usePaginatedList } from '../cache/lists';
import { storePostPage } from './postPages';
import { startRead, usePostStore, useStoredPosts } from './postStore';

/** Extends TanStack `options`, so that `storePage` from postPages.js handles each response. */
export function withPostStorage(options, storePage, pageOptions) {
  async function fetchPage(context) {
    const read = startRead(context.client);
    const page = await options.queryFn(context);
    return storePage(context.client, { ...pageOptions, page, read });
  }

  return { ...options, queryFn: fetchPage };
}

/**
 * Returns `resolveRow(row, value)` for each of `rows`, and omits the falsy results.
 *
 * @param {'post' | 'title'} fieldName The field of the row's PostRecord to pass as `value`.
 */
export function useResolvedRows(rows, fieldName, resolveRow) {
  const values = usePostStore(({ records }) =>
    rows?.map(({ postKey }) => records[postKey]?.[fieldName]),
  );
  return useMemo(
    () => rows?.map((row, index) => resolveRow(row, values[index])).filter(Boolean),
    [rows, values, resolveRow],
  );
}

function resolvePostRow({ match }, post) {
  return post && match ? { ...post, ...match } : post;
}

/** Returns the available posts that the `rows` of storePostPage refer to. */
export function usePostRows(rows) {
  return useResolvedRows(rows, 'post', resolvePostRow);
}

/** True when the list's `result` has no data, and the server cannot supply it. */
export function useIsListUnavailable(result) {
  const isOnline = useIsOnline();
  return !result.items && (!isOnline || Boolean(result.error?.isRetryable));
}

/** Returns `result` with `savedItems`, which the last synchronization checked, if there are any. */
export function useSavedSubset(result, savedItems) {
  const dataUpdatedAt = usePostStore(({ synchronizedAt }) => savedItems && synchronizedAt);
  return savedItems ? { ...result, items: savedItems, dataUpdatedAt, isSavedSubset: true } : result;
}

/**
 * A usePaginatedList whose `items` are posts. Other fields of `list` override TanStack's options.
 *
 * @param {object} list
 * @param {(posts: object[]) => object[] | undefined} [list.selectSavedPosts] Chooses `items` from the
 *   stored posts while the list is unavailable. `isSavedSubset` is then true.
 */
export function usePostList({ targetType, path, params, selectSavedPosts, ...options }) {
  const listOptions = {
    ...createListOptions({ path, params }),
    ...(params?.q && TRANSIENT_OPTIONS),
    ...options,
  };
  const result = usePaginatedList(withPostStorage(listOptions, storePostPage, { targetType }));
  const items = usePostRows(result.items);

  const isUnavailable = useIsListUnavailable(result);
  const storedPosts = useStoredPosts(targetType, isUnavailable);
  const savedItems = isUnavailable ? selectSavedPosts?.(storedPosts) : undefined;
  return useSavedSubset({ ...result, items }, storedPosts.length > 0 ? savedItems : undefined);
}
