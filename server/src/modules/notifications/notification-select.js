// A notifications row stores only ids. These fragments join what its recipient may see at read time.
import { buildHasNoticeSql, buildIsoTimestampSql } from '../../db/fragments.js';
import { sql } from '../../db/statements.js';

function buildPostTargetSql({ type, view, targetId = sql`n.target_id` }) {
  return sql`(
    SELECT json_build_object('type', ${type}::text, 'id', id, 'title', title)
    FROM ${view} WHERE id = ${targetId}
  )`;
}

// A notification about a reply opens its query while the reply is visible. An advice_notice opens
// its query when the entry is unavailable.
const TARGET_QUERY_ID = sql`
  CASE
    WHEN n.target_type = 'reply' OR n.reply_id IS NOT NULL THEN r.query_id
    ELSE n.target_id
  END`;

const SCREEN_TARGET_TYPE = sql`
  CASE n.outcome WHEN 'urgent_report' THEN 'reports' WHEN 'daily_summary' THEN 'moderation' ELSE 'user' END`;

const TARGET = sql`
  CASE
    WHEN n.target_type = 'user' OR n.kind = 'moderation_alert'
      THEN json_build_object('type', ${SCREEN_TARGET_TYPE}, 'id', n.target_id, 'title', NULL)
    WHEN n.target_type = 'hub'
      THEN ${buildPostTargetSql({ type: 'hub', view: sql`visible_hub_items` })}
    ELSE coalesce(
      CASE WHEN n.target_type = 'databank'
        THEN ${buildPostTargetSql({ type: 'databank', view: sql`available_entries` })}
      END,
      CASE WHEN n.kind <> 'accepted'
        THEN ${buildPostTargetSql({ type: 'query', view: sql`visible_queries`, targetId: TARGET_QUERY_ID })}
      END
    )
  END`;

/** `post` is a query or a hub item. Erasure sets its title to the empty string. */
function buildSubjectJsonSql(categoryName) {
  return sql`json_build_object(
    'title', CASE WHEN post.is_visible OR post.author_id = n.user_id THEN nullif(post.title, '') END,
    'categoryName', ${categoryName},
    'postedAt', ${buildIsoTimestampSql(sql`post.created_at`)}
  )`;
}

const SUBJECT = sql`
  CASE
    WHEN n.kind NOT IN ('advice_notice', 'report_outcome', 'help_request') THEN NULL
    WHEN n.target_type = 'hub' THEN (
      SELECT ${buildSubjectJsonSql(sql`NULL`)} FROM hub_items post WHERE post.id = n.target_id
    )
    ELSE (
      SELECT ${buildSubjectJsonSql(sql`(SELECT name FROM categories WHERE id = post.category_id)`)}
      FROM queries post
      WHERE post.id = CASE n.target_type
        WHEN 'reply' THEN (SELECT query_id FROM replies WHERE id = n.target_id)
        ELSE n.target_id
      END
    )
  END`;

export const SELECT_NOTIFICATIONS = sql`
  SELECT n.id, n.user_id AS "userId", n.kind, n.outcome, n.reason, n.target_type AS "targetType",
    n.target_id AS "targetId", n.reply_id AS "replyId", n.read, n.created_at AS "createdAt",
    ${TARGET} AS target, ${SUBJECT} AS subject,
    (SELECT name FROM users WHERE id = r.author_id) AS "replyAuthorName",
    (SELECT author_id = n.user_id FROM queries WHERE id = n.target_id) AS "isOwnQuery",
    n.kind = 'advice_notice' AND (
      SELECT author_id = n.user_id FROM replies WHERE query_id = n.target_id AND accepted
    ) AS "isOwnAdvice",
    n.outcome = 'restored' AND ${buildHasNoticeSql(sql`n.target_id`)} AS "hasNotice",
    (SELECT body IS NULL FROM notices WHERE id = n.notice_id) AS "isNoticeErased"
  FROM notifications n
  LEFT JOIN LATERAL (
    SELECT query_id, author_id FROM visible_replies
    WHERE id = CASE n.target_type WHEN 'reply' THEN n.target_id ELSE n.reply_id END
    LIMIT 1
  ) r ON true`;
