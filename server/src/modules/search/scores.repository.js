import { join, selectRows, sql } from '../../db/statements.js';
import { formatLexeme } from '../../text/search/tsquery.js';
import { CUSTOM_PLAN, getDocumentTable } from './documents.repository.js';

const MAX_ROW_COUNT = 40;
// Applies only when even the rarest word of a search is in more documents than this.
const MAX_SCORED_DOCUMENT_COUNT = 5_000;
// ts_rank's weights for D, C, B and A. Documents use A for titles and tags, and D for other text.
const FIELD_WEIGHTS = sql`'{0.7, 0, 0, 1}'::float4[]`;
// A document with this many terms scores half of what the shortest document would.
const HALF_SCORE_TERM_COUNT = 200;

/**
 * Returns the `id`, `score`, `matchedTerms` and `titleTerms` of the best documents, ties newest
 * first. `titleTerms` are the matched terms of the title and the tags.
 *
 * @param {object} search
 * @param search.eligiblePosts A SELECT of the `id` and `posted_at` of the posts that may be listed.
 * @param {string} search.candidateTsquery Only the documents that match it are scored.
 * @param {{ term: string, weight: number }[]} search.scoredTerms
 */
export function listTopDocuments(db, { targetType, eligiblePosts, candidateTsquery, scoredTerms }) {
  const documents = getDocumentTable(targetType);
  const termScores = scoredTerms.map(
    ({ term, weight }) =>
      sql`${weight}::float8 * ts_rank(${FIELD_WEIGHTS}, terms, ${formatLexeme(term)}::tsquery)`,
  );
  const buildMatchedTermsSql = (tsvector) => sql`ARRAY(
    SELECT term FROM ${documents}, unnest(tsvector_to_array(${tsvector})) AS term
    WHERE id = scores.id AND term = ANY (${scoredTerms.map(({ term }) => term)})
  )`;
  return selectRows(
    db,
    sql`SELECT id, score, ${buildMatchedTermsSql(sql`terms`)} AS "matchedTerms",
          ${buildMatchedTermsSql(sql`ts_filter(terms, '{a}')`)} AS "titleTerms"
        FROM (
          SELECT id, (${join(termScores, ' + ')}) / (length(terms) + ${HALF_SCORE_TERM_COUNT}) AS score
          FROM (
            SELECT id, terms FROM ${documents} WHERE terms @@ ${candidateTsquery}::tsquery
            LIMIT ${MAX_SCORED_DOCUMENT_COUNT}
          ) candidates
          ORDER BY score DESC
        ) scores
        JOIN (${eligiblePosts}) posts USING (id)
        ORDER BY score DESC, posted_at DESC, id LIMIT ${MAX_ROW_COUNT}`,
    CUSTOM_PLAN,
  );
}
