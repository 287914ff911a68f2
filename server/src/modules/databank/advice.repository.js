import { executeStatement, selectRow, selectValue, sql } from '../../db/statements.js';

/** Locks the entry in any status, and returns `{ status, adviserId }`, or undefined. */
export async function findAdviceForUpdate(client, entryId) {
  // A separate statement, so that the next one reads what the previous lock holder committed.
  await executeStatement(
    client,
    sql`SELECT FROM data_bank_entries WHERE id = ${entryId} FOR NO KEY UPDATE`,
  );
  return selectRow(
    client,
    sql`SELECT status, adviser_id AS "adviserId" FROM accepted_advice WHERE entry_id = ${entryId}`,
  );
}

/** Returns the ids of the asker, the adviser, the subscribers, the endorsers and the bookmarkers. */
export function listAdviceRecipientIds(db, entryId) {
  return selectValue(
    db,
    sql`SELECT to_json(array_remove(ARRAY(
          SELECT unnest(ARRAY[a.asker_id, a.adviser_id])
          UNION SELECT user_id FROM subscriptions WHERE query_id = a.entry_id
          UNION SELECT user_id FROM endorsements WHERE reply_id = a.reply_id
          UNION SELECT user_id FROM bookmarks
            WHERE target_id = a.entry_id AND target_type IN ('query', 'databank')
        ), NULL))
        FROM accepted_advice a WHERE a.entry_id = ${entryId}`,
  );
}
