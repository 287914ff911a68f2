import {
  createBooleanKey,
  createIdKey,
  createTimestampKey,
  selectPage,
} from '../../db/pagination.js';
import { selectValue, sql } from '../../db/statements.js';
import { USER_COLUMNS } from '../users/users.repository.js';

const NAME_CHANGES_THEN_OLDEST_FIRST = {
  direction: 'ASC',
  keys: [
    createBooleanKey('NOT u.is_name_being_checked', 'isAnnualCheck'),
    createTimestampKey('u.registration_checked_at', 'registrationCheckedAt'),
    createIdKey('u.id'),
  ],
};

/**
 * Matches a member in `users u` whose name is being checked, or whose check is over a year old.
 * Unlike OR, the row comparison is one range of users_registration_checks_idx.
 */
export const IS_CHECK_DUE = sql`
  u.status = 'verified'
  AND (NOT u.is_name_being_checked, u.registration_checked_at) < (true, now() - interval '1 year')`;

export function listUsersDueForCheck(db, { cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT ${USER_COLUMNS}, NOT u.is_name_being_checked AS "isAnnualCheck" FROM users u`,
    conditions: [IS_CHECK_DUE],
    order: NAME_CHANGES_THEN_OLDEST_FIRST,
    cursor,
  });
}

export function isCheckDue(db, userId) {
  return selectValue(db, sql`SELECT ${IS_CHECK_DUE} FROM users u WHERE u.id = ${userId}`);
}
