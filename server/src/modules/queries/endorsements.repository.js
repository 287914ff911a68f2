import { executeStatement, selectRows, sql } from '../../db/statements.js';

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

/** Returns the user ids of the deleted endorsements. */
export async function deleteReplyEndorsements(db, replyId) {
  const rows = await selectRows(
    db,
    sql`DELETE FROM endorsements WHERE reply_id = ${replyId} RETURNING user_id AS "userId"`,
  );
  return rows.map(({ userId }) => userId);
}
