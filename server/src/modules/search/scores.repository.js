import { join, selectRows, sql } from '../../db/statements.js';
import { formatLexeme } from '../../text/search/tsquery.js';
import { CUSTOM_PLAN, getDocumentTable } from './documents.repository.js';

const MAX_ROW_COUNT = 40;
// ts_rank's weights for D, C, B and A. Documents use A for titles and tags, and D for other text.
const FIELD_WEIGHTS = sql`'{0.7, 0, 0, 1}'::float4[]`;
// A document with this many terms scores half of what the shortest document would.
const HALF_SCORE_TERM_COUNT = 200;

/**
 * Returns the `id`, `score` and `matchedTerms` of the best documents, ties newest first.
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
  return selectRows(
    db,
    sql`SELECT id, score, ARRAY(
          SELECT unnest(tsvector_to_array(terms)) FROM ${documents} WHERE id = scores.id
          INTERSECT SELECT unnest(${scoredTerms.map(({ term }) => term)}::text[])
        ) AS "matchedTerms"
        FROM (
          SELECT id, (${join(termScores, ' + ')}) / (length(terms) + ${HALF_SCORE_TERM_COUNT}) AS score
          FROM ${documents} WHERE terms @@ ${candidateTsquery}::tsquery ORDER BY score DESC
        ) scores
        JOIN (${eligiblePosts}) posts USING (id)
        ORDER BY score DESC, posted_at DESC, id LIMIT ${MAX_ROW_COUNT}`,
    CUSTOM_PLAN,
  );
}
