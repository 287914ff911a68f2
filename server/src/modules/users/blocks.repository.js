import { buildAuthorSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, sql } from '../../db/statements.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('created_at', 'blockedAt'), createIdKey('blocked_id')],
};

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
