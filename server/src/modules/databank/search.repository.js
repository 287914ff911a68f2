import { buildIsWithdrawnSql, buildRevisionSql } from '../../db/fragments.js';
import { join, selectRows, selectValue, sql } from '../../db/statements.js';
import { CUSTOM_PLAN } from '../search/documents.repository.js';

// One statement sorts this many matches faster than a statement for each tier could read them.
const MAX_SORTED_MATCH_COUNT = 40;
const IS_WITHDRAWN = buildIsWithdrawnSql(sql`e.id`);

function buildCategoryConditionSql(categoryId) {
  return categoryId ? sql`e.category_id = ${categoryId}` : sql`true`;
}

function buildKeywordConditionSql(tsquery) {
  return tsquery ? sql`e.keywords @@ ${tsquery}::tsquery` : sql`true`;
}

function buildConditions({ strictTsquery, prefixTsquery, categoryId }) {
  return {
    inTitle: sql`e.title_keywords @@ ${strictTsquery}::tsquery`,
    inKeywords: buildKeywordConditionSql(strictTsquery),
    byPrefix: buildKeywordConditionSql(prefixTsquery),
    inCategory: buildCategoryConditionSql(categoryId),
  };
}

/** Returns every match in tier order, or null when there are more than MAX_SORTED_MATCH_COUNT. */
async function sortAllMatches(db, search) {
  const { inTitle, inKeywords, byPrefix, inCategory } = buildConditions(search);
  const matches = await selectRows(
    db,
    sql`SELECT e.id, NOT ${inKeywords} AS "isPrefixOnly"
        FROM (
          SELECT * FROM available_entries e WHERE ${byPrefix} AND ${inCategory}
          LIMIT ${MAX_SORTED_MATCH_COUNT + 1}
        ) e
        ORDER BY
          CASE WHEN ${IS_WITHDRAWN} THEN 4 WHEN ${inTitle} THEN 1 WHEN ${inKeywords} THEN 2 ELSE 3 END,
          e.accepted_at DESC, e.entry_number DESC`,
    CUSTOM_PLAN,
  );
  return matches.length > MAX_SORTED_MATCH_COUNT ? null : matches;
}

/** Reads one tier at a time, until it has `limit` matches after `offset`. No entry is in two tiers. */
async function listMatchesByTier(db, { offset, limit, ...search }) {
  const { inTitle, inKeywords, byPrefix, inCategory } = buildConditions(search);
  const currentTiers = search.prefixTsquery
    ? [inTitle, sql`${inKeywords} AND NOT ${inTitle}`]
    : [byPrefix];
  if (search.prefixTsquery !== search.strictTsquery) {
    currentTiers.push(sql`${byPrefix} AND NOT ${inKeywords}`);
  }
  const tiers = [
    ...currentTiers.map((tier) => sql`${tier} AND NOT ${IS_WITHDRAWN}`),
    sql`${byPrefix} AND ${IS_WITHDRAWN}`,
  ];

  let matches = [];
  let tierOffset = offset;
  for (const tier of tiers) {
    const tierEntries = sql`available_entries e WHERE ${tier} AND ${inCategory}`;
    const tierMatches = await selectRows(
      db,
      sql`SELECT e.id, NOT ${inKeywords} AS "isPrefixOnly" FROM ${tierEntries}
          ORDER BY e.accepted_at DESC, e.entry_number DESC
          LIMIT ${limit - matches.length} OFFSET ${tierOffset}`,
      CUSTOM_PLAN,
    );
    matches = matches.concat(tierMatches);
    if (matches.length === limit) {
      break;
    }
    const isTierSkipped = tierOffset > 0 && tierMatches.length === 0;
    const countStatement = sql`SELECT greatest(${tierOffset} - count(*), 0) FROM ${tierEntries}`;
    tierOffset = isTierSkipped ? await selectValue(db, countStatement, CUSTOM_PLAN) : 0;
  }
  return matches;
}

/**
 * Returns the `id` and `isPrefixOnly` of `limit` matches after `offset`. The tiers are title,
 * keywords, prefix only and withdrawn, each newest first. Empty tsqueries match every entry.
 * `isSelective` chooses the faster statements, and does not affect the result.
 */
export async function listMatches(db, search) {
  const allMatches = search.isSelective ? await sortAllMatches(db, search) : null;
  const { offset, limit } = search;
  return allMatches?.slice(offset, offset + limit) ?? listMatchesByTier(db, search);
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

export function buildCategoryEntryIdsSql(categoryId) {
  return sql`SELECT id FROM data_bank_entries WHERE category_id = ${categoryId}`;
}

/** Builds rankRelatedPosts' `eligiblePosts`. */
export function buildRelatableEntriesSql({ excludedEntryId, excludedTsquery }) {
  const conditions = [
    sql`NOT ${IS_WITHDRAWN}`,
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
