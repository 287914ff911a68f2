import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { CACHE_KEYS, hasKeyPrefix } from './keys';

const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
// Android writes a value over about 2 MB, but cannot read it back.
export const MAX_CACHE_BYTES = 1_800_000;
const MAX_LIST_PAGE_COUNT = 10;

function isUnexpired(record) {
  return Date.now() - record.state.dataUpdatedAt < MAX_AGE_MS;
}

function countBytes(record) {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

function limitPages(record, pageCount) {
  const { pages, pageParams } = record.state.data ?? {};
  if (!pages) {
    return record;
  }
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...record, state: { ...record.state, data } };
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
  return [...bookmarkRecords, ...otherRecords];
}

function replaceRecords(persistedClient, records) {
  return { ...persistedClient, clientState: { mutations: [], queries: records } };
}

// A failed refetch is not saved, so that the next launch starts from the data alone.
function clearFailure(record) {
  const state = { ...record.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...record, state };
}

export function serializeCache(persistedClient) {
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

export function deserializeCache(json) {
  const persistedClient = JSON.parse(json);
  return replaceRecords(persistedClient, persistedClient.clientState.queries.filter(isUnexpired));
}

const persister = createAsyncStoragePersister({
  key: 'conferwell.cache',
  storage: AsyncStorage,
  serialize: serializeCache,
  deserialize: deserializeCache,
});

export function createPersistOptions(userId) {
  return {
    persister,
    // A cache that another account saved is discarded instead of restored.
    buster: userId,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops data whose refetch failed, which would empty the cache while offline.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
}

export function erasePersistedCache() {
  return persister.removeClient();
}
