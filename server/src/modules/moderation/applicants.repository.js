import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { sql } from '../../db/statements.js';
import { USER_COLUMNS } from '../users/users.repository.js';

const OLDEST_APPLICATION_FIRST = {
  direction: 'ASC',
  keys: [createTimestampKey('u.applied_at', 'appliedAt'), createIdKey('u.id')],
};

export function listPendingUsers(db, { cursor }) {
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
        ) AS "wasSuspended"
      FROM users u`,
    conditions: [sql`u.status = 'pending'`],
    order: OLDEST_APPLICATION_FIRST,
    cursor,
  });
}
