import { selectPage } from '../../db/pagination.js';
import { executeStatement, selectRows, selectValue, sql } from '../../db/statements.js';
import { MAX_TERM_COUNT } from '../../text/search/terms.js';
import { INDEX_VERSION } from './index-version.js';

// The best plan depends on the terms: the GIN index for rare ones, a date index for common ones.
export const CUSTOM_PLAN = { isPrepared: false };

// An edit tokenizes the thread on the event loop, so its replies' total length is limited.
const MAX_REINDEXED_REPLY_LENGTH = 100_000;

/** `columns` selects buildDocument's argument from `posts`, whose alias is p. */
const SOURCES = {
  databank: {
    documents: sql`entry_documents`,
    posts: sql`data_bank_entries`,
    columns: sql`p.title, ARRAY[p.query_body, p.advice_body] AS bodies,
      (SELECT condition_tags FROM queries WHERE id = p.id) AS "conditionTags"`,
  },
  query: {
    documents: sql`query_documents`,
    posts: sql`queries`,
    columns: sql`p.title, p.condition_tags AS "conditionTags", p.body || ARRAY(
      SELECT body FROM (
        SELECT body, sum(length(body)) OVER (ORDER BY created_at, id) AS total_length
        FROM replies WHERE query_id = p.id AND is_visible
      ) thread WHERE total_length <= ${MAX_REINDEXED_REPLY_LENGTH} ORDER BY total_length
    ) AS bodies`,
  },
  hub: {
    documents: sql`hub_item_documents`,
    posts: sql`hub_items`,
    columns: sql`p.title, ARRAY[p.summary] AS bodies`,
  },
};

export const INDEXED_TARGET_TYPES = Object.keys(SOURCES);

export function getDocumentTable(targetType) {
  return SOURCES[targetType].documents;
}

/** Like selectPage, but keeps only the posts that match `search.tsquery`, if there is one. */
export function selectSearchPage(
  db,
  { search: { targetType, idColumn, tsquery }, ...page },
  options,
) {
  if (!tsquery) {
    return selectPage(db, page, options);
  }
  const isMatch = sql`${idColumn} IN (
    SELECT id FROM ${getDocumentTable(targetType)} WHERE terms @@ ${tsquery}::tsquery
  )`;
  return selectPage(db, { ...page, conditions: [...page.conditions, isMatch] }, CUSTOM_PLAN);
}

/** Returns the ids of the posts that have no document of INDEX_VERSION. */
export function listUnindexedPostIds(db, targetType) {
  const { posts, documents } = SOURCES[targetType];
  return selectValue(
    db,
    sql`SELECT ARRAY(
          SELECT id FROM ${posts} p WHERE NOT EXISTS (
            SELECT FROM ${documents} WHERE id = p.id AND index_version = ${INDEX_VERSION}
          )
        )`,
  );
}

export function lockPosts(client, targetType, postIds) {
  return executeStatement(
    client,
    sql`SELECT FROM ${SOURCES[targetType].posts} WHERE id = ANY (${postIds})
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function listPostTexts(db, targetType, postIds) {
  const { posts, columns } = SOURCES[targetType];
  return selectRows(db, sql`SELECT p.id, ${columns} FROM ${posts} p WHERE p.id = ANY (${postIds})`);
}

/** @param {{ id: string, terms: string }[]} documents */
export async function replaceDocuments(client, targetType, documents) {
  const table = getDocumentTable(targetType);
  const postIds = documents.map(({ id }) => id);
  await executeStatement(client, sql`DELETE FROM ${table} WHERE id = ANY (${postIds})`);
  await executeStatement(
    client,
    sql`INSERT INTO ${table} (id, index_version, terms)
        SELECT id, ${INDEX_VERSION}, terms
        FROM json_to_recordset(${JSON.stringify(documents)}) AS document (id uuid, terms tsvector)`,
  );
}

export function appendQueryTerms(db, { queryId, terms }) {
  return executeStatement(
    db,
    sql`UPDATE query_documents SET terms = terms || ${terms}::tsvector
        WHERE id = ${queryId} AND length(terms) < ${MAX_TERM_COUNT}`,
  );
}

/** The planner chooses between a GIN index and a date index by these statistics. */
export function analyzeSearchTables(db) {
  return executeStatement(
    db,
    sql`ANALYZE data_bank_entries, entry_documents, query_documents, hub_item_documents, vocabulary`,
  );
}
