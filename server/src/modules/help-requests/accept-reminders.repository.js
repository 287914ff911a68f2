import { buildIsBlockedSql } from '../../db/fragments.js';
import { executeStatement, selectRows, sql } from '../../db/statements.js';

/** Does nothing when `queryId` already has a pending or a sent reminder. */
export function insertAcceptReminder(db, queryId) {
  return executeStatement(
    db,
    sql`INSERT INTO accept_reminders (query_id) VALUES (${queryId}) ON CONFLICT DO NOTHING`,
  );
}

export function deleteClosedQueryReminders(db) {
  return executeStatement(
    db,
    sql`DELETE FROM accept_reminders
        WHERE is_pending AND (SELECT state FROM queries WHERE id = query_id) <> 'open'`,
  );
}

/** Marks and returns the reminders of open queries that had an acceptable reply at `repliedBy`. */
export function markDueRemindersSent(client, repliedBy) {
  return selectRows(
    client,
    sql`UPDATE accept_reminders reminder SET is_pending = false
        FROM visible_queries q
        WHERE reminder.is_pending AND q.id = reminder.query_id AND q.state = 'open'
          AND EXISTS (
            SELECT FROM replies r
            WHERE r.query_id = q.id AND r.is_visible AND r.created_at <= ${repliedBy}
              AND r.author_id IS DISTINCT FROM q.author_id
              AND NOT ${buildIsBlockedSql({ blockerId: sql`q.author_id`, blockedId: sql`r.author_id` })}
          )
        RETURNING q.id AS "queryId", q.author_id AS "authorId"`,
  );
}
