import {
  buildAuthorSql,
  buildEndorsementJoinSql,
  buildHasNoticeSql,
  buildIsBlockedSql,
  buildNoticesSql,
  buildRevisionSql,
} from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRow, selectValue, sql } from '../../db/statements.js';

const SORT_KEYS = [createTimestampKey('r.created_at'), createIdKey('r.id')];

/** Builds the column list and FROM clause of the API's Reply. */
function buildReplySql(viewerId) {
  const hasNotice = sql`r.accepted AND ${buildHasNoticeSql(sql`r.query_id`)}`;
  return sql`
    r.id, r.query_id AS "queryId", r.author_id AS "authorId",
    ${buildAuthorSql(sql`r.author_id`)} AS author, r.author_profession AS "authorProfession",
    r.body, r.accepted, r.state, r.version, r.edited_at AS "editedAt", r.created_at AS "createdAt",
    ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`r.author_id` })} AS "isAuthorBlocked",
    CASE WHEN r.accepted THEN ${buildNoticesSql(sql`r.query_id`)} ELSE '[]' END AS notices,
    r.accepted AND (SELECT hidden FROM data_bank_entries WHERE id = r.query_id) AS "isEntryHidden",
    endorsement_summary.*
    FROM visible_replies r
    ${buildEndorsementJoinSql({ replyIdColumn: sql`r.id`, viewerId, hasNotice })}`;
}

export function listRepliesByQuery(db, { queryId, viewerId, cursor }) {
  return selectPage(db, {
    select: sql`SELECT ${buildReplySql(viewerId)}`,
    conditions: [sql`r.query_id = ${queryId}`],
    order: { direction: 'ASC', keys: SORT_KEYS },
    cursor,
  });
}

export function listRepliesByAuthor(db, { authorId, cursor }) {
  return selectPage(db, {
    select: sql`
      SELECT (SELECT title FROM queries WHERE id = r.query_id) AS "queryTitle",
        ${buildRevisionSql(sql`r.query_id`)} AS "queryRevision",
        ${buildReplySql(authorId)}`,
    conditions: [sql`r.author_id = ${authorId}`],
    order: { direction: 'DESC', keys: SORT_KEYS },
    cursor,
  });
}

export function findReplyById(db, { replyId, viewerId }) {
  return selectRow(db, sql`SELECT ${buildReplySql(viewerId)} WHERE r.id = ${replyId}`);
}

/** Also finds the query of a removed or hidden reply. */
export function findQueryIdByReplyId(db, replyId) {
  return selectValue(db, sql`SELECT query_id FROM replies WHERE id = ${replyId}`);
}

/** Returns false when the id already exists. */
export async function insertReply(db, { id, queryId, authorId, body }) {
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO replies (id, query_id, author_id, author_profession, body)
        SELECT ${id}, ${queryId}, id, profession, ${body} FROM users WHERE id = ${authorId}
        ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export function updateReplyBody(db, { replyId, body }) {
  return executeStatement(
    db,
    sql`UPDATE replies SET body = ${body}, version = version + 1, edited_at = clock_timestamp()
        WHERE id = ${replyId}`,
  );
}

export function markReplyAccepted(db, replyId) {
  return executeStatement(db, sql`UPDATE replies SET accepted = true WHERE id = ${replyId}`);
}

export function deleteReplyById(db, replyId) {
  return executeStatement(db, sql`DELETE FROM replies WHERE id = ${replyId}`);
}

/** Every instance receives the event when `client` commits. Triggers publish the other events. */
export function publishReplyCreated(client, { queryId, replyId }) {
  return executeStatement(
    client,
    sql`SELECT publish_realtime_event('reply.created', ${JSON.stringify({ queryId, replyId })})`,
  );
}

export function setReplyHiddenByReports(db, replyId, isHidden) {
  return executeStatement(
    db,
    sql`UPDATE replies SET hidden_by_reports = ${isHidden} WHERE id = ${replyId}`,
  );
}

export function markReplyRemoved(db, replyId) {
  return executeStatement(
    db,
    sql`UPDATE replies SET state = 'removed', hidden_by_reports = false WHERE id = ${replyId}`,
  );
}

export function eraseReplyText(db, replyId) {
  return executeStatement(db, sql`UPDATE replies SET body = '' WHERE id = ${replyId}`);
}
