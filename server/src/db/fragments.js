// Read-only SQL fragments that the repositories of several modules select.
import { sql } from './statements.js';

/** Builds the expression for the API's Author, which is null for a former member. */
export function buildAuthorSql(authorIdColumn) {
  return sql`(SELECT profile FROM author_profiles WHERE id = ${authorIdColumn})`;
}

export function buildRevisionSql(postIdColumn) {
  return sql`coalesce((SELECT revision FROM post_revisions WHERE post_id = ${postIdColumn}), 1)`;
}

/** The subquery hides the length of `ids`. PostgreSQL would plan each execution with few ids again. */
export function buildIsAnyIdSql(idColumn, ids) {
  return sql`${idColumn} = ANY (ARRAY(SELECT unnest(${ids}::uuid[])))`;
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

/** Formats a timestamp inside JSON as the pool's type parser formats a column. */
export function buildIsoTimestampSql(column) {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The API's Notice, from a row with the alias `notice`. */
export const NOTICE_JSON = sql`json_build_object(
  'id', notice.id, 'entryId', notice.entry_id, 'kind', notice.kind, 'body', notice.body,
  'authorId', notice.author_id, 'author', ${buildAuthorSql(sql`notice.author_id`)},
  'authorRole', notice.author_role, 'createdAt', ${buildIsoTimestampSql(sql`notice.created_at`)}
)`;

/** Builds the expression for the API's Notices. */
export function buildNoticesSql(entryIdColumn) {
  return sql`(
    SELECT coalesce(json_agg(${NOTICE_JSON} ORDER BY notice.created_at DESC, notice.id), '[]')
    FROM visible_notices notice WHERE notice.entry_id = ${entryIdColumn}
  )`;
}

export function buildHasNoticeSql(entryIdColumn) {
  return sql`EXISTS (SELECT FROM visible_notices notice WHERE notice.entry_id = ${entryIdColumn})`;
}

export function buildIsWithdrawnSql(entryIdColumn) {
  return sql`EXISTS (
    SELECT FROM visible_notices notice
    WHERE notice.entry_id = ${entryIdColumn} AND notice.kind = 'withdrawn'
  )`;
}

/**
 * Joins `endorsement_summary`, whose columns are the API's three endorsement fields. It counts no
 * endorsement where the SQL condition `hasNotice` is true.
 */
export function buildEndorsementJoinSql({ replyIdColumn, viewerId, hasNotice }) {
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
        AND NOT (${hasNotice})
      GROUP BY endorser.profession
    ) counts_by_profession
  ) endorsement_summary`;
}
