import { randomUUID } from 'node:crypto';
import { listAdviceRecipientIds } from '../../src/modules/databank/advice.repository.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay } from './times.js';

/** Inserts a notice by the adviser of `entry`, and its notifications. */
export async function insertSampleNotice(db, entry, { kind, body, delay }) {
  const id = randomUUID();
  const createdAt = addDelay(entry.acceptedAt, delay);
  await insertRow(db, 'notices', {
    id,
    entry_id: entry.id,
    author_id: entry.adviserId,
    author_role: 'adviser',
    kind,
    body,
    created_at: createdAt,
  });

  const recipientIds = await listAdviceRecipientIds(db, entry.id);
  for (const recipientId of recipientIds.filter((userId) => userId !== entry.adviserId)) {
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
