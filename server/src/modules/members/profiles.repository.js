import { buildIsBlockedSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { selectRow, sql } from '../../db/statements.js';

const LAST_ACCEPTED_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('e.accepted_at', 'acceptedAt'), createIdKey('e.id')],
};

const AVAILABLE_ADVICE = sql`replies r JOIN available_entries e ON e.id = r.query_id AND r.accepted`;

/** Finds only a verified user. */
export function findMemberProfile(db, { userId, viewerId }) {
  return selectRow(
    db,
    sql`SELECT u.id, u.name, u.profession, u.specialty, u.care_setting AS "careSetting",
          u.regulator, u.regulator_name AS "regulatorName",
          u.registration_checked_at AS "registrationCheckedAt",
          u.is_name_being_checked AS "isNameBeingChecked", u.created_at AS "createdAt",
          (SELECT count(*) FROM visible_replies WHERE author_id = u.id) AS "replyCount",
          (SELECT count(*) FROM ${AVAILABLE_ADVICE} WHERE r.author_id = u.id) AS "acceptedCount",
          ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`u.id` })} AS "isBlocked"
        FROM users u WHERE u.id = ${userId} AND u.status = 'verified'`,
  );
}

/** Returns a page of the `id` and `acceptedAt` of the entries that hold the adviser's advice. */
export function listEntriesByAdviser(db, { adviserId, cursor }) {
  // OFFSET 0 keeps the adviser's replies as the outer scan. A scan by date can read most entries.
  const entries = sql`(
    SELECT e.id, e.accepted_at FROM ${AVAILABLE_ADVICE} WHERE r.author_id = ${adviserId} OFFSET 0
  )`;
  return selectPage(db, {
    select: sql`SELECT e.id, e.accepted_at AS "acceptedAt" FROM ${entries} e`,
    order: LAST_ACCEPTED_FIRST,
    cursor,
  });
}
