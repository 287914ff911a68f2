import { buildRevisionSql } from '../../db/fragments.js';
import { selectRows, sql } from '../../db/statements.js';

/** Returns the targets that are unavailable or have another revision, once each, in input order. */
export function listChangedTargets(db, targets) {
  // Scalar subqueries keep each check one primary key lookup. EXISTS can hash the whole table.
  return selectRows(
    db,
    sql`SELECT t.type AS "targetType", t.id AS "targetId"
        FROM unnest(
          ${targets.map(({ targetType }) => targetType)}::text[],
          ${targets.map(({ targetId }) => targetId)}::uuid[],
          ${targets.map(({ revision }) => revision)}::integer[]
        ) WITH ORDINALITY AS t (type, id, revision, position)
        WHERE t.revision <> ${buildRevisionSql(sql`t.id`)}
          OR CASE t.type
            WHEN 'query' THEN (SELECT id FROM visible_queries WHERE id = t.id)
            WHEN 'databank' THEN (SELECT id FROM available_entries WHERE id = t.id)
            WHEN 'hub' THEN (SELECT id FROM visible_hub_items WHERE id = t.id)
          END IS NULL
        GROUP BY t.type, t.id
        ORDER BY min(t.position)`,
  );
}
