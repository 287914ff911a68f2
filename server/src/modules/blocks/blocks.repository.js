import { sql } from '../../db/statements.js';

/** Each argument is an id or a SQL column. */
export function buildIsBlockedSql({ blockerId, blockedId }) {
  return sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
  )`;
}
