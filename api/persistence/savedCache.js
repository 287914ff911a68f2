import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { getPostStore, storeRecords } from '../posts/postStore';
import { POST_SECTIONS, selectSections } from './selection';
import { restoreVersion1List } from './version1';

const SCHEMA_VERSION = 2;
const VERSION_1_STORAGE_KEY = 'conferwell.cache';
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;

function getStorageKey(sectionName) {
  return `conferwell.cache.${sectionName}`;
}

function isUnexpired(timestamp) {
  return Date.now() - timestamp < MAX_AGE_MS;
}

async function readJson(storageKey) {
  return JSON.parse(await AsyncStorage.getItem(storageKey));
}

/** A section that another account or another schema version saved reads as empty. */
async function readSection(sectionName, memberId) {
  const section = await readJson(getStorageKey(sectionName));
  const isReadable = section?.version === SCHEMA_VERSION && section.memberId === memberId;
  return isReadable ? section : { values: [] };
}

/** Skips each section that is unchanged since `savedSections`, the result of the previous call. */
export async function saveCache(cacheClient, memberId, savedSections = {}) {
  const { synchronizedAt } = getPostStore(cacheClient).getState();
  const sections = selectSections(cacheClient);
  const storageEntries = Object.entries(sections)
    .filter(
      ([sectionName, values]) =>
        sectionName === 'lists' || !shallow(values, savedSections[sectionName]),
    )
    .map(([sectionName, values]) => [
      getStorageKey(sectionName),
      JSON.stringify({ version: SCHEMA_VERSION, memberId, synchronizedAt, values }),
    ]);
  await AsyncStorage.multiSet(storageEntries);
  return sections;
}

async function migrateVersion1Cache(cacheClient, memberId, { buster, clientState }) {
  const lists = buster === memberId ? clientState.queries : [];
  lists
    .filter(({ state }) => isUnexpired(state.dataUpdatedAt))
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .forEach((list) => restoreVersion1List(cacheClient, list));

  await saveCache(cacheClient, memberId);
  await AsyncStorage.removeItem(VERSION_1_STORAGE_KEY);
}

export async function restoreCache(cacheClient, memberId) {
  const [version1Cache, listSection, ...postSections] = await Promise.all([
    readJson(VERSION_1_STORAGE_KEY),
    readSection('lists', memberId),
    ...Object.keys(POST_SECTIONS).map((sectionName) => readSection(sectionName, memberId)),
  ]);
  if (version1Cache) {
    await migrateVersion1Cache(cacheClient, memberId, version1Cache);
    return;
  }

  // Every save writes listSection, so it has the latest synchronizedAt.
  const { values: lists, synchronizedAt = 0 } = listSection;
  const records = postSections
    .flatMap(({ values }) => values)
    .filter(({ readAt }) => isUnexpired(Math.max(readAt, synchronizedAt)));
  storeRecords(
    cacheClient,
    records.map((record) => ({ ...record, sequence: 0 })),
  );
  getPostStore(cacheClient).setState({ synchronizedAt });
  for (const { queryKey, data, updatedAt } of lists.filter((list) => isUnexpired(list.updatedAt))) {
    cacheClient.setQueryData(queryKey, data, { updatedAt });
  }
}

export function eraseSavedCache() {
  return AsyncStorage.multiRemove([
    VERSION_1_STORAGE_KEY,
    getStorageKey('lists'),
    ...Object.keys(POST_SECTIONS).map(getStorageKey),
  ]);
}

/** Saves the cache at most once in `throttleMs`, until the returned function is called. */
export function saveCacheChanges(cacheClient, { memberId, throttleMs, onError }) {
  let savedSections;
  let timer;

  async function saveChanges() {
    timer = undefined;
    try {
      savedSections = await saveCache(cacheClient, memberId, savedSections);
    } catch (error) {
      savedSections = undefined;
      onError(error);
    }
  }

  function scheduleSave() {
    timer ??= timeoutManager.setTimeout(saveChanges, throttleMs);
  }

  // The OS suspends timers in the background, and can then terminate the process.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused && timer !== undefined) {
      timeoutManager.clearTimeout(timer);
      saveChanges();
    }
  });
  const unsubscribeFromPosts = getPostStore(cacheClient).subscribe(scheduleSave);
  const unsubscribeFromCache = cacheClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') {
      scheduleSave();
    }
  });

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromPosts();
    unsubscribeFromCache();
    timeoutManager.clearTimeout(timer);
  };
}
