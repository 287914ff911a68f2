import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DURATIONS } from '../../constants/durations';
import { clearSession, setSession } from '../../store/sessionStore';
import { createCacheClient, TRANSIENT_OPTIONS } from './cacheClient';
import { CACHE_KEYS } from './keys';
import { createPersistOptions } from './persistence';

const DAY_MS = 24 * 60 * 60_000;
const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const MEMBER = { id: 'member-id', status: 'verified' };
const BOOKMARKS_KEY = [...CACHE_KEYS.bookmarks, 'query'];

let cacheClient;

function getDetailKey(queryId) {
  return [...CACHE_KEYS.queryDetails, queryId];
}

function buildList(pageCount, item) {
  const pageParams = Array.from({ length: pageCount }, (_, index) => index);
  return { pageParams, pages: pageParams.map(() => ({ items: [item] })) };
}

async function saveCache() {
  const saving = persistQueryClientSave({
    queryClient: cacheClient,
    ...createPersistOptions(MEMBER.id, DURATIONS),
  });
  await jest.advanceTimersByTimeAsync(1_000);
  await saving;
}

async function restoreCache(userId = MEMBER.id) {
  const queryClient = createCacheClient(DURATIONS);
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(userId, DURATIONS) });
  return queryClient;
}

async function saveAndRestoreCache() {
  await saveCache();
  return restoreCache();
}

/** Caches 3 MB of details in two-byte characters. The detail with index 0 is the newest. */
function overfillCache() {
  for (let index = 0; index < 30; index += 1) {
    const detail = { body: 'µ'.repeat(50_000) };
    cacheClient.setQueryData(getDetailKey(index), detail, { updatedAt: Date.now() - index });
  }
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await AsyncStorage.clear();
  setSession({ token: 'token', user: MEMBER });
  cacheClient = createCacheClient(DURATIONS);
});

test('the saved cache stays within the size that Android can read back', async () => {
  overfillCache();

  await saveCache();

  const savedText = await AsyncStorage.getItem('conferwell.cache');
  expect(Buffer.byteLength(savedText)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('a full cache drops its oldest data', async () => {
  overfillCache();

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(getDetailKey(0))).toBeDefined();
  expect(restoredClient.getQueryData(getDetailKey(29))).toBeUndefined();
});

test('a full cache keeps old bookmarks and their replies before newer data', async () => {
  const repliesKey = [...CACHE_KEYS.replies, 'query-id'];
  const list = buildList(1, { targetId: 'query-id', body: 'x'.repeat(200_000) });
  cacheClient.setQueryData(BOOKMARKS_KEY, list, { updatedAt: Date.now() - DAY_MS });
  cacheClient.setQueryData(repliesKey, list, { updatedAt: Date.now() - DAY_MS });
  overfillCache();

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(BOOKMARKS_KEY)).toBeDefined();
  expect(restoredClient.getQueryData(repliesKey)).toBeDefined();
});

test('bookmarks that alone exceed the limit keep the first pages that fit', async () => {
  cacheClient.setQueryData(BOOKMARKS_KEY, buildList(30, { body: 'x'.repeat(100_000) }));

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(BOOKMARKS_KEY).pages).toHaveLength(11);
});

test('a list keeps its first 10 pages', async () => {
  cacheClient.setQueryData(CACHE_KEYS.queryLists, buildList(11, { id: 'query-id' }));

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(CACHE_KEYS.queryLists)).toEqual(
    buildList(10, { id: 'query-id' }),
  );
});

test('data expires 30 days after it was fetched, however recently it was saved', async () => {
  cacheClient.setQueryData(getDetailKey('newer'), {}, { updatedAt: Date.now() - 29 * DAY_MS });
  cacheClient.setQueryData(getDetailKey('older'), {}, { updatedAt: Date.now() - 30 * DAY_MS });

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueriesData({})).toEqual([[getDetailKey('newer'), {}]]);
});

test('transient data is not saved', async () => {
  await cacheClient.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => [],
    ...TRANSIENT_OPTIONS,
  });

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

test('another account does not restore the cache', async () => {
  cacheClient.setQueryData(getDetailKey('query-id'), {});
  await saveCache();

  const restoredClient = await restoreCache('other-member-id');

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

test.each([
  ['signed out', clearSession],
  [
    'been suspended',
    () => setSession({ token: 'token', user: { ...MEMBER, status: 'suspended' } }),
  ],
])('nothing is saved once the member has %s', async (_description, endAccess) => {
  cacheClient.setQueryData(getDetailKey('query-id'), {});
  endAccess();

  await saveCache();

  expect(await AsyncStorage.getItem('conferwell.cache')).toBeNull();
});
