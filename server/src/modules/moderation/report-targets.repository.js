import { executeStatement, selectRow, sql } from '../../db/statements.js';

// The row whose lock serializes writes to each targetType. For a reply, it is the reply's query.
const LOCKED_ROW_BUILDERS = {
  query: (id) => sql`queries WHERE id = ${id}`,
  reply: (id) => sql`queries WHERE id = (SELECT query_id FROM replies WHERE id = ${id})`,
  hub: (id) => sql`hub_items WHERE id = ${id}`,
};

/** The version of a post, selected from `report_targets t`. */
export const TARGET_VERSION_COLUMN = sql`
  CASE t.type
    WHEN 'query' THEN (SELECT version FROM queries WHERE id = t.id)
    WHEN 'reply' THEN (SELECT version FROM replies WHERE id = t.id)
    WHEN 'hub' THEN (SELECT version FROM hub_items WHERE id = t.id)
  END AS version`;

/** Locks and returns the target's content in any state. Undefined when its author deleted it. */
export async function findContentForUpdate(client, { targetType, targetId }) {
  const buildLockedRow = LOCKED_ROW_BUILDERS[targetType];
  await executeStatement(client, sql`SELECT FROM ${buildLockedRow(targetId)} FOR NO KEY UPDATE`);
  return selectRow(
    client,
    sql`SELECT id, entry_id AS "entryId", author_id AS "authorId", full_text AS "fullText",
          is_visible AS "isVisible", is_removed AS "isRemoved", body = '' AS "isErased",
          query_id AS "queryId", ${TARGET_VERSION_COLUMN},
          (SELECT state = 'removed' FROM queries WHERE id = t.query_id) AS "isQueryRemoved",
          (
            SELECT c.name FROM queries q JOIN categories c ON c.id = q.category_id
            WHERE q.id = t.query_id
          ) AS "categoryName"
        FROM report_targets t WHERE type = ${targetType} AND id = ${targetId}`,
  );
}
