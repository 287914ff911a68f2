import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { DURATIONS } from '../../constants/durations';
import { createCacheClient, TRANSIENT_OPTIONS } from '../cache/cacheClient';
import { CACHE_KEYS } from '../cache/keys';
import { LIMITS } from '../generated/constraints';
import {
  storeBookmarkPage,
  storeNotificationPage,
  storePostPage,
  storeThreadPage,
} from '../posts/postPages';
import {
  erasePost,
  getPost,
  getPostRecords,
  getPostStore,
  startRead,
  storePost,
} from '../posts/postStore';
import { restoreCache, saveCache, saveCacheChanges } from './savedCache';

const DAY_MS = 24 * 60 * 60_000;
const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_TOTAL_BYTES = 6_000_000;
const MEMBER_ID = 'member-id';
const BOOKMARKS_KEY = [...CACHE_KEYS.bookmarks, 'query'];
// 100 KB in UTF-8.
const LONG_TEXT = 'µ'.repeat(50_000);

let cacheClient;

function listIndexes(length) {
  return Array.from({ length }, (_, index) => index);
}

function getQuery(client, targetId) {
  return getPost(client, { targetType: 'query', targetId });
}

/** Caches a list with one of `items` on each page. */
function cacheList(queryKey, items, storePage, pageOptions) {
  const read = startRead(cacheClient);
  const pages = items.map((item) =>
    storePage(cacheClient, { ...pageOptions, read, page: { items: [item] } }),
  );
  cacheClient.setQueryData(queryKey, { pages, pageParams: listIndexes(pages.length) });
}

function cacheBookmarks(queries) {
  const bookmarks = queries.map((target) => ({ targetType: 'query', targetId: target.id, target }));
  cacheList(BOOKMARKS_KEY, bookmarks, storeBookmarkPage);
}

function cacheThread(queryId, body) {
  cacheList([...CACHE_KEYS.replies, queryId], [{ body }], storeThreadPage, { queryId });
}

/** Exceeds the limit of every section. The posts with id 19 are the newest. */
function overfillCache() {
  for (const id of listIndexes(20)) {
    jest.advanceTimersByTime(1);
    storePost(cacheClient, 'query', { id, body: LONG_TEXT });
    storePost(cacheClient, 'databank', { id, adviceBody: LONG_TEXT });
    storePost(cacheClient, 'hub', { id, summary: LONG_TEXT });
    cacheThread(id, LONG_TEXT.repeat(2));
  }
}

async function createRestoredClient(memberId = MEMBER_ID) {
  const restoredClient = createCacheClient(DURATIONS);
  await restoreCache(restoredClient, memberId);
  return restoredClient;
}

async function saveAndRestoreCache() {
  await saveCache(cacheClient, MEMBER_ID);
  return createRestoredClient();
}

async function readSavedValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await AsyncStorage.clear();
  cacheClient = createCacheClient(DURATIONS);
});

describe('a full cache', () => {
  test('it stays within the limits of AsyncStorage on Android', async () => {
    overfillCache();

    await saveCache(cacheClient, MEMBER_ID);

    const values = await readSavedValues();
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(
      ANDROID_MAX_VALUE_BYTES,
    );
    expect(Buffer.byteLength(values.join(''))).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
  });

  test('it drops the posts that were read first', async () => {
    overfillCache();

    const restoredClient = await saveAndRestoreCache();

    expect(getQuery(restoredClient, 19)).toBeDefined();
    expect(getQuery(restoredClient, 0)).toBeUndefined();
  });

  test('it keeps an older bookmarked query and its replies', async () => {
    cacheBookmarks([{ id: 'bookmarked', body: LONG_TEXT }]);
    cacheThread('bookmarked', LONG_TEXT.repeat(2));
    overfillCache();

    const restoredClient = await saveAndRestoreCache();

    expect(getQuery(restoredClient, 'bookmarked')).toBeDefined();
    expect(restoredClient.getQueryData([...CACHE_KEYS.replies, 'bookmarked'])).toBeDefined();
  });

  test('it keeps only the bookmark pages whose posts fit', async () => {
    cacheBookmarks(listIndexes(15).map((id) => ({ id, body: LONG_TEXT })));

    const restoredClient = await saveAndRestoreCache();

    expect(restoredClient.getQueryData(BOOKMARKS_KEY).pages).toHaveLength(11);
  });
});

test('200 entries with the longest texts and their keywords are all saved', async () => {
  for (const id of listIndexes(200)) {
    storePost(cacheClient, 'databank', {
      id,
      queryBody: 'x'.repeat(LIMITS.QueryBody.maxLength),
      adviceBody: 'x'.repeat(LIMITS.ReplyBody.maxLength),
      keywords: Array(500).fill('keyword'),
    });
  }

  const restoredClient = await saveAndRestoreCache();

  expect(Object.keys(getPostRecords(restoredClient))).toHaveLength(200);
});

test('a list keeps its first 10 pages', async () => {
  const queries = listIndexes(11).map((id) => ({ id, body: 'Text' }));
  cacheList(CACHE_KEYS.queryLists, queries, storePostPage, { targetType: 'query' });

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(CACHE_KEYS.queryLists).pages).toHaveLength(10);
});

test('a post in a list and in the bookmarks is saved once', async () => {
  const query = { id: 'query-id', body: 'Unique body' };
  cacheList(CACHE_KEYS.queryLists, [query], storePostPage, { targetType: 'query' });
  cacheBookmarks([query]);

  await saveCache(cacheClient, MEMBER_ID);

  expect((await readSavedValues()).join('').match(/Unique body/g)).toHaveLength(1);
});

test.each([
  [
    'has a higher revision',
    () => storePost(cacheClient, 'query', { id: 'query-id', body: 'Text', revision: 2 }),
  ],
  ['is erased', () => erasePost(cacheClient, { targetType: 'query', targetId: 'query-id' })],
])('replies are not saved once their query %s', async (_description, changeQuery) => {
  storePost(cacheClient, 'query', { id: 'query-id', body: 'Text', revision: 1 });
  cacheThread('query-id', 'Outdated reply');
  changeQuery();

  await saveCache(cacheClient, MEMBER_ID);

  expect((await readSavedValues()).join('')).not.toContain('Outdated reply');
});

test('a post expires 30 days after it was read', async () => {
  storePost(cacheClient, 'query', { id: 'query-id', body: 'Text' });
  jest.advanceTimersByTime(30 * DAY_MS);

  expect(getQuery(await saveAndRestoreCache(), 'query-id')).toBeUndefined();
});

test('a synchronization renews the expiry of an unchanged post', async () => {
  storePost(cacheClient, 'query', { id: 'query-id', body: 'Text' });
  jest.advanceTimersByTime(30 * DAY_MS);
  getPostStore(cacheClient).setState({ synchronizedAt: Date.now() });

  expect(getQuery(await saveAndRestoreCache(), 'query-id')).toBeDefined();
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
  storePost(cacheClient, 'query', { id: 'query-id', body: 'Text' });
  await saveCache(cacheClient, MEMBER_ID);

  expect(getQuery(await createRestoredClient('other-member-id'), 'query-id')).toBeUndefined();
});

test('a pending save is cancelled when saving stops', async () => {
  const stopSaving = saveCacheChanges(cacheClient, { memberId: MEMBER_ID, throttleMs: 1_000 });
  storePost(cacheClient, 'query', { id: 'query-id', body: 'Text' });

  stopSaving();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await readSavedValues()).toEqual([]);
});

describe('a version 1 cache', () => {
  function saveVersion1Cache(responses) {
    const queries = responses.map(({ queryKey, data, ageMs = 0 }) => ({
      queryKey,
      state: { data, dataUpdatedAt: Date.now() - ageMs },
    }));
    return AsyncStorage.setItem(
      'conferwell.cache',
      JSON.stringify({ buster: MEMBER_ID, clientState: { queries } }),
    );
  }

  const LIST_RESPONSE = {
    queryKey: ['queryLists', {}],
    data: { pages: [{ items: [{ id: 'query-id', body: '5 mg/kg' }] }], pageParams: [null] },
  };

  test("it is replaced by sections that hold each post's newest copy", async () => {
    await saveVersion1Cache([
      LIST_RESPONSE,
      {
        queryKey: ['queryDetails', 'query-id'],
        data: { id: 'query-id', body: '50 mg/kg' },
        ageMs: 1,
      },
    ]);

    await createRestoredClient();

    expect((await readSavedValues()).join('')).not.toContain('50 mg/kg');
    expect(getQuery(await createRestoredClient(), 'query-id').body).toBe('5 mg/kg');
  });

  test('its HTML responses are dropped, and the rest is kept', async () => {
    await saveVersion1Cache([
      LIST_RESPONSE,
      { queryKey: ['categories'], data: '<html>' },
      { queryKey: ['hubDetails', 'hub-id'], data: '<html>' },
      { queryKey: ['notifications'], data: { pages: ['<html>'], pageParams: [null] } },
    ]);

    const restoredClient = await createRestoredClient();

    expect(restoredClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
      LIST_RESPONSE.queryKey,
    ]);
  });
});

test('the subject.title of a notification without a target is not saved', async () => {
  const notification = { target: null, subject: { title: 'Mrs Hargreaves on warfarin' } };
  cacheList(CACHE_KEYS.notifications, [notification], storeNotificationPage);

  const restoredClient = await saveAndRestoreCache();

  expect(restoredClient.getQueryData(CACHE_KEYS.notifications).pages[0].items).toEqual([
    { target: null, subject: { title: null } },
  ]);
});

test('moving to the background saves a change without waiting for throttleMs', async () => {
  const stopSaving = saveCacheChanges(cacheClient, { memberId: MEMBER_ID, throttleMs: DAY_MS });
  storePost(cacheClient, 'query', { id: 1, body: '5 mg/kg' });

  focusManager.setFocused(false);

  stopSaving();
  expect(getQuery(await createRestoredClient(), 1).body).toBe('5 mg/kg');
});
