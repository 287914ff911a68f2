import { buildAuthorSql, buildIsoTimestampSql, buildNoticesSql } from '../../db/fragments.js';
import {
  createBooleanKey,
  createIdKey,
  createTimestampKey,
  selectPage,
} from '../../db/pagination.js';
import { sql } from '../../db/statements.js';

const URGENT_THEN_OLDEST_FIRST = {
  direction: 'ASC',
  keys: [
    createBooleanKey('c.is_routine', 'isRoutine'),
    createTimestampKey('c.first_reported_at', 'firstReportedAt'),
    createIdKey('c.target_id', 'targetId'),
  ],
};

// Sorting before the joins limits them to the rows of one page.
const SORTED_CASES = sql`(
  SELECT *, NOT is_urgent AS is_routine FROM report_cases
  ORDER BY is_routine, first_reported_at, target_id
)`;

const OPEN_REPORTS_JSON = sql`(
  SELECT json_agg(
    json_build_object(
      'id', r.id, 'reason', r.reason, 'note', r.note, 'reportedText', r.reported_text,
      'isTextChanged', r.reported_text IS DISTINCT FROM t.full_text,
      'createdAt', ${buildIsoTimestampSql(sql`r.created_at`)}
    )
    ORDER BY r.is_urgent DESC, r.created_at, r.id
  )
  FROM reports r
  WHERE r.target_type = c.target_type AND r.target_id = c.target_id AND r.state = 'open'
)`;

export function listReportCases(db, { cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT c.target_type AS "targetType", c.target_id AS "targetId", c.is_routine AS "isRoutine",
        c.first_reported_at AS "firstReportedAt", ${OPEN_REPORTS_JSON} AS reports,
        t.query_id AS "queryId", t.title, t.body, t.url, t.full_text AS "fullText",
        t.created_at AS "postedAt",
        CASE WHEN t.id IS NULL THEN 'deleted' WHEN t.is_visible THEN 'visible' ELSE 'hidden' END
          AS visibility,
        (
          SELECT json_build_object('id', id, 'hidden', hidden, 'status', status)
          FROM data_bank_entries JOIN accepted_advice ON entry_id = id
          WHERE id = t.entry_id AND status <> 'removed'
        ) AS entry,
        ${buildNoticesSql(sql`t.entry_id`)} AS notices,
        ${buildAuthorSql(sql`c.target_author_id`)} AS author,
        (SELECT verified_name FROM users WHERE id = c.target_author_id) AS "authorVerifiedName",
        (SELECT status = 'verified' AND role = 'member' FROM users WHERE id = c.target_author_id)
          IS TRUE AS "canSuspendAuthor"
      FROM ${SORTED_CASES} c
      LEFT JOIN report_targets t ON t.type = c.target_type AND t.id = c.target_id`,
    order: URGENT_THEN_OLDEST_FIRST,
    cursor,
  });
}
