import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { sql } from '../../db/statements.js';
import { USER_COLUMNS } from '../users/users.repository.js';

const OLDEST_APPLICATION_FIRST = {
  direction: 'ASC',
  keys: [createTimestampKey('u.applied_at', 'appliedAt'), createIdKey('u.id')],
};

export function listPendingUsers(db, { regulator, cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT ${USER_COLUMNS},
        EXISTS (
          SELECT FROM users
          WHERE regulator = u.regulator AND registration_number = u.registration_number
            AND id <> u.id
        ) AS "hasDuplicateNumber",
        EXISTS (
          SELECT FROM suspended_registrations
          WHERE regulator = u.regulator AND registration_number = u.registration_number
        ) AS "wasSuspended",
        rejection.reason AS "previousRejectReason", rejection.created_at AS "previouslyRejectedAt"
      FROM users u
      LEFT JOIN LATERAL (
        SELECT reason, created_at FROM audit_reasons JOIN audit_events ON id = audit_event_id
        WHERE user_id = u.id AND action = 'applicant_rejected'
        ORDER BY created_at DESC LIMIT 1
      ) rejection ON true`,
    conditions: [sql`u.status = 'pending'`, regulator && sql`u.regulator = ${regulator}`],
    order: OLDEST_APPLICATION_FIRST,
    cursor,
  });
}
