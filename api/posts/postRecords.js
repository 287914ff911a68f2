import { replaceEqualDeep } from '@tanstack/react-query';
import { POST_TYPES } from '../../constants/postTypes';

/**
 * @typedef {object} PostRecord The only stored copy of a query, an entry or a hub item.
 * @property {string} targetType
 * @property {string} targetId
 * @property {object | null} [post] null when unavailable; undefined when only `title` is known.
 * @property {string} [title]
 * @property {number} revision 0 when the server or the saved cache predates revisions.
 * @property {number} [detailRevision] The revision of the fields that only a detail route returns.
 * @property {number} sequence The order in which its request started. 0 for a restored record.
 * @property {number} readAt
 */

/** The revision of a post that is unavailable or not stored. */
export const NO_REVISION = -1;

export function getPostKey({ targetType, targetId }) {
  return `${targetType}:${targetId}`;
}

export function getRevision(records, postKey) {
  return records[postKey]?.revision ?? NO_REVISION;
}

/** Like getRevision, but returns the higher revision of a query and its entry, which share one. */
export function getSharedRevision(records, postKey) {
  const revision = getRevision(records, postKey);
  if (revision === NO_REVISION) {
    return revision;
  }
  const { targetId } = records[postKey];
  const sharedRevisions = ['query', 'databank'].map((targetType) =>
    getRevision(records, getPostKey({ targetType, targetId })),
  );
  return Math.max(revision, ...sharedRevisions);
}

/** False for a search result, which lacks the entry's text. */
export function hasFullText({ targetType, post }) {
  return post?.[POST_TYPES[targetType].textField] !== undefined;
}

/** Returns 0 when either revision is unknown. */
function compareRevisions(revision, otherRevision) {
  return revision > 0 && otherRevision > 0 ? revision - otherRevision : 0;
}

function isNewerRecord(record, otherRecord) {
  const order =
    compareRevisions(record.revision, otherRecord.revision) ||
    compareRevisions(record.detailRevision, otherRecord.detailRevision) ||
    record.sequence - otherRecord.sequence;
  return order >= 0;
}

/** The higher revision wins. Without two different revisions, the later request wins. */
export function mergeRecords(storedRecord, record) {
  if (!storedRecord) {
    return record;
  }
  const [older, newer] = isNewerRecord(record, storedRecord)
    ? [storedRecord, record]
    : [record, storedRecord];
  if (!older.post || newer.post === null) {
    return newer;
  }
  // A title-only record does not replace a post, so that title and body share a revision.
  if (!newer.post) {
    return older;
  }
  return {
    ...newer,
    // A list row lacks the detail fields. An unchanged post keeps its identity, for memo().
    post: replaceEqualDeep(storedRecord.post, { ...older.post, ...newer.post }),
    detailRevision: newer.detailRevision ?? older.detailRevision,
  };
}

/** Returns the revision at which every field of `record` is known. The server has no revision 0. */
export function getCompleteRevision(record) {
  return hasFullText(record) ? (record.detailRevision ?? record.revision) : 0;
}

function isEntryErasedSince({ targetId, post: query }, records, previousRecords) {
  const entryKey = getPostKey({ targetType: 'databank', targetId });
  const isErased = records[entryKey]?.post === null && previousRecords[entryKey]?.post !== null;
  return isErased && query.isEntryAvailable !== false;
}

/**
 * Returns the records that a change since `previousRecords` shows to be outdated: the entry of a
 * newer query, the query of a newer or erased entry, or the detail fields of a newer list row.
 */
export function listSupersededRecords(records, previousRecords) {
  const newRevisionById = new Map(
    Object.entries(records)
      .filter(([postKey, { revision }]) => revision > getRevision(previousRecords, postKey))
      .map(([, { targetId, revision }]) => [targetId, revision]),
  );
  return Object.values(records).filter(
    (record) =>
      hasFullText(record) &&
      (getCompleteRevision(record) < newRevisionById.get(record.targetId) ||
        isEntryErasedSince(record, records, previousRecords)),
  );
}
