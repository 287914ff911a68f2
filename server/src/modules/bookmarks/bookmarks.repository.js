import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRow, sql } from '../../db/statements.js';

const BOOKMARK_COLUMNS = sql`
  id, user_id AS "userId", target_type AS "targetType", target_id AS "targetId",
  created_at AS "createdAt"`;

export function listBookmarksByUser(db, { userId, targetType, cursor }) {
  return selectPage(db, {
    select: sql`SELECT ${BOOKMARK_COLUMNS} FROM bookmarks`,
    conditions: [sql`user_id = ${userId}`, targetType && sql`target_type = ${targetType}`],
    order: { direction: 'DESC', keys: [createTimestampKey('created_at'), createIdKey('id')] },
    cursor,
  });
}

/** Returns the existing bookmark, with its own id, when the user already has one for the target. */
export function upsertBookmark(db, { id, userId, targetType, targetId, createdAt = null }) {
  // The update changes nothing, but DO NOTHING would return no row.
  return selectRow(
    db,
    sql`INSERT INTO bookmarks (id, user_id, target_type, target_id, created_at)
        VALUES (${id}, ${userId}, ${targetType}, ${targetId}, least(${createdAt}, now()))
        ON CONFLICT (user_id, target_type, target_id) DO UPDATE SET id = bookmarks.id
        RETURNING ${BOOKMARK_COLUMNS}`,
  );
}

export function deleteBookmark(db, { userId, targetType, targetId }) {
  return executeStatement(
    db,
    sql`DELETE FROM bookmarks
        WHERE user_id = ${userId} AND target_type = ${targetType} AND target_id = ${targetId}`,
  );
}
