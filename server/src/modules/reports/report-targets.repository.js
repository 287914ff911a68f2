import { executeStatement, selectRow, sql } from '../../db/statements.js';

// buildLockedRow names the row whose lock serializes writes to the target: for a reply, its query.
const SQL_BY_TARGET_TYPE = {
  query: {
    table: sql`queries`,
    erasure: sql`title = '', body = '', condition_tags = '[]'`,
    buildLockedRow: (id) => sql`queries WHERE id = ${id}`,
  },
  reply: {
    table: sql`replies`,
    erasure: sql`body = ''`,
    buildLockedRow: (id) => sql`queries WHERE id = (SELECT query_id FROM replies WHERE id = ${id})`,
  },
  hub: {
    table: sql`hub_items`,
    erasure: sql`title = '', summary = '', url = NULL`,
    buildLockedRow: (id) => sql`hub_items WHERE id = ${id}`,
  },
};

function updateTarget(db, { targetType, targetId }, assignments) {
  const { table } = SQL_BY_TARGET_TYPE[targetType];
  return executeStatement(db, sql`UPDATE ${table} SET ${assignments} WHERE id = ${targetId}`);
}

/** Locks and returns the target's content in any state. Undefined when its author deleted it. */
export async function findContentForUpdate(client, { targetType, targetId }) {
  const { buildLockedRow } = SQL_BY_TARGET_TYPE[targetType];
  await executeStatement(client, sql`SELECT FROM ${buildLockedRow(targetId)} FOR NO KEY UPDATE`);
  return selectRow(
    client,
    sql`SELECT id, entry_id AS "entryId", author_id AS "authorId", full_text AS "fullText",
          is_visible AS "isVisible", is_removed AS "isRemoved", body = '' AS "isErased"
        FROM report_targets WHERE type = ${targetType} AND id = ${targetId}`,
  );
}

export function setTargetHidden(db, target, isHidden) {
  return updateTarget(db, target, sql`hidden_by_reports = ${isHidden}`);
}

export function markTargetRemoved(db, target) {
  return updateTarget(db, target, sql`state = 'removed', hidden_by_reports = false`);
}

export function eraseTargetText(db, target) {
  return updateTarget(db, target, SQL_BY_TARGET_TYPE[target.targetType].erasure);
}
