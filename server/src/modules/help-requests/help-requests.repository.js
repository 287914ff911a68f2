import { buildIsBlockedSql } from '../../db/fragments.js';
import { executeStatement, selectRow, selectRows, sql } from '../../db/statements.js';

const MAX_REQUESTS_PER_DAY = 3;

/** Serializes recipient selection on all instances until the transaction of `client` ends. */
export function lockHelpRequests(client) {
  return executeStatement(client, sql`SELECT pg_advisory_xact_lock(hashtext('help_requests'))`);
}

// OFFSET 0 applies the conditions after the sort, so that LIMIT ends them early with any statistics.
function buildRecipientIdsSql({ query, recipientCount, now }) {
  return sql`
    SELECT s.user_id
    FROM (
      SELECT user_id, last_asked_at FROM category_subscriptions
      WHERE category_id = ${query.categoryId} AND user_id <> ${query.authorId}
      ORDER BY last_asked_at NULLS FIRST, user_id OFFSET 0
    ) s
    WHERE (SELECT status FROM users WHERE id = s.user_id) = 'verified'
      AND NOT ${buildIsBlockedSql({ blockerId: sql`s.user_id`, blockedId: query.authorId })}
      AND NOT ${buildIsBlockedSql({ blockerId: query.authorId, blockedId: sql`s.user_id` })}
      AND NOT EXISTS (
        SELECT FROM help_requests WHERE query_id = ${query.id} AND user_id = s.user_id OFFSET 0
      )
      AND (
        SELECT count(*) FROM help_requests
        WHERE user_id = s.user_id AND created_at > ${now}::timestamptz - interval '24 hours'
      ) < ${MAX_REQUESTS_PER_DAY}
    ORDER BY s.last_asked_at NULLS FIRST, s.user_id
    LIMIT ${recipientCount}`;
}

/** Records a request for the eligible users who were least recently asked. Returns their ids. */
export async function insertHelpRequests(client, { query, recipientCount, now }) {
  // FOR KEY SHARE skips a user whose account a concurrent transaction deletes.
  const rows = await selectRows(
    client,
    sql`INSERT INTO help_requests (query_id, user_id, created_at)
        SELECT ${query.id}, id, ${now} FROM users
        WHERE id = ANY (ARRAY(${buildRecipientIdsSql({ query, recipientCount, now })}))
        FOR KEY SHARE
        RETURNING user_id AS "userId"`,
  );
  return rows.map(({ userId }) => userId);
}

export function insertRound(db, { queryId, dueAt, recipientCount }) {
  return executeStatement(
    db,
    sql`INSERT INTO help_request_rounds (query_id, due_at, recipient_count)
        VALUES (${queryId}, ${dueAt}, ${recipientCount})`,
  );
}

/** Deletes and returns the earliest round that is due at `now`, and locks its query. */
export function deleteDueRound(client, now) {
  return selectRow(
    client,
    sql`DELETE FROM help_request_rounds
        WHERE (query_id, due_at) = (
          SELECT r.query_id, r.due_at FROM help_request_rounds r JOIN queries q ON q.id = r.query_id
          WHERE r.due_at <= ${now} ORDER BY r.due_at LIMIT 1
          FOR NO KEY UPDATE SKIP LOCKED
        )
        RETURNING query_id AS "queryId", recipient_count AS "recipientCount"`,
  );
}

/** Finds a visible, open query with a verified author, and no visible reply by another member. */
export function findUnansweredQuery(db, queryId) {
  return selectRow(
    db,
    sql`SELECT q.id, q.author_id AS "authorId", q.category_id AS "categoryId"
        FROM visible_queries q
        WHERE q.id = ${queryId} AND q.state = 'open'
          AND (SELECT status FROM users WHERE id = q.author_id) = 'verified'
          AND NOT EXISTS (
            SELECT FROM replies
            WHERE query_id = q.id AND is_visible AND author_id IS DISTINCT FROM q.author_id
          )`,
  );
}

/** Increments the query's revision, so that its author's stored copy gets the new askedCount. */
export function recordAskedCountChange(db, queryId) {
  return executeStatement(db, sql`SELECT record_post_change(${queryId}, false)`);
}
