import { executeStatement, selectRows, sql } from '../../db/statements.js';
import { buildCategoryConditionSql, CUSTOM_PLAN, RESULT_COLUMNS } from './search.repository.js';

// A full block fits in one PostgreSQL page.
const BLOCK_SIZE = 1024;
// Avoids sorting every score, and leaves room for candidates that are not available.
const MAX_CANDIDATE_COUNT = 200;

function getBlockNumber(entryNumber) {
  return Math.floor(entryNumber / BLOCK_SIZE);
}

/** @param {{ entryNumber: number, termWeights: { term: string, weight: number }[] }[]} entries */
export function insertPostings(db, entries) {
  const postings = entries.flatMap(({ entryNumber, termWeights }) =>
    termWeights.map((item) => ({ ...item, entryNumber, blockNumber: getBlockNumber(entryNumber) })),
  );
  // ORDER BY makes concurrent transactions lock rows in the same order.
  return executeStatement(
    db,
    sql`INSERT INTO term_postings AS p (term, block_number, entry_numbers, weights)
        SELECT term, "blockNumber", array_agg("entryNumber"), array_agg(weight)
        FROM jsonb_to_recordset(${JSON.stringify(postings)})
          AS posting (term text, "blockNumber" integer, "entryNumber" integer, weight smallint)
        GROUP BY term, "blockNumber" ORDER BY term, "blockNumber"
        ON CONFLICT (term, block_number) DO UPDATE
        SET entry_numbers = p.entry_numbers || excluded.entry_numbers,
          weights = p.weights || excluded.weights`,
  );
}

export async function deletePostings(client, entryNumber) {
  const inBlock = sql`block_number = ${getBlockNumber(entryNumber)}`;
  const position = sql`array_position(entry_numbers, ${entryNumber})`;
  const updatedRows = await selectRows(
    client,
    sql`UPDATE term_postings
        SET entry_numbers = array_remove(entry_numbers, ${entryNumber}),
          weights = weights[:${position} - 1] || weights[${position} + 1:]
        WHERE ${inBlock} AND ${entryNumber} = ANY (entry_numbers)
        RETURNING term`,
  );
  const terms = updatedRows.map(({ term }) => term);
  await executeStatement(
    client,
    sql`DELETE FROM term_postings
        WHERE term = ANY (${terms}) AND ${inBlock} AND entry_numbers = '{}'`,
  );
}

/** Omits the terms that no entry holds. The counts include entries that are not available. */
export function listTermCounts(db, terms) {
  return selectRows(
    db,
    sql`SELECT term, sum(cardinality(entry_numbers)) AS "entryCount",
          (SELECT max(entry_number) FROM data_bank_entries) AS "totalEntryCount"
        FROM term_postings WHERE term = ANY (${terms}) GROUP BY term`,
    CUSTOM_PLAN,
  );
}

export function listTopScoringEntries(db, { terms, categoryId, limit }) {
  const inCategory = categoryId
    ? sql`posting.entry_number IN (
        SELECT entry_number FROM data_bank_entries e WHERE ${buildCategoryConditionSql(categoryId)}
      )`
    : sql`true`;
  return selectRows(
    db,
    sql`SELECT ${RESULT_COLUMNS}
        FROM (
          SELECT posting.entry_number, sum(t.weight * posting.weight) AS score
          FROM jsonb_to_recordset(${JSON.stringify(terms)})
            AS t (term text, weight float8, "isDistinctive" boolean)
          JOIN term_postings p ON p.term = t.term
          CROSS JOIN LATERAL (
            SELECT unnest(p.entry_numbers) AS entry_number, unnest(p.weights) AS weight
          ) posting
          WHERE ${inCategory}
          GROUP BY posting.entry_number HAVING bool_or(t."isDistinctive")
          ORDER BY score DESC, posting.entry_number DESC LIMIT ${MAX_CANDIDATE_COUNT}
        ) scores
        JOIN available_entries e USING (entry_number)
        ORDER BY scores.score DESC, scores.entry_number DESC LIMIT ${limit}`,
    CUSTOM_PLAN,
  );
}
