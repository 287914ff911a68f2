import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useSessionStore } from '../../store/sessionStore';
import { CACHE_KEYS, hasKeyPrefix } from './keys';

const STORAGE_KEY = 'conferwell.cache';
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
// Android writes a value over about 2 MB, but cannot read it back.
const MAX_CACHE_BYTES = 1_800_000;
const MAX_BOOKMARK_LIST_BYTES = 1_200_000;
const MAX_LIST_PAGE_COUNT = 10;

function isUnexpired(record) {
  return Date.now() - record.state.dataUpdatedAt < MAX_AGE_MS;
}

function countBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function limitPages(record, pageCount) {
  const { pages, pageParams } = record.state.data ?? {};
  if (!pages) {
    return record;
  }
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...record, state: { ...record.state, data } };
}

/** Returns a list with the leading pages that fit in `maxBytes`. */
function limitListBytes(record, maxBytes) {
  let byteCount = countBytes(limitPages(record, 0));
  const firstExcessIndex = record.state.data.pages.findIndex((page) => {
    byteCount += countBytes(page);
    return byteCount > maxBytes;
  });
  return firstExcessIndex === -1 ? record : limitPages(record, firstExcessIndex);
}

/** Returns the bookmarks and the replies to bookmarked queries, then the rest, newest first. */
function prioritizeRecords(records) {
  const bookmarkLists = records.filter(({ queryKey }) =>
    hasKeyPrefix(queryKey, CACHE_KEYS.bookmarks),
  );
  const bookmarkedIds = new Set(
    bookmarkLists
      .flatMap(({ state }) => state.data.pages)
      .flatMap(({ items }) => items.map(({ targetId }) => targetId)),
  );
  const bookmarkedReplies = records.filter(
    ({ queryKey }) => hasKeyPrefix(queryKey, CACHE_KEYS.replies) && bookmarkedIds.has(queryKey[1]),
  );
  const bookmarkRecords = new Set([...bookmarkLists, ...bookmarkedReplies]);

  const otherRecords = records
    .filter((record) => !bookmarkRecords.has(record))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((record) => limitPages(record, MAX_LIST_PAGE_COUNT));
  return [
    ...bookmarkLists.map((record) => limitListBytes(record, MAX_BOOKMARK_LIST_BYTES)),
    ...bookmarkedReplies,
    ...otherRecords,
  ];
}

function replaceRecords(persistedClient, records) {
  return { ...persistedClient, clientState: { mutations: [], queries: records } };
}

// A failed refetch is not saved, so that the next launch starts from the data alone.
function clearFailure(record) {
  const state = { ...record.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...record, state };
}

function serializeCache(persistedClient) {
  const records = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const record of prioritizeRecords(persistedClient.clientState.queries)) {
    const byteCount = countBytes(record);
    if (byteCount <= remainingBytes) {
      records.push(clearFailure(record));
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify(replaceRecords(persistedClient, records));
}

function deserializeCache(json) {
  const persistedClient = JSON.parse(json);
  return replaceRecords(persistedClient, persistedClient.clientState.queries.filter(isUnexpired));
}

// Saves are throttled, so one can run after the member has signed out and the cache was erased.
function createMemberStorage(memberId) {
  async function setItem(key, value) {
    const { user } = useSessionStore.getState();
    if (user?.id === memberId && user.status === 'verified') {
      await AsyncStorage.setItem(key, value);
    }
  }

  return { getItem: AsyncStorage.getItem, setItem, removeItem: AsyncStorage.removeItem };
}

export function createPersistOptions(memberId, { cacheSaveThrottleMs }) {
  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      throttleTime: cacheSaveThrottleMs,
      storage: createMemberStorage(memberId),
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    // A cache that another account saved is discarded instead of restored.
    buster: memberId,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops data whose refetch failed, which would empty the cache while offline.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
}

export function erasePersistedCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
