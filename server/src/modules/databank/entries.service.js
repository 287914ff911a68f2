import { assertFound } from '../../common/errors.js';
import { buildIndexColumns } from '../../text/search/index-columns.js';
import { isSpellable } from '../../text/search/spelling.js';
import {
  clearEntryText,
  findEntryForUpdate,
  insertEntries,
  listEntriesByIds,
} from './entries.repository.js';
import { eraseEntryNotices } from './notices.repository.js';
import { deletePostings, insertPostings } from './postings.repository.js';
import { deleteUnusedWords, insertWords } from './vocabulary.repository.js';

/** Stores and indexes any number of entries with a fixed number of statements. */
export async function createEntries(client, entries) {
  const rows = [];
  const termWeightsById = new Map();
  for (const entry of entries) {
    const { termWeights, ...keywordColumns } = buildIndexColumns(entry);
    rows.push({ ...entry, ...keywordColumns });
    termWeightsById.set(entry.id, termWeights);
  }

  const insertedRows = await insertEntries(client, rows);
  await insertWords(client, rows.flatMap(({ keywords }) => keywords).filter(isSpellable));
  await insertPostings(
    client,
    insertedRows.map(({ id, entryNumber }) => ({
      entryNumber,
      termWeights: termWeightsById.get(id),
    })),
  );
}

/** Copies a query and its accepted reply into the Data Bank, in the accept transaction. */
export function createEntry(client, { query, reply }) {
  return createEntries(client, [
    {
      id: query.id,
      replyId: reply.id,
      title: query.title,
      queryBody: query.body,
      conditionTags: query.conditionTags,
      categoryId: query.categoryId,
      adviceBody: reply.body,
      adviceAuthorProfession: reply.authorProfession,
    },
  ]);
}

export async function getEntry(db, { entryId, viewerId }) {
  const [entry] = await listEntriesByIds(db, { entryIds: [entryId], viewerId });
  assertFound(entry, 'entryId', entryId);
  return entry;
}

/**
 * Erases the entry's copy of its removed query or reply. Removal is final, so the whole entry also
 * leaves the search indexes. Does nothing when `entryId` has no entry.
 */
export async function eraseEntryText(client, { entryId, targetType }) {
  const entry = await findEntryForUpdate(client, entryId);
  if (!entry) {
    return;
  }

  await clearEntryText(client, { entryId, targetType });
  // A notice can quote the erased text.
  await eraseEntryNotices(client, entryId);
  await deleteUnusedWords(client, entry.keywords);
  await deletePostings(client, entry.entryNumber);
}
