import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectValue, sql } from '../../db/statements.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('a.created_at'), createIdKey('a.id')],
};

// Joins `post`, the query, reply or hub item of the event. For an entry, it is the accepted reply.
const POST_JOIN = sql`
  LEFT JOIN data_bank_entries e ON a.target_type = 'databank' AND e.id = a.target_id
  LEFT JOIN LATERAL (
    SELECT author_id, query_id, is_removed AND body <> '' AS is_erasable FROM report_targets
    WHERE id = coalesce(e.reply_id, a.target_id)
      AND type::text = CASE a.target_type WHEN 'databank' THEN 'reply' ELSE a.target_type END
    LIMIT 1
  ) post ON true`;

// An entry has its query's title, and a reply is named by its query's title.
const TARGET_NAME = sql`
  CASE a.target_type
    WHEN 'user' THEN (SELECT name FROM users WHERE id = a.target_id)
    WHEN 'category' THEN
      coalesce(a.category_name, (SELECT name FROM categories WHERE id = a.target_id))
    WHEN 'hub' THEN (SELECT title FROM visible_hub_items WHERE id = a.target_id)
    WHEN 'reply' THEN (SELECT thread.title FROM visible_replies WHERE id = a.target_id)
    ELSE thread.title
  END`;

/**
 * Call it in the action's transaction.
 *
 * @param {object} event
 * @param {string | null} event.moderatorId Null for an operator command.
 * @param {string} [event.reason] Free text, for the targetType user only.
 * @param {string} [event.reportReason] A ReportReason, for a post.
 * @param {string} [event.authorId] With `queryId`, for a post that its author can delete.
 */
export async function insertAuditEvent(db, event) {
  const auditEventId = await selectValue(
    db,
    sql`INSERT INTO audit_events (
          moderator_id, action, target_type, target_id, author_id, query_id, report_reason,
          category_name, previous_category_name
        )
        VALUES (
          ${event.moderatorId}, ${event.action}, ${event.targetType}, ${event.targetId},
          ${event.authorId}, ${event.queryId}, ${event.reportReason}, ${event.categoryName},
          ${event.previousCategoryName}
        )
        RETURNING id`,
  );
  if (event.reason) {
    await executeStatement(
      db,
      sql`INSERT INTO audit_reasons (audit_event_id, user_id, reason)
          VALUES (${auditEventId}, ${event.targetId}, ${event.reason})`,
    );
  }
}

export function findLatestAuditAction(db, targetId) {
  return selectValue(
    db,
    sql`SELECT action FROM audit_events
        WHERE target_id = ${targetId} ORDER BY created_at DESC LIMIT 1`,
  );
}

export function listAuditEvents(db, { cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT a.id, a.action, a.moderator_id AS "moderatorId",
        (SELECT name FROM users WHERE id = a.moderator_id) AS "moderatorName",
        a.target_type AS "targetType", a.target_id AS "targetId", ${TARGET_NAME} AS "targetName",
        author.id AS "authorId", author.name AS "authorName",
        thread.id AS "queryId", thread.title AS "queryTitle",
        coalesce(a.report_reason, (SELECT reason FROM audit_reasons WHERE audit_event_id = a.id))
          AS reason,
        a.category_name AS "categoryName", a.previous_category_name AS "previousCategoryName",
        a.action = 'content_removed' AND post.is_erasable IS TRUE AS "isErasable",
        a.created_at AS "createdAt"
      FROM audit_events a
      ${POST_JOIN}
      LEFT JOIN users author ON author.id = coalesce(a.author_id, post.author_id)
      LEFT JOIN visible_queries thread ON thread.id = coalesce(a.query_id, post.query_id)`,
    order: NEWEST_FIRST,
    cursor,
  });
}
