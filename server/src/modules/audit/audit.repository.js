import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectValue, sql } from '../../db/statements.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('a.created_at'), createIdKey('a.id')],
};

// An entry has its query's id and title, and a reply is named by its query's title.
const TARGET_NAME = sql`
  CASE
    WHEN a.target_type = 'user' THEN (SELECT name FROM users WHERE id = a.target_id)
    WHEN a.target_type = 'category' THEN (SELECT name FROM categories WHERE id = a.target_id)
    WHEN a.target_type = 'hub' THEN (SELECT title FROM visible_hub_items WHERE id = a.target_id)
    WHEN a.target_type IN ('query', 'databank') THEN (
      SELECT title FROM visible_queries WHERE id = a.target_id
    )
    WHEN a.target_type = 'reply' THEN (
      SELECT q.title FROM visible_replies r JOIN visible_queries q ON q.id = r.query_id
      WHERE r.id = a.target_id
    )
  END`;

/**
 * Call it in the action's transaction. `moderatorId` is null for an operator command. Only the
 * targetType user takes a `reason`.
 */
export async function insertAuditEvent(db, { moderatorId, action, targetType, targetId, reason }) {
  const auditEventId = await selectValue(
    db,
    sql`INSERT INTO audit_events (moderator_id, action, target_type, target_id)
        VALUES (${moderatorId}, ${action}, ${targetType}, ${targetId})
        RETURNING id`,
  );
  if (reason) {
    await executeStatement(
      db,
      sql`INSERT INTO audit_reasons (audit_event_id, user_id, reason)
          VALUES (${auditEventId}, ${targetId}, ${reason})`,
    );
  }
}

export function listAuditEvents(db, { cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT a.id, a.action, a.moderator_id AS "moderatorId",
        (SELECT name FROM users WHERE id = a.moderator_id) AS "moderatorName",
        a.target_type AS "targetType", a.target_id AS "targetId", ${TARGET_NAME} AS "targetName",
        (SELECT reason FROM audit_reasons WHERE audit_event_id = a.id) AS reason,
        a.created_at AS "createdAt"
      FROM audit_events a`,
    order: NEWEST_FIRST,
    cursor,
  });
}
