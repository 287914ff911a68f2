import { executeStatement, selectRow, selectRows, selectValue, sql } from '../../db/statements.js';

const REPORT_COLUMNS = sql`
  id, reporter_id AS "reporterId", target_type AS "targetType", target_id AS "targetId", reason,
  note, state, created_at AS "createdAt"`;

function buildTargetCondition({ targetType, targetId }) {
  return sql`target_type = ${targetType} AND target_id = ${targetId}`;
}

export function findOpenReport(db, { target, reporterId }) {
  return selectRow(
    db,
    sql`SELECT ${REPORT_COLUMNS} FROM reports
        WHERE ${buildTargetCondition(target)} AND reporter_id = ${reporterId} AND state = 'open'`,
  );
}

export function countReports(db, { target, state }) {
  return selectValue(
    db,
    sql`SELECT count(*) FROM reports WHERE ${buildTargetCondition(target)} AND state = ${state}`,
  );
}

export function insertReport(db, { reporterId, target, content, reason, note }) {
  return selectRow(
    db,
    sql`INSERT INTO reports (
          reporter_id, target_type, target_id, target_author_id, reported_text, reason, note
        )
        VALUES (
          ${reporterId}, ${target.targetType}, ${target.targetId}, ${content.authorId},
          ${content.fullText}, ${reason}, ${note}
        )
        RETURNING ${REPORT_COLUMNS}`,
  );
}

/** Moves the target's open reports to `state`, clears their copies of the text, and returns them. */
export function closeOpenReports(db, { target, state }) {
  return selectRows(
    db,
    sql`UPDATE reports SET state = ${state}, reported_text = NULL
        WHERE ${buildTargetCondition(target)} AND state = 'open'
        RETURNING reporter_id AS "reporterId", target_author_id AS "targetAuthorId"`,
  );
}

export function eraseReportNotes(db, target) {
  return executeStatement(
    db,
    sql`UPDATE reports SET note = NULL WHERE ${buildTargetCondition(target)}`,
  );
}
