// Read-only SQL fragments that the repositories of several modules select.
import { sql } from './statements.js';

/** Builds the expression for the API's Author, which is null for a former member. */
export function buildAuthorSql(authorIdColumn) {
  return sql`(SELECT profile FROM author_profiles WHERE id = ${authorIdColumn})`;
}

export function buildRevisionSql(postIdColumn) {
  return sql`coalesce((SELECT revision FROM post_revisions WHERE post_id = ${postIdColumn}), 1)`;
}

/** Each argument is an id or a SQL column. */
export function buildIsBlockedSql({ blockerId, blockedId }) {
  // OFFSET 0 keeps this one index lookup. As a join, it compares a row with each of a user's blocks.
  return sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId} OFFSET 0
  )`;
}

export function buildIsBookmarkedSql({ userId, targetType, targetIdColumn }) {
  return sql`EXISTS (
    SELECT FROM bookmarks
    WHERE user_id = ${userId} AND target_type = ${targetType} AND target_id = ${targetIdColumn}
  )`;
}

/** Joins `endorsement_summary`, whose columns are the API's three endorsement fields. */
export function buildEndorsementJoinSql({ replyIdColumn, viewerId }) {
  return sql`CROSS JOIN LATERAL (
    SELECT
      coalesce(sum(count), 0)::integer AS "endorsementCount",
      coalesce(
        json_agg(
          json_build_object('profession', profession, 'count', count) ORDER BY count DESC, profession
        ),
        '[]'
      ) AS endorsements,
      coalesce(bool_or(includes_viewer), false) AS "isEndorsed"
    FROM (
      SELECT endorser.profession, count(*), bool_or(endorser.id = ${viewerId}) AS includes_viewer
      FROM endorsements JOIN users endorser ON endorser.id = endorsements.user_id
      WHERE endorsements.reply_id = ${replyIdColumn} AND endorser.status = 'verified'
      GROUP BY endorser.profession
    ) counts_by_profession
  ) endorsement_summary`;
}
