import { executeStatement, selectValue, sql } from '../../db/statements.js';
import { buildCappedCountSql, CUSTOM_PLAN } from './search.repository.js';

const MAX_SIMILAR_WORD_COUNT = 50;

// A GIN lookup reads every match. A sample of entries shows that the common words are in use.
const SAMPLED_KEYWORDS = sql`
  SELECT unnest(tsvector_to_array(keywords))
  FROM (SELECT keywords FROM data_bank_entries LIMIT 100) sample`;

export function insertWords(db, words) {
  // ORDER BY makes concurrent transactions lock rows in the same order.
  return executeStatement(
    db,
    sql`INSERT INTO vocabulary SELECT DISTINCT unnest(${words}::text[]) AS word ORDER BY word
        ON CONFLICT DO NOTHING`,
  );
}

/** Deletes those of `words` that are no longer a keyword of any entry. */
export async function deleteUnusedWords(client, words) {
  // Waits for the transactions that add or erase an entry, whose keywords are not yet visible.
  await executeStatement(client, sql`LOCK TABLE vocabulary IN SHARE ROW EXCLUSIVE MODE`);
  const matches = sql`SELECT FROM data_bank_entries WHERE keywords @@ word::tsquery`;
  await executeStatement(
    client,
    sql`DELETE FROM vocabulary
        WHERE word = ANY (ARRAY (SELECT unnest(${words}::text[]) EXCEPT ${SAMPLED_KEYWORDS}))
          AND ${buildCappedCountSql(matches, 1)} = 0`,
    CUSTOM_PLAN,
  );
}

/** Returns the words that share most trigrams with `token`, and those of `variants` that exist. */
export function listSimilarWords(db, { token, variants }) {
  return selectValue(
    db,
    sql`SELECT ARRAY (
          (
            SELECT word FROM vocabulary WHERE word % ${token}
            ORDER BY word <-> ${token}, word LIMIT ${MAX_SIMILAR_WORD_COUNT}
          )
          UNION SELECT word FROM vocabulary WHERE word = ANY (${variants})
          ORDER BY word
        )`,
    CUSTOM_PLAN,
  );
}
