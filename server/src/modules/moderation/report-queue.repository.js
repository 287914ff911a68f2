import { buildAuthorSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { sql } from '../../db/statements.js';

const OLDEST_REPORT_FIRST = {
  direction: 'ASC',
  keys: [
    createTimestampKey('first_report.created_at', 'firstReportedAt'),
    createIdKey('first_report.target_id', 'targetId'),
  ],
};

/** The oldest open report of each target, which gives the queue one row for each target. */
const FIRST_OPEN_REPORTS = sql`(
  SELECT * FROM reports r
  WHERE r.state = 'open' AND NOT EXISTS (
    SELECT FROM reports
    WHERE state = 'open' AND target_type = r.target_type AND target_id = r.target_id
      AND (created_at, id) < (r.created_at, r.id)
  )
)`;

const OPEN_REPORTS_JSON = sql`(
  SELECT json_agg(
    json_build_object(
      'id', r.id, 'reason', r.reason, 'note', r.note, 'reportedText', r.reported_text,
      'isTextChanged', r.reported_text IS DISTINCT FROM t.full_text,
      'createdAt', to_char(r.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    ORDER BY r.created_at, r.id
  )
  FROM reports r
  WHERE r.target_type = first_report.target_type AND r.target_id = first_report.target_id
    AND r.state = 'open'
)`;

export async function listReportedTargets(db, { cursor }) {
  const { items, nextCursor } = await selectPage(db, {
    select: sql`
      SELECT first_report.target_type AS "targetType", first_report.target_id AS "targetId",
        first_report.created_at AS "firstReportedAt", ${OPEN_REPORTS_JSON} AS reports,
        t.query_id AS "queryId", t.title, t.body, t.url, t.created_at AS "postedAt",
        CASE WHEN t.id IS NULL THEN 'deleted' WHEN t.is_visible THEN 'visible' ELSE 'hidden' END
          AS visibility,
        ${buildAuthorSql(sql`first_report.target_author_id`)} AS author,
        (SELECT verified_name FROM users WHERE id = first_report.target_author_id)
          AS "authorVerifiedName"
      FROM ${FIRST_OPEN_REPORTS} first_report
      LEFT JOIN report_targets t
        ON t.type = first_report.target_type AND t.id = first_report.target_id`,
    order: OLDEST_REPORT_FIRST,
    cursor,
  });
  return {
    items: items.map((item) => ({ ...item, reportCount: item.reports.length })),
    nextCursor,
  };
}
