import { sql } from '../../db/statements.js';

export function buildIsBookmarkedSql({ userId, targetType, targetIdColumn }) {
  return sql`EXISTS (
    SELECT FROM bookmarks
    WHERE user_id = ${userId} AND target_type = ${targetType} AND target_id = ${targetIdColumn}
  )`;
}
