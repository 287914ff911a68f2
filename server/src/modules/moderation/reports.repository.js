import { executeStatement, selectRow, selectRows, sql } from '../../db/statements.js';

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

/** Includes closed reports, urgent first. The locks also serialize decisions on deleted content. */
export function listReportsForUpdate(db, target) {
  return selectRows(
    db,
    sql`SELECT ${REPORT_COLUMNS}, target_author_id AS "targetAuthorId", is_urgent AS "isUrgent",
          is_alert_sent AS "isAlertSent"
        FROM reports WHERE ${buildTargetCondition(target)}
        ORDER BY is_urgent DESC, created_at, id FOR NO KEY UPDATE`,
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

/** A null `note` keeps the stored note. reported_text stays, because it is the only copy. */
export function updateReport(db, { reportId, reason, note }) {
  return selectRow(
    db,
    sql`UPDATE reports SET reason = ${reason}, note = coalesce(${note}, note)
        WHERE id = ${reportId}
        RETURNING ${REPORT_COLUMNS}`,
  );
}

export function markAlertSent(db, reportId) {
  return executeStatement(db, sql`UPDATE reports SET is_alert_sent = true WHERE id = ${reportId}`);
}

/** Moves the target's open reports to `state`, and clears their copies of the text. */
export function closeOpenReports(db, { target, state }) {
  return executeStatement(
    db,
    sql`UPDATE reports SET state = ${state}, reported_text = NULL
        WHERE ${buildTargetCondition(target)} AND state = 'open'`,
  );
}

export function eraseReportNotes(db, target) {
  return executeStatement(
    db,
    sql`UPDATE reports SET note = NULL WHERE ${buildTargetCondition(target)}`,
  );
}
