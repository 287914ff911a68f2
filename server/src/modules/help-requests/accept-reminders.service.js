import { withTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/fan-out.service.js';
import { deleteClosedQueryReminders, markDueRemindersSent } from './accept-reminders.repository.js';

const REMINDER_DELAY_MS = 3 * 24 * 3_600_000;

export async function sendDueAcceptReminders(pool, now) {
  await deleteClosedQueryReminders(pool);
  await withTransaction(pool, async (client) => {
    const repliedBy = new Date(now.getTime() - REMINDER_DELAY_MS);
    for (const { queryId, authorId } of await markDueRemindersSent(client, repliedBy)) {
      await createNotifications(client, {
        recipientIds: [authorId],
        kind: 'accept_reminder',
        targetType: 'query',
        targetId: queryId,
      });
    }
  });
}
