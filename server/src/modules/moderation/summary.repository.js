import { selectRow, sql } from '../../db/statements.js';

export function getModerationSummary(db) {
  return selectRow(
    db,
    sql`SELECT (SELECT count(*) FROM users WHERE status = 'pending') AS "applicantCount",
          (
            SELECT count(*)
            FROM (SELECT DISTINCT target_type, target_id FROM reports WHERE state = 'open') targets
          ) AS "reportedTargetCount"`,
  );
}
