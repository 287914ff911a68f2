import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRow, selectRows, sql } from '../../db/statements.js';
import { buildIsBookmarkedSql } from '../bookmarks/bookmarks.repository.js';
import { buildEndorsementJoinSql } from '../endorsements/endorsements.repository.js';
import { buildAuthorSql } from '../users/users.repository.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('e.accepted_at', 'acceptedAt'), createIdKey('e.id')],
};

const STORED_COLUMNS = sql`
  e.id, e.title, e.query_body AS "queryBody", e.advice_body AS "adviceBody",
  e.category_id AS "categoryId", q.condition_tags AS "conditionTags",
  tsvector_to_array(e.keywords) AS keywords, e.hidden`;

function buildDetailSelectSql(entriesView, viewerId) {
  const bookmark = { userId: viewerId, targetType: 'databank', targetIdColumn: sql`e.id` };
  return sql`
    SELECT ${STORED_COLUMNS}, e.id AS "queryId", e.reply_id AS "replyId",
      ${buildAuthorSql(sql`q.author_id`)} AS "queryAuthor", r.author_id AS "adviceAuthorId",
      ${buildAuthorSql(sql`r.author_id`)} AS "adviceAuthor",
      e.advice_author_profession AS "adviceAuthorProfession",
      (SELECT name FROM categories WHERE id = e.category_id) AS "categoryName",
      endorsement_summary.*, ${buildIsBookmarkedSql(bookmark)} AS "isBookmarked",
      e.accepted_at AS "acceptedAt"
    FROM ${entriesView} e
    JOIN queries q ON q.id = e.id
    JOIN replies r ON r.id = e.reply_id
    ${buildEndorsementJoinSql({ replyIdColumn: sql`e.reply_id`, viewerId })}`;
}

/** Omits the entries that are not available. */
export function listEntriesByIds(db, { entryIds, viewerId }) {
  const select = buildDetailSelectSql(sql`available_entries`, viewerId);
  return selectRows(db, sql`${select} WHERE e.id = ANY (${entryIds})`);
}

export function findCuratableEntry(db, { entryId, viewerId }) {
  const select = buildDetailSelectSql(sql`curatable_entries`, viewerId);
  return selectRow(db, sql`${select} WHERE e.id = ${entryId}`);
}

export function listHiddenEntries(db, { viewerId, cursor }) {
  return selectPage(db, {
    select: buildDetailSelectSql(sql`curatable_entries`, viewerId),
    conditions: [sql`e.hidden`],
    order: NEWEST_FIRST,
    cursor,
  });
}

/** Also finds an entry that is not available. */
export function findEntryForUpdate(client, entryId) {
  return selectRow(
    client,
    sql`SELECT ${STORED_COLUMNS}, e.entry_number AS "entryNumber",
          e.is_source_visible AS "isSourceVisible"
        FROM data_bank_entries e JOIN queries q ON q.id = e.id
        WHERE e.id = ${entryId} FOR NO KEY UPDATE OF e`,
  );
}

/** Returns the `id` and `entryNumber` of each entry. `acceptedAt` defaults to the current time. */
export function insertEntries(db, entries) {
  return selectRows(
    db,
    sql`INSERT INTO data_bank_entries (
          id, reply_id, title, query_body, advice_body, advice_author_profession, category_id,
          accepted_at, title_keywords, keywords
        )
        SELECT
          id, "replyId", title, "queryBody", "adviceBody", "adviceAuthorProfession", "categoryId",
          coalesce("acceptedAt", now()), array_to_tsvector("titleKeywords"),
          array_to_tsvector(keywords)
        FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (
          id uuid, "replyId" uuid, title text, "queryBody" text, "adviceBody" text,
          "adviceAuthorProfession" profession, "categoryId" uuid, "acceptedAt" timestamptz,
          "titleKeywords" text[], keywords text[]
        )
        RETURNING id, entry_number AS "entryNumber"`,
  );
}

export function updateEntryCuration(db, { id, categoryId, hidden }) {
  return executeStatement(
    db,
    sql`UPDATE data_bank_entries SET category_id = ${categoryId}, hidden = ${hidden}
        WHERE id = ${id}`,
  );
}

export function updateEntryText(db, entry) {
  return executeStatement(
    db,
    sql`UPDATE data_bank_entries
        SET title = ${entry.title}, query_body = ${entry.queryBody},
          advice_body = ${entry.adviceBody},
          title_keywords = array_to_tsvector(${entry.titleKeywords}::text[]),
          keywords = array_to_tsvector(${entry.keywords}::text[])
        WHERE id = ${entry.id}`,
  );
}
