import { selectRows, selectValue, sql } from '../../db/statements.js';
import { isSpellable, listSingleEdits } from '../../text/search/spelling.js';
import { CUSTOM_PLAN } from './documents.repository.js';

// The vocabulary includes the terms of unavailable entries, so no response may quote it directly.

const MAX_SIMILAR_WORD_COUNT = 50;
const MAX_COMPLETION_COUNT = 6;

/** Returns a Map from term to entry count. It omits the terms that no entry holds. */
export async function countEntriesByTerm(db, terms) {
  const rows = await selectRows(
    db,
    sql`SELECT term, entry_count AS "entryCount" FROM vocabulary WHERE term = ANY (${terms})`,
  );
  return new Map(rows.map(({ term, entryCount }) => [term, entryCount]));
}

export function estimateEntryCount(db) {
  return selectValue(db, sql`SELECT coalesce(max(entry_number), 0) FROM data_bank_entries`);
}

/** Returns the commonest terms that start with `prefix`, which must hold only letters. */
export async function listCompletions(db, prefix) {
  const rows = await selectRows(
    db,
    sql`SELECT term FROM vocabulary WHERE term LIKE ${`${prefix}_%`}
        ORDER BY entry_count DESC, term LIMIT ${MAX_COMPLETION_COUNT}`,
    CUSTOM_PLAN,
  );
  return rows.map(({ term }) => term);
}

/** Returns the words that share most trigrams with `token`, or that are one edit from it. */
export async function listSimilarWords(db, token) {
  const rows = await selectRows(
    db,
    sql`(
          SELECT term FROM vocabulary WHERE term ~ '^[a-z]+$' AND term % ${token}
          ORDER BY term <-> ${token}, term LIMIT ${MAX_SIMILAR_WORD_COUNT}
        )
        UNION SELECT term FROM vocabulary WHERE term = ANY (${listSingleEdits(token)})
        ORDER BY term`,
    CUSTOM_PLAN,
  );
  return rows.map(({ term }) => term).filter(isSpellable);
}
