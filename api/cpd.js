import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCpdSelection } from '../store/cpdSelection';
import { resolveRange } from '../utils/cpd';
import { invalidateKeys, TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { createListOptions, findListItem, useCompleteList, usePaginatedList } from './cache/lists';
import { apiClient } from './http/client';
import { ignoreNotFound } from './http/RequestError';
import { useResolvedRows, withPostStorage } from './posts/postLists';
import { getPostKey } from './posts/postRecords';
import { storeTitles } from './posts/postStore';

// With the first page's 20, the second page completes the 200 rows that are saved for offline use.
const LATER_PAGE_SIZE = 180;
// Equals the server's RENDER_TIMEOUT_MS.
const EXPORT_TIMEOUT_MS = 60_000;

/** The key holds `selection` and not its dates, so that a rolling period's key is constant. */
function createLogOptions(selection) {
  const queryKey = [...CACHE_KEYS.cpdRecords, selection];

  async function fetchPage({ client: cacheClient, pageParam: cursor, signal }) {
    const range = resolveRange(selection);
    const params = { ...range, ...(cursor && { cursor, pageSize: LATER_PAGE_SIZE }) };
    const page = await apiClient.get('/cpd-records', { params, signal });
    // A previous selection's list is never refetched, so it would keep an erased title.
    cacheClient.removeQueries({
      queryKey: CACHE_KEYS.cpdRecords,
      predicate: (list) => list.getObserversCount() === 0,
    });
    if (!cursor) {
      invalidateKeys(cacheClient, CACHE_KEYS.cpdRecordDeletions);
    }
    return { ...page, range };
  }

  return { ...createListOptions({ queryKey }), queryFn: fetchPage };
}

/** Adds the first page's `totals`, and the `range` that they cover, to usePaginatedList's result. */
export function useCpdLog(options) {
  const selection = useCpdSelection();
  const result = usePaginatedList({ ...createLogOptions(selection), ...options });
  const totals = result.data?.pages[0];
  return { ...result, totals, range: totals?.range ?? resolveRange(selection) };
}

/** Loads and refreshes every page of the log, once any page is cached. */
export function useOfflineCpdLog(options) {
  const cacheClient = useQueryClient();
  const isLogCached = () =>
    cacheClient.getQueriesData({ queryKey: CACHE_KEYS.cpdRecords }).some(([, data]) => data);
  useCompleteList(useCpdLog({ ...options, enabled: isLogCached }));
}

export function useIsCpdRecordDeleted(recordId) {
  const { data } = useQuery({
    queryKey: [...CACHE_KEYS.cpdRecordDeletions, recordId],
    queryFn: async ({ signal }) =>
      (await apiClient.get(`/cpd-records/${recordId}`, { signal }).catch(ignoreNotFound)) === null,
    ...TRANSIENT_OPTIONS,
  });
  return data;
}

/** Refetches the log if it has a title from `postId`, which the server can have erased. */
export function refreshCopiedTitles(cacheClient, postId) {
  const isCopy = ({ targetId, isTitleCopied }) => isTitleCopied && targetId === postId;
  if (findListItem(cacheClient, CACHE_KEYS.cpdRecords, isCopy)) {
    invalidateKeys(cacheClient, CACHE_KEYS.cpdRecords);
  }
}

function storeSuggestions(cacheClient, { page, read }) {
  const titledTargets = page.items.map(({ targetType, targetId, title }) => ({
    targetType,
    targetId,
    title,
  }));
  storeTitles(cacheClient, titledTargets, read);
  return {
    items: page.items.map((item) => ({ ...item, title: undefined, postKey: getPostKey(item) })),
  };
}

function resolveSuggestion(suggestion, title) {
  return title && { ...suggestion, title };
}

export function useCpdSuggestions() {
  const options = createListOptions({
    queryKey: CACHE_KEYS.cpdSuggestions,
    path: '/cpd-records/suggestions',
  });
  const result = usePaginatedList(withPostStorage(options, storeSuggestions));
  return { ...result, items: useResolvedRows(result.items, 'title', resolveSuggestion) };
}

/** True once the server confirms that the user asked or replied in the thread of the target. */
export function useHasParticipated({ targetType, targetId }) {
  const { data } = useQuery({
    queryKey: [...CACHE_KEYS.cpdEvidence, targetId],
    queryFn: ({ signal }) =>
      apiClient.get(`/cpd-records/evidence/${targetType}/${targetId}`, { signal }),
    enabled: Boolean(targetId) && targetType !== 'hub',
    ...TRANSIENT_OPTIONS,
  });
  return data?.evidence.length > 0;
}

// With responseType arraybuffer, axios does not parse the JSON body of an error.
function parseBinaryResponse(data, headers) {
  const bytes = new Uint8Array(data);
  const isJson = headers['content-type']?.includes('json');
  return isJson ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

/** Resolves to the bytes of the PDF. */
export function fetchCpdExport(range) {
  return apiClient.get('/cpd-records/export', {
    params: range,
    timeout: EXPORT_TIMEOUT_MS,
    responseType: 'arraybuffer',
    transformResponse: parseBinaryResponse,
  });
}
