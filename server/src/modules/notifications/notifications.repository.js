import { selectRows, sql } from '../../db/statements.js';
import { buildIsBlockedSql } from '../blocks/blocks.repository.js';

export function insertNotifications(
  db,
  { recipientIds, actorId = null, kind, outcome = null, targetType, targetId, replyId = null },
) {
  // FOR KEY SHARE skips a recipient whose account a concurrent transaction deletes.
  return selectRows(
    db,
    sql`INSERT INTO notifications (user_id, kind, outcome, target_type, target_id, reply_id)
        SELECT u.id, ${kind}, ${outcome}, ${targetType}, ${targetId}, ${replyId}
        FROM users u
        WHERE u.id = ANY(${recipientIds})
          AND u.id IS DISTINCT FROM ${actorId}
          AND NOT ${buildIsBlockedSql({ blockerId: sql`u.id`, blockedId: actorId })}
        FOR KEY SHARE OF u
        RETURNING id, user_id AS "userId"`,
  );
}
