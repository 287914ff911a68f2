import { buildIsWithdrawnSql, buildRevisionSql } from '../../db/fragments.js';
import { join, selectRows, selectValue, sql } from '../../db/statements.js';
import { CUSTOM_PLAN } from '../search/documents.repository.js';

const IS_WITHDRAWN = buildIsWithdrawnSql(sql`e.id`);

function buildCategoryConditionSql(categoryId) {
  return categoryId ? sql`e.category_id = ${categoryId}` : sql`true`;
}

function buildKeywordConditionSql(tsquery) {
  return tsquery ? sql`e.keywords @@ ${tsquery}::tsquery` : sql`true`;
}

/** Returns the conditions of the relevance tiers, best first. No entry meets two of them. */
export function listTiers({ strictTsquery, prefixTsquery }) {
  const inTitle = sql`e.title_keywords @@ ${strictTsquery}::tsquery`;
  const inKeywords = buildKeywordConditionSql(strictTsquery);
  const byPrefix = buildKeywordConditionSql(prefixTsquery);

  const currentTiers = prefixTsquery
    ? [inTitle, sql`${inKeywords} AND NOT ${inTitle}`]
    : [byPrefix];
  if (prefixTsquery !== strictTsquery) {
    currentTiers.push(sql`${byPrefix} AND NOT ${inKeywords}`);
  }
  return [
    ...currentTiers.map((tier) => sql`${tier} AND NOT ${IS_WITHDRAWN}`),
    sql`${byPrefix} AND ${IS_WITHDRAWN}`,
  ];
}

/** Returns the `id` and `isPrefixOnly` of the newest entries of `tier`. */
export function listTierMatches(db, { tier, strictTsquery, categoryId, limit }) {
  return selectRows(
    db,
    sql`SELECT e.id, NOT ${buildKeywordConditionSql(strictTsquery)} AS "isPrefixOnly"
        FROM available_entries e WHERE ${tier} AND ${buildCategoryConditionSql(categoryId)}
        ORDER BY e.accepted_at DESC, e.entry_number DESC LIMIT ${limit}`,
    CUSTOM_PLAN,
  );
}

/** Returns the number of available entries that each tsquery matches, up to `maxCount`. */
export function countMatches(db, { tsqueries, categoryId, maxCount }) {
  const counts = tsqueries.map(
    (tsquery) => sql`(
      SELECT count(*) FROM (
        SELECT FROM available_entries e
        WHERE ${buildKeywordConditionSql(tsquery)} AND ${buildCategoryConditionSql(categoryId)}
        LIMIT ${maxCount}
      ) matches
    )`,
  );
  return selectValue(db, sql`SELECT ARRAY[${join(counts)}]::integer[]`, CUSTOM_PLAN);
}

/** Builds rankRelatedPosts' `eligiblePosts`. */
export function buildRelatableEntriesSql({ categoryId, excludedEntryId, excludedTsquery }) {
  const conditions = [
    sql`NOT ${IS_WITHDRAWN}`,
    buildCategoryConditionSql(categoryId),
    excludedEntryId && sql`e.id <> ${excludedEntryId}`,
    excludedTsquery && sql`NOT ${buildKeywordConditionSql(excludedTsquery)}`,
  ];
  return sql`SELECT e.id, e.accepted_at AS posted_at FROM available_entries e
    WHERE ${join(conditions.filter(Boolean), ' AND ')}`;
}

export function listNewestEntryRevisions(db, limit) {
  return selectRows(
    db,
    sql`SELECT e.id, ${buildRevisionSql(sql`e.id`)} AS revision FROM available_entries e
        ORDER BY e.accepted_at DESC, e.entry_number DESC LIMIT ${limit}`,
  );
}
