import { buildRevisionSql } from '../../db/fragments.js';
import { join, selectRows, selectValue, sql } from '../../db/statements.js';

// The best plan depends on the words: the GIN index for rare ones, the date index for common ones.
export const CUSTOM_PLAN = { isPrepared: false };

export const RESULT_COLUMNS = sql`
  e.id, e.title, e.query_body AS "queryBody", e.advice_body AS "adviceBody",
  e.advice_author_profession AS "adviceAuthorProfession", e.category_id AS "categoryId",
  (SELECT name FROM categories WHERE id = e.category_id) AS "categoryName",
  e.accepted_at AS "acceptedAt", ${buildRevisionSql(sql`e.id`)} AS revision`;

export function buildCategoryConditionSql(categoryId) {
  return categoryId ? sql`e.category_id = ${categoryId}` : sql`true`;
}

/** Returns the relevance tiers, best first. No entry meets the conditions of two. */
function buildTiers({ strictTsquery, prefixTsquery, rowCount }) {
  if (!prefixTsquery) {
    return [{ condition: sql`true`, limit: rowCount }];
  }
  const inTitle = sql`e.title_keywords @@ ${strictTsquery}::tsquery`;
  const inKeywords = sql`e.keywords @@ ${strictTsquery}::tsquery`;
  const byPrefix = sql`e.keywords @@ ${prefixTsquery}::tsquery`;
  // The planner overestimates a rare keyword. Given a constant LIMIT on a large table, it would
  // expect early matches and scan the whole date index, so a subquery hides the value.
  const opaqueLimit = sql`(SELECT ${rowCount}::integer)`;

  const strictTiers = [
    { condition: inTitle, limit: rowCount },
    { condition: sql`${inKeywords} AND NOT ${inTitle}`, limit: opaqueLimit },
  ];
  if (prefixTsquery === strictTsquery) {
    return strictTiers;
  }
  return [
    ...strictTiers,
    { condition: sql`${byPrefix} AND NOT ${inKeywords}`, limit: opaqueLimit },
  ];
}

/** Empty tsqueries match every entry. */
export function listMatchingEntries(
  db,
  { strictTsquery, prefixTsquery, categoryId, offset, limit },
) {
  const tierSelects = buildTiers({ strictTsquery, prefixTsquery, rowCount: offset + limit }).map(
    (tier) => sql`(
      SELECT * FROM available_entries e
      WHERE ${tier.condition} AND ${buildCategoryConditionSql(categoryId)}
      ORDER BY e.accepted_at DESC, e.entry_number DESC LIMIT ${tier.limit}
    )`,
  );
  // PostgreSQL runs branches that have a LIMIT in order, and skips the rest once the page is full.
  // An outer ORDER BY would run them all.
  return selectRows(
    db,
    sql`SELECT ${RESULT_COLUMNS}
        FROM (
          SELECT * FROM (${join(tierSelects, ' UNION ALL ')}) tiers OFFSET ${offset} LIMIT ${limit}
        ) e`,
    CUSTOM_PLAN,
  );
}

/**
 * MATERIALIZED hides the LIMIT from the planner, which would otherwise expect an early match and
 * scan the table instead of the GIN index.
 */
export function buildCappedCountSql(select, maxCount) {
  return sql`(
    WITH matches AS MATERIALIZED (${select})
    SELECT count(*)::integer FROM (SELECT FROM matches LIMIT ${maxCount}) first_matches
  )`;
}

/** Returns the number of available entries that each tsquery matches, up to `maxCount`. */
export function countMatches(db, { tsqueries, categoryId, maxCount }) {
  const matches = sql`
    SELECT FROM available_entries e
    WHERE e.keywords @@ search.tsquery AND ${buildCategoryConditionSql(categoryId)}`;
  return selectValue(
    db,
    sql`SELECT ARRAY (
          SELECT ${buildCappedCountSql(matches, maxCount)}
          FROM unnest(${tsqueries}::tsquery[]) WITH ORDINALITY AS search (tsquery, position)
          ORDER BY position
        )`,
    CUSTOM_PLAN,
  );
}
