import { PAGE_SIZE } from '../../db/pagination.js';
import { selectRows, selectValue, sql } from '../../db/statements.js';

// The best plan depends on the words: the GIN index for rare ones, the date index for common ones.
export const CUSTOM_PLAN = { isPrepared: false };

export const RESULT_COLUMNS = sql`
  e.id, e.title, e.query_body AS "queryBody", e.advice_body AS "adviceBody",
  e.advice_author_profession AS "adviceAuthorProfession", e.category_id AS "categoryId",
  (SELECT name FROM categories WHERE id = e.category_id) AS "categoryName",
  e.accepted_at AS "acceptedAt"`;

export function buildCategoryConditionSql(categoryId) {
  return categoryId ? sql`e.category_id = ${categoryId}` : sql`true`;
}

/** Returns the conditions of the relevance tiers, best first. No entry meets two of them. */
export function buildTierConditions({ strictTsquery, prefixTsquery }) {
  if (!prefixTsquery) {
    return [sql`true`];
  }
  const inTitle = sql`e.title_keywords @@ ${strictTsquery}::tsquery`;
  const inKeywords = sql`e.keywords @@ ${strictTsquery}::tsquery`;
  const strictTiers = [inTitle, sql`${inKeywords} AND NOT ${inTitle}`];
  if (prefixTsquery === strictTsquery) {
    return strictTiers;
  }
  return [...strictTiers, sql`e.keywords @@ ${prefixTsquery}::tsquery AND NOT ${inKeywords}`];
}

export function listTierEntries(db, { tierCondition, categoryId, offset, limit }) {
  return selectRows(
    db,
    sql`SELECT ${RESULT_COLUMNS} FROM available_entries e
        WHERE ${tierCondition} AND ${buildCategoryConditionSql(categoryId)}
        ORDER BY e.accepted_at DESC, e.entry_number DESC
        OFFSET ${offset} LIMIT ${limit}`,
    CUSTOM_PLAN,
  );
}

export function countTierEntries(db, { tierCondition, categoryId }) {
  return selectValue(
    db,
    sql`SELECT count(*) FROM available_entries e
        WHERE ${tierCondition} AND ${buildCategoryConditionSql(categoryId)}`,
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

/** Returns the number of available entries that each tsquery matches, up to one page. */
export function countMatches(db, { tsqueries, categoryId }) {
  const matches = sql`
    SELECT FROM available_entries e
    WHERE e.keywords @@ search.tsquery AND ${buildCategoryConditionSql(categoryId)}`;
  return selectValue(
    db,
    sql`SELECT ARRAY (
          SELECT ${buildCappedCountSql(matches, PAGE_SIZE)}
          FROM unnest(${tsqueries}::tsquery[]) WITH ORDINALITY AS search (tsquery, position)
          ORDER BY position
        )`,
    CUSTOM_PLAN,
  );
}
