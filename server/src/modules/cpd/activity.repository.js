// Reads a user's activity in posts, for the evidence of a record and for suggestions.
import {
  buildIsBlockedSql,
  buildIsoTimestampSql,
  buildIsWithdrawnSql,
} from '../../db/fragments.js';
import { empty, selectRow, selectRows, sql } from '../../db/statements.js';

const SUGGESTION_MAX_AGE_DAYS = 90;
const MAX_SUGGESTION_COUNT = 3;

const VIEW_BY_TARGET_TYPE = {
  query: sql`visible_queries`,
  databank: sql`available_entries`,
  hub: sql`visible_hub_items`,
};

/** Selects `(action, occurred_at)` for the row with the alias `post`. */
function buildActionsSql({ targetType, userId }) {
  if (targetType === 'hub') {
    return sql`SELECT 'shared', post.created_at WHERE post.author_id = ${userId}`;
  }
  return sql`
    SELECT 'asked', created_at FROM queries WHERE id = post.id AND author_id = ${userId}
    UNION ALL
    SELECT 'replied', min(created_at) FROM replies
    WHERE query_id = post.id AND author_id = ${userId} AND is_visible HAVING count(*) > 0
    UNION ALL
    SELECT CASE WHEN r.author_id = ${userId} THEN 'advice_accepted' ELSE 'resolved' END, e.accepted_at
    FROM curatable_entries e JOIN queries q ON q.id = e.id JOIN replies r ON r.id = e.reply_id
    WHERE e.id = post.id AND ${userId} IN (q.author_id, r.author_id)`;
}

/**
 * Returns `{ title, evidence }`, or undefined when the post is unavailable. `shouldLock` makes a
 * concurrent erasure wait until the transaction that copies `title` has committed.
 */
export function findPostActivity(db, { targetType, targetId, userId }, { shouldLock } = {}) {
  return selectRow(
    db,
    sql`SELECT post.title, (
          SELECT coalesce(json_agg(json_build_object(
            'action', action, 'occurredAt', ${buildIsoTimestampSql(sql`occurred_at`)}
          ) ORDER BY occurred_at), '[]')
          FROM (${buildActionsSql({ targetType, userId })}) actions (action, occurred_at)
        ) AS evidence
        FROM ${VIEW_BY_TARGET_TYPE[targetType]} post WHERE post.id = ${targetId}
        ${shouldLock ? sql`FOR SHARE OF post` : empty}`,
  );
}

export function listSuggestions(db, userId) {
  return selectRows(
    db,
    sql`SELECT 'query' AS "targetType", e.id AS "targetId", q.title, activity.action,
          e.accepted_at AS "occurredAt"
        FROM (
          SELECT query_id AS id, 'advice_accepted' AS action FROM replies
          WHERE author_id = ${userId} AND accepted
          UNION ALL
          SELECT id, 'resolved' FROM queries WHERE author_id = ${userId} AND state = 'resolved'
        ) activity
        JOIN available_entries e ON e.id = activity.id
        JOIN queries q ON q.id = e.id
        WHERE e.accepted_at > now() - make_interval(days => ${SUGGESTION_MAX_AGE_DAYS})
          AND NOT EXISTS (SELECT FROM cpd_records WHERE target_id = e.id AND user_id = ${userId})
          AND NOT ${buildIsWithdrawnSql(sql`e.id`)}
          AND NOT ${buildIsBlockedSql({ blockerId: userId, blockedId: sql`q.author_id` })}
        ORDER BY e.accepted_at DESC, e.id
        LIMIT ${MAX_SUGGESTION_COUNT}`,
  );
}
