import { findUserById } from '../../src/modules/users/users.repository.js';
import { insertSampleEntry } from './entries.js';
import { insertSampleReports } from './reports.js';
import { insertRow } from './rows.js';
import { addDelay } from './times.js';

export async function insertSampleReply(context, query, reply) {
  const { db, userIds } = context;
  const author = await findUserById(db, userIds[reply.author]);
  const editedAt = reply.edit && addDelay(reply.createdAt, reply.edit.delay);

  await insertRow(db, 'replies', {
    id: reply.id,
    query_id: query.id,
    author_id: author.id,
    author_profession: author.profession,
    body: reply.body,
    version: reply.edit ? 2 : 1,
    accepted: Boolean(reply.acceptance),
    edited_at: editedAt,
    created_at: reply.createdAt,
  });
  for (const userKey of reply.endorsedBy ?? []) {
    await insertRow(db, 'endorsements', {
      reply_id: reply.id,
      user_id: userIds[userKey],
      created_at: addDelay(editedAt ?? reply.createdAt, '20m'),
    });
  }
  if (reply.acceptance) {
    await insertSampleEntry(context, query, { ...reply, authorProfession: author.profession });
  }
  await insertSampleReports(context, 'reply', reply);
}
