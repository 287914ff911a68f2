import { executeStatement, sql } from '../../src/db/statements.js';
import { updateEntryCuration } from '../../src/modules/databank/entries.repository.js';
import { createEntries } from '../../src/modules/databank/entries.service.js';
import { insertSampleBookmarks } from './bookmarks.js';
import { insertSampleNotice } from './notices.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay } from './times.js';

/** Resolves `query` with `reply`, and adds its entry through the server's indexer. */
export async function insertSampleEntry(context, query, reply) {
  const { db, userIds } = context;
  const { id, categoryId } = query;
  const { delay, hiding, notice, bookmarkedBy } = reply.acceptance;
  const acceptedAt = addDelay(reply.createdAt, delay);
  const target = { target_type: 'databank', target_id: id };

  await executeStatement(
    db,
    sql`UPDATE queries
        SET state = 'resolved', accepted_reply_id = ${reply.id}, updated_at = ${acceptedAt}
        WHERE id = ${id}`,
  );
  await createEntries(db, [
    {
      id,
      replyId: reply.id,
      title: query.title,
      queryBody: query.body,
      conditionTags: query.conditionTags,
      categoryId,
      adviceBody: reply.body,
      adviceAuthorProfession: reply.authorProfession,
      acceptedAt,
    },
  ]);
  await insertSampleNotification(db, {
    ...target,
    user_id: userIds[reply.author],
    kind: 'accepted',
    reply_id: reply.id,
    created_at: acceptedAt,
  });
  await insertSampleBookmarks(context, 'databank', { id, createdAt: acceptedAt, bookmarkedBy });

  if (notice) {
    await insertSampleNotice(context, { id, acceptedAt, adviserId: userIds[reply.author] }, notice);
  }
  if (hiding) {
    await updateEntryCuration(db, { id, categoryId, hidden: true });
    await insertRow(db, 'audit_events', {
      ...target,
      action: 'entry_hidden',
      moderator_id: userIds[hiding.moderator],
      created_at: addDelay(acceptedAt, hiding.delay),
    });
  }
}
