import { join, selectRows, sql } from '../../db/statements.js';
import { formatLexeme } from '../../text/search/tsquery.js';
import { CUSTOM_PLAN, getDocumentTable } from './documents.repository.js';

const MAX_ROW_COUNT = 40;
// ts_rank's weights for D, C, B and A. Documents use A for titles and tags, and D for other text.
const FIELD_WEIGHTS = sql`'{0.7, 0, 0, 1}'::float4[]`;
const TITLE_TERMS = sql`ts_filter(terms, '{a}')`;
// A document with this many terms scores half of what the shortest document would.
const HALF_SCORE_TERM_COUNT = 200;

function buildCandidateIdsSql(documents, { tsqueries, scopeIds, maxCount }) {
  const conditions = [
    ...tsqueries.text.map((tsquery) => sql`terms @@ ${tsquery}::tsquery`),
    ...tsqueries.title.map((tsquery) => sql`${TITLE_TERMS} @@ ${tsquery}::tsquery`),
  ];
  const inScope = scopeIds ? sql`id IN (${scopeIds})` : sql`true`;
  const selects = conditions.map(
    (condition) =>
      sql`(SELECT id FROM ${documents} WHERE ${condition} AND ${inScope} LIMIT ${maxCount})`,
  );
  return join(selects, ' UNION ');
}

function buildScoreSql(scoredTerms) {
  const termScores = scoredTerms.map(
    ({ term, weight }) =>
      sql`${weight}::float8 * ts_rank(${FIELD_WEIGHTS}, terms, ${formatLexeme(term)}::tsquery)`,
  );
  return sql`(${join(termScores, ' + ')}) / (1 + length(terms) / ${HALF_SCORE_TERM_COUNT}::float8)`;
}

/**
 * Returns the `id`, `score`, `matchedTerms` and `titleTerms` of the best documents, ties newest
 * first. `titleTerms` are the matched terms of the title and the tags.
 *
 * @param {object} search
 * @param search.eligiblePosts A SELECT of the `id` and `posted_at` of the posts that may be listed.
 * @param search.candidates Each of its `tsqueries` selects up to `maxCount` documents to score,
 *   among those whose id the optional SELECT `scopeIds` returns.
 * @param {{ term: string, weight: number }[]} search.scoredTerms
 */
export function listTopDocuments(db, { targetType, eligiblePosts, candidates, scoredTerms }) {
  const documents = getDocumentTable(targetType);
  const buildMatchedTermsSql = (tsvector) => sql`ARRAY(
    SELECT term FROM ${documents}, unnest(tsvector_to_array(${tsvector})) AS term
    WHERE id = scores.id AND term = ANY (${scoredTerms.map(({ term }) => term)})
  )`;
  return selectRows(
    db,
    sql`SELECT id, score, ${buildMatchedTermsSql(sql`terms`)} AS "matchedTerms",
          ${buildMatchedTermsSql(TITLE_TERMS)} AS "titleTerms"
        FROM (
          SELECT id, ${buildScoreSql(scoredTerms)} AS score FROM ${documents}
          WHERE id IN (${buildCandidateIdsSql(documents, candidates)})
          ORDER BY score DESC
        ) scores
        JOIN (${eligiblePosts}) posts USING (id)
        ORDER BY score DESC, posted_at DESC, id LIMIT ${MAX_ROW_COUNT}`,
    CUSTOM_PLAN,
  );
}
