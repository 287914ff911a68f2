import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { getSharedRevision, NO_REVISION } from './postRecords';
import { getPostRecords, getPostStore, usePostStore } from './postStore';

/** Cached `data` has `pages`, is one page, or is not a list. */
export function listPages(data) {
  return data?.pages ?? (data?.items ? [data] : []);
}

/** True when `data` holds replies or excerpts of a post that has since changed or been erased. */
export function isListOutdated(cacheClient, data) {
  const records = getPostRecords(cacheClient);
  return listPages(data).some(({ revisions = {} }) =>
    Object.entries(revisions).some(([postKey, pageRevision]) => {
      const revision = getSharedRevision(records, postKey);
      return revision === NO_REVISION ? pageRevision !== NO_REVISION : revision > pageRevision;
    }),
  );
}

export function useIsListOutdated(data) {
  const cacheClient = useQueryClient();
  return usePostStore(() => isListOutdated(cacheClient, data));
}

function refreshOutdatedList(cacheClient, list, hasFetchFailed = false) {
  // A fetch in flight is checked when it settles.
  if (list.state.fetchStatus !== 'idle' || !isListOutdated(cacheClient, list.state.data)) {
    return;
  }
  if (!list.isActive()) {
    cacheClient.getQueryCache().remove(list);
  } else if (hasFetchFailed) {
    list.setState({ data: undefined, dataUpdatedAt: 0 });
  } else {
    cacheClient.refetchQueries({ queryKey: list.queryKey, exact: true });
  }
}

/**
 * Refetches each outdated list that is in use. Drops the others, and those whose refetch fails.
 * Returns a function that stops it.
 */
export function watchOutdatedLists(cacheClient) {
  const cache = cacheClient.getQueryCache();

  function refreshLists() {
    cache.getAll().forEach((list) => refreshOutdatedList(cacheClient, list));
  }

  refreshLists();
  const unsubscribeFromPosts = getPostStore(cacheClient).subscribe(refreshLists);
  const unsubscribeFromCache = cache.subscribe(({ type, query: list, action }) => {
    if (type === 'updated') {
      notifyManager.schedule(() =>
        refreshOutdatedList(cacheClient, list, action?.type === 'error'),
      );
    }
  });

  return () => {
    unsubscribeFromPosts();
    unsubscribeFromCache();
  };
}
