import { selectRow, sql } from '../../db/statements.js';
import { FIRST_OPEN_REPORTS } from '../reports/report-queue.repository.js';

export function getModerationSummary(db) {
  return selectRow(
    db,
    sql`SELECT (SELECT count(*) FROM users WHERE status = 'pending') AS "applicantCount",
          (SELECT count(*) FROM ${FIRST_OPEN_REPORTS} first_report) AS "reportedTargetCount"`,
  );
}
