import { executeStatement, selectRow, sql } from '../../db/statements.js';

const BATCH_SIZE = 500;

/** graphile-worker runs the lowest number first, so a large audience delays no other push. */
export const JOB_PRIORITIES = { directPush: 0, notificationBatch: 1, batchPush: 2 };

/**
 * Splits `recipientIds` into rows of BATCH_SIZE, and queues one job for each row. createdAt keeps
 * notifications in the order of their events when jobs run out of order.
 */
export function insertNotificationBatches(client, { recipientIds, ...notification }) {
  // UUIDs need no escaping, which takes pg 3 ms for 5,000 while the caller holds its locks.
  const idArrayLiteral = `{${recipientIds.join()}}`;
  return executeStatement(
    client,
    sql`WITH batch AS (
          INSERT INTO notification_batches (notification, recipient_ids)
          SELECT
            jsonb_build_object('createdAt', clock_timestamp()) || ${JSON.stringify(notification)},
            ids[start_index : start_index + ${BATCH_SIZE} - 1]
          FROM (SELECT ${idArrayLiteral}::uuid[] AS ids) recipients,
            generate_series(1, cardinality(ids), ${BATCH_SIZE}) start_index
          RETURNING id
        )
        SELECT id FROM graphile_worker.add_jobs(ARRAY(
          SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
            'identifier', 'deliver_notification_batch',
            'payload', json_build_object('batchId', batch.id),
            'priority', ${JOB_PRIORITIES.notificationBatch}::integer
          ))
          FROM batch
        ))`,
  );
}

/** Returns the deleted row, or undefined when another job has delivered `batchId`. */
export function deleteNotificationBatch(client, batchId) {
  return selectRow(
    client,
    sql`DELETE FROM notification_batches WHERE id = ${batchId}
        RETURNING notification, recipient_ids AS "recipientIds"`,
  );
}
