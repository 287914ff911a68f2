import { buildIsAnyIdSql, buildIsBlockedSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRows, sql } from '../../db/statements.js';
import { SELECT_NOTIFICATIONS } from './notification-select.js';

const SORT_KEYS = [createTimestampKey('n.created_at'), createIdKey('n.id')];

/** Returns the new notifications' ids. */
export async function insertNotifications(db, notification) {
  const { recipientIds, actorId = null, kind, targetType, targetId, createdAt } = notification;
  const { outcome = null, reason = null, replyId = null, noticeId = null } = notification;
  // FOR KEY SHARE skips a recipient whose account a concurrent transaction deletes.
  const rows = await selectRows(
    db,
    sql`INSERT INTO notifications (
          user_id, kind, outcome, reason, target_type, target_id, reply_id, notice_id, created_at
        )
        SELECT u.id, ${kind}, ${outcome}, ${reason}, ${targetType}, ${targetId}, ${replyId},
          ${noticeId}, coalesce(${createdAt}, clock_timestamp())
        FROM users u
        WHERE ${buildIsAnyIdSql(sql`u.id`, recipientIds)}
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
  return selectRows(
    db,
    sql`${SELECT_NOTIFICATIONS} WHERE ${buildIsAnyIdSql(sql`n.id`, notificationIds)}`,
  );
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

/** Marks the thread notifications of `queryId` read, except those of replies after `lastReplyId`. */
export function markQueryNotificationsRead(db, { queryId, userId, lastReplyId }) {
  return executeStatement(
    db,
    sql`UPDATE notifications n SET read = true
        WHERE n.user_id = ${userId} AND n.target_id = ${queryId} AND NOT n.read
          AND n.kind IN ('reply', 'help_request', 'accept_reminder')
          AND NOT EXISTS (
            SELECT FROM replies r
            WHERE r.id = n.reply_id AND r.is_visible AND r.created_at > coalesce(
              (SELECT created_at FROM replies WHERE id = ${lastReplyId} AND query_id = ${queryId}),
              '-infinity'
            )
          )`,
  );
}

export function markAllNotificationsRead(db, userId) {
  return executeStatement(
    db,
    sql`UPDATE notifications SET read = true WHERE user_id = ${userId} AND NOT read`,
  );
}
