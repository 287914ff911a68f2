import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, sql } from '../../db/statements.js';
import { buildAuthorSql } from '../users/users.repository.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('created_at', 'blockedAt'), createIdKey('blocked_id')],
};

/** Each argument is an id or a SQL column. */
export function buildIsBlockedSql({ blockerId, blockedId }) {
  // OFFSET 0 keeps this one index lookup. As a join, it compares a row with each of a user's blocks.
  return sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId} OFFSET 0
  )`;
}

export async function listBlockedUsers(db, { blockerId, cursor }) {
  const { items, nextCursor } = await selectPage(db, {
    select: sql`
      SELECT blocked_id AS id, ${buildAuthorSql(sql`blocked_id`)} AS profile,
        created_at AS "blockedAt"
      FROM blocks`,
    conditions: [sql`blocker_id = ${blockerId}`],
    order: NEWEST_FIRST,
    cursor,
  });
  return { items: items.map(({ profile, blockedAt }) => ({ ...profile, blockedAt })), nextCursor };
}

export function insertBlock(db, { blockerId, blockedId }) {
  return executeStatement(
    db,
    sql`INSERT INTO blocks (blocker_id, blocked_id) VALUES (${blockerId}, ${blockedId})
        ON CONFLICT DO NOTHING`,
  );
}

export function deleteBlock(db, { blockerId, blockedId }) {
  return executeStatement(
    db,
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}
