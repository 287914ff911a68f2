import { useQueryClient } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getPostKey, hasFullText, mergeRecords, NO_REVISION } from './postRecords';

// Keyed by cacheClient, so that a late response cannot reach the next account's store.
const storeByCacheClient = new WeakMap();

let lastSequence = 0;

function getNextSequence() {
  lastSequence += 1;
  return lastSequence;
}

/** Its state has PostRecords by post key, and the time at which all of them were last checked. */
export function getPostStore(cacheClient) {
  if (!storeByCacheClient.has(cacheClient)) {
    storeByCacheClient.set(
      cacheClient,
      createStore(() => ({ records: {}, synchronizedAt: 0 })),
    );
  }
  return storeByCacheClient.get(cacheClient);
}

export function getPostRecords(cacheClient) {
  return getPostStore(cacheClient).getState().records;
}

/** Returns null for an unavailable post, and undefined for one that is not stored. */
export function getPost(cacheClient, target) {
  return getPostRecords(cacheClient)[getPostKey(target)]?.post;
}

/** Call it before sending a request, and store the response with the result as `read`. */
export function startRead(cacheClient, readAt = Date.now()) {
  return { sequence: getNextSequence(), readAt, records: getPostRecords(cacheClient) };
}

export function storeRecords(cacheClient, newRecords) {
  if (newRecords.length === 0) {
    return;
  }
  const records = { ...getPostRecords(cacheClient) };
  for (const record of newRecords) {
    const postKey = getPostKey(record);
    records[postKey] = mergeRecords(records[postKey], record);
  }
  getPostStore(cacheClient).setState({ records });
}

// The new sequence outranks every request in flight, whose response can predate the removal.
function buildErasedRecord(targetType, targetId) {
  return {
    targetType,
    targetId,
    post: null,
    revision: NO_REVISION,
    sequence: getNextSequence(),
    readAt: Date.now(),
  };
}

function buildRecord({ targetType, targetId, target: post }, { sequence, readAt }) {
  if (!post) {
    return buildErasedRecord(targetType, targetId);
  }
  const { title, revision = 0 } = post;
  const detailRevision = 'isBookmarked' in post ? revision : undefined;
  return { targetType, targetId, post, title, revision, detailRevision, sequence, readAt };
}

function hasUnavailableEntry({ targetType, target: query }) {
  return (
    targetType === 'query' &&
    (!query || (query.state === 'resolved' && query.isEntryAvailable === false))
  );
}

/** Each of `changes` is `{ targetType, targetId, target }`. A null `target` erases the post. */
export function storePosts(cacheClient, changes, read = startRead(cacheClient)) {
  storeRecords(cacheClient, [
    ...changes.map((change) => buildRecord(change, read)),
    ...changes
      .filter(hasUnavailableEntry)
      .map(({ targetId }) => buildErasedRecord('databank', targetId)),
  ]);
}

/** Stores the response to a write. It can predate an erasure, so it never restores an erased post. */
export function storePost(cacheClient, targetType, post) {
  const target = { targetType, targetId: post.id };
  if (getPost(cacheClient, target) !== null) {
    storePosts(cacheClient, [{ ...target, target: post }]);
  }
}

export function erasePost(cacheClient, { targetType, targetId }) {
  storePosts(cacheClient, [{ targetType, targetId, target: null }]);
}

/** Stores each `{ targetType, targetId, title, revision? }` that a row names without its text. */
export function storeTitles(cacheClient, titledTargets, { sequence, readAt }) {
  storeRecords(
    cacheClient,
    titledTargets.map(({ revision = 0, ...target }) => ({ ...target, revision, sequence, readAt })),
  );
}

/** Sets the viewer's own fields, such as isBookmarked, which do not change the revision. */
export function updatePost(cacheClient, target, changes) {
  const record = getPostRecords(cacheClient)[getPostKey(target)];
  if (record?.post) {
    storeRecords(cacheClient, [{ ...record, post: changes, sequence: getNextSequence() }]);
  }
}

export function updateAuthorPosts(cacheClient, authorId, changes) {
  Object.values(getPostRecords(cacheClient))
    .filter(({ post }) => post?.authorId === authorId)
    .forEach((record) => updatePost(cacheClient, record, changes));
}

/** Re-renders when the result of `selectValue(state)` changes, compared shallowly. */
export function usePostStore(selectValue) {
  return useStore(getPostStore(useQueryClient()), useShallow(selectValue));
}

function listStoredPosts(records, targetType) {
  return Object.values(records)
    .filter((record) => record.targetType === targetType && hasFullText(record))
    .map(({ post }) => post);
}

/** Returns every post of `targetType` whose full text is on the phone, or none unless `isEnabled`. */
export function useStoredPosts(targetType, isEnabled = true) {
  return usePostStore(({ records }) => (isEnabled ? listStoredPosts(records, targetType) : []));
}
