import { executeStatement, sql } from '../../db/statements.js';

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

export function insertEndorsement(db, { replyId, userId }) {
  return executeStatement(
    db,
    sql`INSERT INTO endorsements (reply_id, user_id) VALUES (${replyId}, ${userId})
        ON CONFLICT DO NOTHING`,
  );
}

export function deleteEndorsement(db, { replyId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM endorsements WHERE reply_id = ${replyId} AND user_id = ${userId}`,
  );
}
