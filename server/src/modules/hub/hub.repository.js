import {
  buildAuthorSql,
  buildIsBlockedSql,
  buildIsBookmarkedSql,
  buildRevisionSql,
} from '../../db/fragments.js';
import { createIdKey, createTimestampKey } from '../../db/pagination.js';
import { executeStatement, selectRow, selectRows, sql } from '../../db/statements.js';
import { selectSearchPage } from '../search/documents.repository.js';

const STORED_COLUMNS = sql`
  h.id, h.author_id AS "authorId", h.title, h.type, h.therapeutic_area AS "therapeuticArea",
  h.summary, h.url, h.state, h.version, h.edited_at AS "editedAt", h.created_at AS "createdAt"`;

const HUB_ITEM_COLUMNS = sql`
  ${STORED_COLUMNS}, ${buildAuthorSql(sql`h.author_id`)} AS author,
  ${buildRevisionSql(sql`h.id`)} AS revision`;

function buildDetailSelectSql(viewerId) {
  const bookmark = { userId: viewerId, targetType: 'hub', targetIdColumn: sql`h.id` };
  return sql`
    SELECT ${HUB_ITEM_COLUMNS}, ${buildIsBookmarkedSql(bookmark)} AS "isBookmarked",
      ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`h.author_id` })} AS "isAuthorBlocked"
    FROM visible_hub_items h`;
}

export function listHubItems(db, { viewerId, therapeuticArea, type, authorId, tsquery, cursor }) {
  return selectSearchPage(db, {
    search: { targetType: 'hub', idColumn: sql`h.id`, tsquery },
    select: sql`SELECT ${HUB_ITEM_COLUMNS} FROM visible_hub_items h`,
    conditions: [
      sql`NOT ${buildIsBlockedSql({ blockerId: viewerId, blockedId: sql`h.author_id` })}`,
      therapeuticArea && sql`h.therapeutic_area = ${therapeuticArea}`,
      type && sql`h.type = ${type}`,
      authorId && sql`h.author_id = ${authorId}`,
    ],
    order: { direction: 'DESC', keys: [createTimestampKey('h.created_at'), createIdKey('h.id')] },
    cursor,
  });
}

export function listHubItemsByIds(db, { hubItemIds, viewerId }) {
  return selectRows(db, sql`${buildDetailSelectSql(viewerId)} WHERE h.id = ANY(${hubItemIds})`);
}

export function findHubItemDetail(db, { hubItemId, viewerId }) {
  return selectRow(db, sql`${buildDetailSelectSql(viewerId)} WHERE h.id = ${hubItemId}`);
}

export function findHubItemForUpdate(client, hubItemId) {
  return selectRow(
    client,
    sql`SELECT ${STORED_COLUMNS} FROM visible_hub_items h WHERE h.id = ${hubItemId} FOR UPDATE`,
  );
}

/** Returns false when the id already exists. */
export async function insertHubItem(db, hubItem) {
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO hub_items (id, author_id, title, type, therapeutic_area, summary, url)
        VALUES (
          ${hubItem.id}, ${hubItem.authorId}, ${hubItem.title}, ${hubItem.type},
          ${hubItem.therapeuticArea}, ${hubItem.summary}, ${hubItem.url}
        )
        ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

export function updateHubItemContent(db, { id, title, type, therapeuticArea, summary, url }) {
  return executeStatement(
    db,
    sql`UPDATE hub_items
        SET title = ${title}, type = ${type}, therapeutic_area = ${therapeuticArea},
          summary = ${summary}, url = ${url}, version = version + 1,
          edited_at = CASE
            WHEN title = ${title} AND summary = ${summary} AND url IS NOT DISTINCT FROM ${url}
            THEN edited_at
            ELSE now()
          END
        WHERE id = ${id}`,
  );
}

export function deleteHubItemById(db, hubItemId) {
  return executeStatement(db, sql`DELETE FROM hub_items WHERE id = ${hubItemId}`);
}

export function setHubItemHiddenByReports(db, hubItemId, isHidden) {
  return executeStatement(
    db,
    sql`UPDATE hub_items SET hidden_by_reports = ${isHidden} WHERE id = ${hubItemId}`,
  );
}

export function markHubItemRemoved(db, hubItemId) {
  return executeStatement(
    db,
    sql`UPDATE hub_items SET state = 'removed', hidden_by_reports = false WHERE id = ${hubItemId}`,
  );
}

export function eraseHubItemText(db, hubItemId) {
  return executeStatement(
    db,
    sql`UPDATE hub_items SET title = '', summary = '', url = NULL WHERE id = ${hubItemId}`,
  );
}
