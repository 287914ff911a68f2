import { useIsOnline } from '../store/connectivityStore';
import { searchSavedEntries } from '../utils/savedSearch';
import { useEntrySearch } from './databank';
import { isUnsupportedRequest } from './http/unsupportedFields';
import { useHubItemList } from './hub';
import { useIsListUnavailable } from './posts/postLists';
import { usePostStore, useStoredPosts } from './posts/postStore';
import { filterSavedPosts } from './posts/savedFilters';
import { useQueryList } from './queries';
import { useRelatedEntries } from './related';

/** Returns 'loading', 'failed' or 'complete' for TanStack `results` as a whole. */
function getCombinedStatus(results) {
  if (results.some(({ isPending, isError, isFetching }) => isPending || (isError && isFetching))) {
    return 'loading';
  }
  const hasFailed = results.some(({ error }) => error && !isUnsupportedRequest(error));
  return hasFailed ? 'failed' : 'complete';
}

/** Returns undefined while `matchesResult` is available online, and when no entry is stored. */
function useSavedEntrySearch({ searchText, categoryId }, matchesResult, relatedResult) {
  const isOnline = useIsOnline();
  const isUnavailable = useIsListUnavailable(matchesResult);
  const savedEntries = useStoredPosts('databank', !isOnline || isUnavailable);
  const checkedAt = usePostStore(({ synchronizedAt }) => savedEntries.length && synchronizedAt);
  if (savedEntries.length === 0) {
    return undefined;
  }

  const entries = filterSavedPosts(savedEntries, { category: categoryId });
  const serverResultIds = [matchesResult, relatedResult].flatMap(({ items = [] }) =>
    items.map(({ id }) => id),
  );
  return {
    entries: searchText ? searchSavedEntries(entries, searchText, serverResultIds) : entries,
    totalCount: savedEntries.length,
    checkedAt: checkedAt || matchesResult.dataUpdatedAt,
  };
}

/**
 * Sends the four reads of a Data Bank search in parallel. A blank `searchText` sends only the first,
 * which lists the newest entries. `savedSearch`, when defined, replaces all four.
 */
export function useDataBankSearch({ searchText, categoryId }) {
  const options = { enabled: searchText !== '' };
  const matchesResult = useEntrySearch({ searchText, categoryId });
  const relatedResult = useRelatedEntries(
    { searchText, categoryId, excludeKeywordMatches: true },
    options,
  );
  const listOptions = { ...options, selectSavedPosts: undefined };
  const queryParams = { state: 'open', category: categoryId };
  const queriesResult = useQueryList({ ...queryParams, q: searchText }, listOptions);
  const hubItemsResult = useHubItemList({ q: searchText }, listOptions);
  const savedSearch = useSavedEntrySearch({ searchText, categoryId }, matchesResult, relatedResult);
  const otherResults = options.enabled ? [relatedResult, queriesResult, hubItemsResult] : [];

  function refetchOthers(refetchOptions) {
    return otherResults.map((result) => result.refetch(refetchOptions));
  }

  return {
    matchesResult,
    relatedEntries: relatedResult.items,
    otherNames: relatedResult.data?.otherNames ?? [],
    queries: queriesResult.items ?? [],
    queryParams,
    hubItems: hubItemsResult.items ?? [],
    savedSearch,
    relatedStatus: getCombinedStatus([relatedResult]),
    status: getCombinedStatus([matchesResult, ...otherResults]),
    refetchAll: (refetchOptions) =>
      Promise.all([matchesResult.refetch(refetchOptions), ...refetchOthers(refetchOptions)]),
    reloadAll: () => Promise.all([matchesResult.reloadList(), ...refetchOthers()]),
  };
}
