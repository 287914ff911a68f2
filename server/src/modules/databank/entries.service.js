import { assertFound } from '../../common/errors.js';
import { buildKeywordColumns } from '../../text/search/keywords.js';
import { listPostTexts } from '../search/documents.repository.js';
import { indexPosts } from '../search/indexer.service.js';
import {
  clearEntryText,
  findEntryForUpdate,
  insertEntries,
  listEntriesByIds,
  updateEntryKeywords,
} from './entries.repository.js';
import { eraseEntryNotices } from './notices.repository.js';

/** Stores and indexes any number of entries with a fixed number of statements. */
export async function createEntries(client, entries) {
  const rows = entries.map((entry) => ({ ...entry, ...buildKeywordColumns(entry) }));
  const entryIds = entries.map(({ id }) => id);
  await insertEntries(client, rows);
  await indexPosts(client, 'databank', entryIds);
}

/** Recomputes the keyword columns, for when the tokenizer has changed. */
export async function rebuildEntryKeywords(client, entryIds) {
  const entries = await listPostTexts(client, 'databank', entryIds);
  await updateEntryKeywords(
    client,
    entries.map(({ id, bodies: [queryBody], ...entry }) => ({
      id,
      ...buildKeywordColumns({ ...entry, queryBody }),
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

/** Erases the entry's copy of its removed query or reply. Does nothing when `entryId` has no entry. */
export async function eraseEntryText(client, { entryId, targetType }) {
  const entry = await findEntryForUpdate(client, entryId);
  if (!entry) {
    return;
  }

  await clearEntryText(client, { entryId, targetType });
  // A notice can quote the erased text.
  await eraseEntryNotices(client, entryId);
  await indexPosts(client, 'databank', [entryId]);
}
