import { assertFound } from '../../errors.js';
import { buildIndexColumns } from '../../search/index-columns.js';
import {
  findEntryForUpdate,
  insertEntries,
  listEntriesByIds,
  updateEntryText,
} from './entries.repository.js';

const ERASED_FIELDS_BY_TARGET_TYPE = {
  query: { title: '', queryBody: '', conditionTags: [] },
  reply: { adviceBody: '' },
};

/** Stores and indexes any number of entries with a fixed number of statements. */
export async function createEntries(client, entries) {
  const indexedEntries = entries.map((entry) => ({ ...entry, ...buildIndexColumns(entry) }));
  await insertEntries(client, indexedEntries);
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
 * Erases the entry's copy of its query or its reply, and all that the indexes derived from it.
 * Does nothing when `entryId` has no entry.
 */
export async function eraseEntryText(client, { entryId, targetType }) {
  const entry = await findEntryForUpdate(client, entryId);
  if (!entry) {
    return;
  }

  const erasedEntry = { ...entry, ...ERASED_FIELDS_BY_TARGET_TYPE[targetType] };
  await updateEntryText(client, { ...erasedEntry, ...buildIndexColumns(erasedEntry) });
}
