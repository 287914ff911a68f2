import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getIsOnline } from '../../store/connectivityStore';
import { apiClient } from '../http/client';

/** Returns the TanStack options for a list that the server pages by cursor. */
export function createListOptions({ queryKey, path, params }) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      apiClient.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function getItemKey(item) {
  return item.id ?? item.targetId;
}

/** Returns the items of every page of a list's cached `data`, which can be undefined. */
export function listItems(data) {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

// A row whose sort position changes between two page loads is in both pages.
function flattenPages(data) {
  return [...new Map(listItems(data).map((item) => [getItemKey(item), item])).values()];
}

export function limitPages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** Changes cached data, and keeps the time and the outcome of its last fetch. */
export function updateCachedData(cacheClient, cacheKey, updateData) {
  for (const record of cacheClient.getQueryCache().findAll({ queryKey: cacheKey })) {
    const { data, dataUpdatedAt, status, error } = record.state;
    if (data) {
      cacheClient.setQueryData(record.queryKey, updateData, { updatedAt: dataUpdatedAt });
      record.setState({ status, error });
    }
  }
}

export function updateListPages(cacheClient, cacheKey, getChanges) {
  updateCachedData(cacheClient, cacheKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, ...getChanges(page) })),
  }));
}

export function updateListItems(cacheClient, cacheKey, isMatch, changes) {
  updateListPages(cacheClient, cacheKey, ({ items }) => ({
    items: items.map((item) => (isMatch(item) ? { ...item, ...changes } : item)),
  }));
}

export function removeListItems(cacheClient, cacheKey, isMatch) {
  updateListPages(cacheClient, cacheKey, ({ items }) => ({
    items: items.filter((item) => !isMatch(item)),
  }));
}

/** Returns `{ item, updatedAt }` from the most recently fetched list that has a match. */
export function findListItem(cacheClient, cacheKey, isMatch) {
  return cacheClient
    .getQueryCache()
    .findAll({ queryKey: cacheKey })
    .filter(({ state }) => state.data)
    .map(({ state }) => ({
      item: flattenPages(state.data).find(isMatch),
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .find(({ item }) => item);
}

/** Adds `items`, which is undefined until a page has loaded, and `reloadList` to TanStack's result. */
export function usePaginatedList(options) {
  const cacheClient = useQueryClient();
  const result = useInfiniteQuery(options);
  const items = useMemo(() => result.data && flattenPages(result.data), [result.data]);

  // A refetch requests each loaded page in sequence, so a pull to refresh keeps only the first.
  function reloadList() {
    if (getIsOnline()) {
      updateCachedData(cacheClient, options.queryKey, (data) => limitPages(data, 1));
    }
    return result.refetch();
  }

  return { ...result, items, reloadList };
}

/** While `isDue`, fetches the next page of `result` whenever it is idle and has no error. */
export function useNextPageFetch(result, isDue) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = result;
  const shouldFetch = isDue && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetch, data, fetchNextPage]);
}

/** Loads every page of a usePaginatedList `result`, and returns its `items`. */
export function useCompleteList(result) {
  useNextPageFetch(result, true);
  return result.items;
}
