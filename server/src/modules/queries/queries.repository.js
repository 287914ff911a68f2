import {
  buildAuthorSql,
  buildIsBlockedSql,
  buildIsBookmarkedSql,
  buildIsoTimestampSql,
  buildRevisionSql,
} from '../../db/fragments.js';
import { createIdKey, createTimestampKey } from '../../db/pagination.js';
import { executeStatement, selectRow, selectRows, selectValue, sql } from '../../db/statements.js';
import { selectSearchPage } from '../search/documents.repository.js';

const OPEN_THEN_NEWEST_FIRST = {
  direction: 'DESC',
  keys: [
    { column: 'q.state', field: 'state', isValid: (state) => ['open', 'resolved'].includes(state) },
    createTimestampKey('q.created_at'),
    createIdKey('q.id'),
  ],
};

const STORED_COLUMNS = sql`
  q.id, q.author_id AS "authorId", q.title, q.body, q.category_id AS "categoryId",
  q.condition_tags AS "conditionTags", q.care_setting AS "careSetting", q.state, q.version,
  q.reply_count AS "replyCount", q.accepted_reply_id AS "acceptedReplyId",
  q.edited_at AS "editedAt", q.created_at AS "createdAt", q.updated_at AS "updatedAt"`;

const QUERY_COLUMNS = sql`
  ${STORED_COLUMNS}, ${buildAuthorSql(sql`q.author_id`)} AS author,
  (SELECT name FROM categories WHERE id = q.category_id) AS "categoryName",
  CASE WHEN q.state = 'resolved'
    THEN (SELECT status FROM accepted_advice WHERE entry_id = q.id)
  END AS "adviceStatus",
  ${buildRevisionSql(sql`q.id`)} AS revision`;

/** Builds the API's `newReplies` of query `q`. A reply is new while its notification is unread. */
function buildNewRepliesSql(viewerId) {
  return sql`(
    SELECT json_build_object(
      'count', count(*), 'since', ${buildIsoTimestampSql(sql`min(r.created_at)`)}
    )
    FROM notifications n JOIN replies r ON r.id = n.reply_id AND r.is_visible
    WHERE n.user_id = ${viewerId} AND n.target_id = q.id AND NOT n.read AND n.kind = 'reply'
    HAVING count(*) > 0
  )`;
}

function buildDetailSelectSql(viewerId) {
  const bookmark = { userId: viewerId, targetType: 'query', targetIdColumn: sql`q.id` };
  return sql`
    SELECT ${QUERY_COLUMNS}, ${buildIsBookmarkedSql(bookmark)} AS "isBookmarked",
      ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`q.author_id` })} AS "isAuthorBlocked",
      EXISTS (
        SELECT FROM subscriptions WHERE query_id = q.id AND user_id = ${viewerId}
      ) AS "isSubscribed",
      ${buildNewRepliesSql(viewerId)} AS "newReplies",
      CASE WHEN q.author_id = ${viewerId}
        THEN (SELECT count(*) FROM help_requests WHERE query_id = q.id)
      END AS "askedCount",
      EXISTS (SELECT FROM available_entries WHERE id = q.id) AS "isEntryAvailable"
    FROM visible_queries q`;
}

export function listQueries(
  db,
  { viewerId, category, categoryIds, state, authorId, unanswered, tsquery, cursor },
) {
  const page = {
    search: { targetType: 'query', idColumn: sql`q.id`, tsquery },
    select: sql`
      SELECT ${QUERY_COLUMNS}, ${buildNewRepliesSql(viewerId)} AS "newReplies"
      FROM visible_queries q`,
    conditions: [
      sql`NOT ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`q.author_id` })}`,
      category && sql`q.category_id = ${category}`,
      categoryIds && sql`q.category_id = ANY (${categoryIds})`,
      state && sql`q.state = ${state}`,
      authorId && sql`q.author_id = ${authorId}`,
      unanswered && sql`q.is_unanswered`,
    ],
    order: OPEN_THEN_NEWEST_FIRST,
    cursor,
  };
  // The best index depends on the share of queries that categoryIds covers.
  return selectSearchPage(db, page, { isPrepared: !categoryIds });
}

export const OPEN_QUERY_IDS_SELECT = sql`SELECT id FROM queries WHERE state = 'open'`;

/** Builds rankRelatedPosts' `eligiblePosts`. */
export function buildOpenQueriesSql(viewerId) {
  const isBlocked = buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`q.author_id` });
  return sql`SELECT q.id, q.created_at AS posted_at FROM visible_queries q
    WHERE q.state = 'open' AND NOT ${isBlocked}`;
}

export function listQueriesByIds(db, { queryIds, viewerId }) {
  return selectRows(db, sql`${buildDetailSelectSql(viewerId)} WHERE q.id = ANY(${queryIds})`);
}

export function findQueryDetail(db, { queryId, viewerId }) {
  return selectRow(db, sql`${buildDetailSelectSql(viewerId)} WHERE q.id = ${queryId}`);
}

export function isQueryVisible(db, queryId) {
  return selectValue(db, sql`SELECT EXISTS (SELECT FROM visible_queries WHERE id = ${queryId})`);
}

export function findQueryForUpdate(client, queryId) {
  return selectRow(
    client,
    sql`SELECT ${STORED_COLUMNS} FROM visible_queries q WHERE q.id = ${queryId} FOR NO KEY UPDATE`,
  );
}

/** Returns false when the id already exists. */
export async function insertQuery(db, query) {
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO queries (id, author_id, title, body, category_id, condition_tags, care_setting)
        VALUES (
          ${query.id}, ${query.authorId}, ${query.title}, ${query.body}, ${query.categoryId},
          ${JSON.stringify(query.conditionTags)}, ${query.careSetting}
        )
        ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

export function updateQueryContent(db, query) {
  return executeStatement(
    db,
    sql`UPDATE queries
        SET title = ${query.title}, body = ${query.body}, category_id = ${query.categoryId},
          condition_tags = ${JSON.stringify(query.conditionTags)},
          care_setting = ${query.careSetting}, version = version + 1, updated_at = now(),
          edited_at = CASE
            WHEN title = ${query.title} AND body = ${query.body} THEN edited_at
            ELSE clock_timestamp()
          END
        WHERE id = ${query.id}`,
  );
}

export function markQueryResolved(db, { queryId, replyId }) {
  return executeStatement(
    db,
    sql`UPDATE queries SET state = 'resolved', accepted_reply_id = ${replyId}, updated_at = now()
        WHERE id = ${queryId}`,
  );
}

/** Returns false when the query has a reply, visible or not, or an open report. */
export async function deleteUnreferencedQuery(db, queryId) {
  const { rowCount } = await executeStatement(
    db,
    sql`DELETE FROM queries q
        WHERE q.id = ${queryId}
          AND NOT EXISTS (SELECT FROM replies WHERE query_id = q.id)
          AND NOT EXISTS (
            SELECT FROM reports WHERE target_type = 'query' AND target_id = q.id AND state = 'open'
          )`,
  );
  return rowCount === 1;
}

/** Locks the queries that the user wrote or replied to, in an order that all callers share. */
export function lockUserQueries(client, userId) {
  return executeStatement(
    client,
    sql`SELECT FROM queries
        WHERE id IN (
          SELECT id FROM queries WHERE author_id = ${userId}
          UNION SELECT query_id FROM replies WHERE author_id = ${userId}
        )
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function setQueryHiddenByReports(db, queryId, isHidden) {
  return executeStatement(
    db,
    sql`UPDATE queries SET hidden_by_reports = ${isHidden} WHERE id = ${queryId}`,
  );
}

export function markQueryRemoved(db, queryId) {
  return executeStatement(
    db,
    sql`UPDATE queries SET state = 'removed', hidden_by_reports = false WHERE id = ${queryId}`,
  );
}

export function eraseQueryText(db, queryId) {
  return executeStatement(
    db,
    sql`UPDATE queries SET title = '', body = '', condition_tags = '[]' WHERE id = ${queryId}`,
  );
}
