import { selectRow, selectValue, sql } from '../../db/statements.js';
import { IS_CHECK_DUE } from './registration-checks.repository.js';

export function getModerationSummary(db) {
  return selectRow(
    db,
    sql`SELECT * FROM (
          SELECT count(*) AS "applicantCount", min(applied_at) AS "oldestAppliedAt"
          FROM users WHERE status = 'pending'
        ) applicants, (
          SELECT count(*) AS "reportedTargetCount", min(first_reported_at) AS "oldestReportedAt",
            count(*) FILTER (WHERE is_urgent) AS "urgentTargetCount"
          FROM report_cases
        ) cases, (
          SELECT count(*) AS "registrationCheckCount",
            count(*) FILTER (WHERE is_name_being_checked) AS "nameChangeCount"
          FROM users u WHERE ${IS_CHECK_DUE}
        ) checks`,
  );
}

export function isDailySummarySent(db, moderatorId) {
  return selectValue(
    db,
    sql`SELECT EXISTS (
          SELECT FROM notifications
          WHERE user_id = ${moderatorId} AND outcome = 'daily_summary'
            AND created_at >= date_trunc('day', now(), 'UTC')
        )`,
  );
}
