import { buildIsBlockedSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRows, sql } from '../../db/statements.js';

const SORT_KEYS = [createTimestampKey('n.created_at'), createIdKey('n.id')];

function buildTargetSql({ type, view, targetId = sql`n.target_id` }) {
  return sql`(
    SELECT json_build_object('type', ${type}::text, 'id', id, 'title', title)
    FROM ${view} WHERE id = ${targetId}
  )`;
}

// A notification about a reply opens the reply's query, and only while the reply is visible.
const QUERY_ID = sql`
  CASE WHEN n.target_type = 'query' AND n.reply_id IS NULL THEN n.target_id ELSE r.query_id END`;

const SELECT_NOTIFICATIONS = sql`
  SELECT n.id, n.user_id AS "userId", n.kind, n.outcome, n.target_type AS "targetType",
    n.target_id AS "targetId", n.reply_id AS "replyId", n.read, n.created_at AS "createdAt",
    (SELECT name FROM users WHERE id = r.author_id) AS "replyAuthorName",
    (SELECT author_id = n.user_id FROM queries WHERE id = n.target_id) AS "isOwnQuery",
    CASE n.target_type
      WHEN 'user' THEN json_build_object('type', 'user', 'id', n.target_id, 'title', NULL)
      WHEN 'databank' THEN ${buildTargetSql({ type: 'databank', view: sql`available_entries` })}
      WHEN 'hub' THEN ${buildTargetSql({ type: 'hub', view: sql`visible_hub_items` })}
      ELSE ${buildTargetSql({ type: 'query', view: sql`visible_queries`, targetId: QUERY_ID })}
    END AS target
  FROM notifications n
  LEFT JOIN LATERAL (
    SELECT query_id, author_id FROM visible_replies
    WHERE id = CASE n.target_type WHEN 'reply' THEN n.target_id ELSE n.reply_id END
    LIMIT 1
  ) r ON true`;

/** Returns the new notifications' ids. */
export async function insertNotifications(
  db,
  { recipientIds, actorId = null, kind, outcome = null, targetType, targetId, replyId = null },
) {
  // FOR KEY SHARE skips a recipient whose account a concurrent transaction deletes.
  const rows = await selectRows(
    db,
    sql`INSERT INTO notifications (user_id, kind, outcome, target_type, target_id, reply_id)
        SELECT u.id, ${kind}, ${outcome}, ${targetType}, ${targetId}, ${replyId}
        FROM users u
        WHERE u.id = ANY(${recipientIds})
          AND u.id IS DISTINCT FROM ${actorId}
          AND NOT ${buildIsBlockedSql({ blockerId: sql`u.id`, blockedId: actorId })}
        FOR KEY SHARE OF u
        RETURNING id`,
  );
  return rows.map(({ id }) => id);
}

export function listNotificationsByUser(db, { userId, cursor }) {
  return selectPage(db, {
    select: SELECT_NOTIFICATIONS,
    conditions: [sql`n.user_id = ${userId}`],
    order: { direction: 'DESC', keys: SORT_KEYS },
    cursor,
  });
}

export function listNotificationsByIds(db, notificationIds) {
  return selectRows(db, sql`${SELECT_NOTIFICATIONS} WHERE n.id = ANY(${notificationIds})`);
}

/** Returns a Map from each of `userIds` to that user's unread count. */
export async function countUnreadNotifications(db, userIds) {
  const rows = await selectRows(
    db,
    sql`SELECT u.id, (SELECT count(*) FROM notifications WHERE user_id = u.id AND NOT read)
        FROM unnest(${userIds}::uuid[]) AS u (id)`,
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
}

/** Returns false when `userId` has no such notification. */
export async function markNotificationRead(db, { notificationId, userId }) {
  const { rowCount } = await executeStatement(
    db,
    sql`UPDATE notifications SET read = true WHERE id = ${notificationId} AND user_id = ${userId}`,
  );
  return rowCount === 1;
}

export function markAllNotificationsRead(db, userId) {
  return executeStatement(
    db,
    sql`UPDATE notifications SET read = true WHERE user_id = ${userId} AND NOT read`,
  );
}
