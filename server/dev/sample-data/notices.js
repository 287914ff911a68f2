import { randomUUID } from 'node:crypto';
import { listAdviceRecipientIds } from '../../src/modules/databank/advice.repository.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay } from './times.js';

/** Inserts a notice and its notifications. Without `moderator`, its author is the adviser. */
export async function insertSampleNotice({ db, userIds }, entry, { kind, body, delay, moderator }) {
  const id = randomUUID();
  const authorId = moderator ? userIds[moderator] : entry.adviserId;
  const createdAt = addDelay(entry.acceptedAt, delay);
  await insertRow(db, 'notices', {
    id,
    entry_id: entry.id,
    author_id: authorId,
    author_role: moderator ? 'moderator' : 'adviser',
    kind,
    body,
    created_at: createdAt,
  });
  if (moderator) {
    await insertRow(db, 'audit_events', {
      action: 'notice_added',
      moderator_id: authorId,
      target_type: 'databank',
      target_id: entry.id,
      created_at: createdAt,
    });
  }

  const recipientIds = await listAdviceRecipientIds(db, entry.id);
  for (const recipientId of recipientIds.filter((userId) => userId !== authorId)) {
    await insertSampleNotification(db, {
      user_id: recipientId,
      kind: 'advice_notice',
      outcome: kind,
      target_type: 'databank',
      target_id: entry.id,
      notice_id: id,
      created_at: createdAt,
    });
  }
}
