import { CACHE_KEYS, hasKeyPrefix } from '../cache/keys';
import { limitPages } from '../cache/lists';
import { isListOutdated, listPages } from '../posts/outdatedLists';
import { getPostKey, hasFullText } from '../posts/postRecords';
import { getPostRecords } from '../posts/postStore';

/** Android cannot read an AsyncStorage value over about 2 MB, and stores 6 MB in all. */
export const POST_SECTIONS = {
  query: { targetType: 'query', maxBytes: 1_200_000 },
  databank: { targetType: 'databank', maxBytes: 1_400_000 },
  databankOverflow: { targetType: 'databank', maxBytes: 1_400_000 },
  hub: { targetType: 'hub', maxBytes: 400_000 },
};
const MAX_LIST_SECTION_BYTES = 1_000_000;
const MAX_PAGE_COUNT = 10;
const MAX_ROW_COUNT = 200;

// Cached values are immutable, so each is measured once.
const byteCountByValue = new WeakMap();

function countBytes(value) {
  if (!byteCountByValue.has(value)) {
    byteCountByValue.set(value, new TextEncoder().encode(JSON.stringify(value)).length);
  }
  return byteCountByValue.get(value);
}

function countListBytes({ data, ...list }) {
  return (data.pages ?? [data]).reduce((sum, page) => sum + countBytes(page), countBytes(list));
}

function selectWithinBytes(values, maxBytes, countValueBytes) {
  const selectedValues = [];
  let remainingBytes = maxBytes;
  for (const value of values) {
    const byteCount = countValueBytes(value);
    if (byteCount <= remainingBytes) {
      selectedValues.push(value);
      remainingBytes -= byteCount;
    }
  }
  return selectedValues;
}

function listPagePostKeys({ items, revisions = {} }) {
  return [...items.map(({ postKey }) => postKey).filter(Boolean), ...Object.keys(revisions)];
}

function listPostKeys({ state }) {
  return listPages(state.data).flatMap(listPagePostKeys);
}

function isBookmarkList({ queryKey }) {
  return hasKeyPrefix(queryKey, CACHE_KEYS.bookmarks);
}

/** Returns the bookmarks, the lists in use, the bookmarked threads, then the rest, newest first. */
function prioritizeLists(cacheClient) {
  const lists = cacheClient
    .getQueryCache()
    .getAll()
    .filter(
      ({ state, meta }) =>
        state.data && !meta?.isTransient && !isListOutdated(cacheClient, state.data),
    )
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const bookmarkLists = lists.filter(isBookmarkList);
  const bookmarkedKeys = new Set(bookmarkLists.flatMap(listPostKeys));
  const bookmarkedThreads = lists.filter(
    (list) =>
      hasKeyPrefix(list.queryKey, CACHE_KEYS.replies) && bookmarkedKeys.has(listPostKeys(list)[0]),
  );
  const activeLists = lists.filter((list) => list.isActive());
  return [...new Set([...bookmarkLists, ...activeLists, ...bookmarkedThreads, ...lists])];
}

// No PostRecord holds the subject.title of a notification without a target, so no erasure reaches it.
function omitSubjectTitles({ pages, pageParams }) {
  const omitTitle = (notification) => ({
    ...notification,
    subject: notification.subject && { ...notification.subject, title: null },
  });
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, items: page.items.map(omitTitle) })),
  };
}

// Later pages of the CPD log have more than 20 rows, so MAX_PAGE_COUNT does not limit its size.
function countSavedPages({ pages }) {
  let rowCount = 0;
  const lastIndex = pages.slice(0, MAX_PAGE_COUNT).findIndex(({ items }) => {
    rowCount += items.length;
    return rowCount >= MAX_ROW_COUNT;
  });
  return lastIndex === -1 ? MAX_PAGE_COUNT : lastIndex + 1;
}

function buildSavedList(list) {
  const isNotificationList = hasKeyPrefix(list.queryKey, CACHE_KEYS.notifications);
  const data = isNotificationList ? omitSubjectTitles(list.state.data) : list.state.data;
  const isLimited =
    data.pages && !isBookmarkList(list) && !hasKeyPrefix(list.queryKey, CACHE_KEYS.replies);
  return {
    queryKey: list.queryKey,
    updatedAt: list.state.dataUpdatedAt,
    data: isLimited ? limitPages(data, countSavedPages(data)) : data,
  };
}

/** Returns the records that `lists` refer to, in that order, then the rest, last read first. */
function prioritizeRecords(records, lists) {
  const listedRecords = lists
    .flatMap(({ data }) => listPages(data).flatMap(listPagePostKeys))
    .map((postKey) => records[postKey])
    .filter(Boolean);
  const otherRecords = Object.values(records)
    .filter(hasFullText)
    .sort((first, second) => second.readAt - first.readAt);
  return [...new Set([...listedRecords, ...otherRecords])];
}

/** Returns `list` up to its first page that refers to an unsaved post, or nothing. */
function limitToSavedPosts(list, savedKeys) {
  const pageIndex = listPages(list.data).findIndex((page) =>
    listPagePostKeys(page).some((postKey) => !savedKeys.has(postKey)),
  );
  if (pageIndex === -1) {
    return [list];
  }
  return pageIndex === 0 ? [] : [{ ...list, data: limitPages(list.data, pageIndex) }];
}

/** Returns the PostRecords to save for each key of POST_SECTIONS, and the `lists` to save. */
export function selectSections(cacheClient) {
  const lists = prioritizeLists(cacheClient).map(buildSavedList);
  const records = prioritizeRecords(getPostRecords(cacheClient), lists);

  const sections = {};
  const savedKeys = new Set();
  for (const [sectionName, { targetType, maxBytes }] of Object.entries(POST_SECTIONS)) {
    const unsavedRecords = records.filter(
      (record) => record.targetType === targetType && !savedKeys.has(getPostKey(record)),
    );
    sections[sectionName] = selectWithinBytes(unsavedRecords, maxBytes, countBytes);
    sections[sectionName].forEach((record) => savedKeys.add(getPostKey(record)));
  }

  const completeLists = lists.flatMap((list) => limitToSavedPosts(list, savedKeys));
  return {
    ...sections,
    lists: selectWithinBytes(completeLists, MAX_LIST_SECTION_BYTES, countListBytes),
  };
}
