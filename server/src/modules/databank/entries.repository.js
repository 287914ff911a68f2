import {
  buildAuthorSql,
  buildEndorsementJoinSql,
  buildHasNoticeSql,
  buildIsBookmarkedSql,
  buildNoticesSql,
  buildRevisionSql,
} from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRow, selectRows, sql } from '../../db/statements.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('e.accepted_at', 'acceptedAt'), createIdKey('e.id')],
};

function buildDetailSelectSql(entriesView, viewerId) {
  const bookmark = { userId: viewerId, targetType: 'databank', targetIdColumn: sql`e.id` };
  const hasNotice = buildHasNoticeSql(sql`e.id`);
  return sql`
    SELECT e.id, e.id AS "queryId", e.reply_id AS "replyId", e.title, e.query_body AS "queryBody",
      e.advice_body AS "adviceBody", q.condition_tags AS "conditionTags",
      tsvector_to_array(e.keywords) AS keywords, e.hidden, e.category_id AS "categoryId",
      ${buildAuthorSql(sql`q.author_id`)} AS "queryAuthor", r.author_id AS "adviceAuthorId",
      ${buildAuthorSql(sql`r.author_id`)} AS "adviceAuthor",
      e.advice_author_profession AS "adviceAuthorProfession",
      (SELECT name FROM categories WHERE id = e.category_id) AS "categoryName",
      ${buildNoticesSql(sql`e.id`)} AS notices, r.version AS "replyVersion",
      q.reply_count - r.is_visible::integer AS "otherReplyCount",
      (coalesce(r.edited_at, r.created_at) < q.edited_at) IS TRUE AS "predatesQueryEdit",
      endorsement_summary.*, ${buildIsBookmarkedSql(bookmark)} AS "isBookmarked",
      e.accepted_at AS "acceptedAt", ${buildRevisionSql(sql`e.id`)} AS revision
    FROM ${entriesView} e
    JOIN queries q ON q.id = e.id
    JOIN replies r ON r.id = e.reply_id
    ${buildEndorsementJoinSql({ replyIdColumn: sql`e.reply_id`, viewerId, hasNotice })}`;
}

/** Omits the entries that are not available. */
export function listEntriesByIds(db, { entryIds, viewerId }) {
  const select = buildDetailSelectSql(sql`available_entries`, viewerId);
  return selectRows(db, sql`${select} WHERE e.id = ANY (${entryIds})`);
}

/** For moderators: also finds an entry that is not available. */
export function findEntryById(db, { entryId, viewerId }) {
  const select = buildDetailSelectSql(sql`data_bank_entries`, viewerId);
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
    sql`SELECT id, category_id AS "categoryId", hidden
        FROM data_bank_entries WHERE id = ${entryId} FOR NO KEY UPDATE`,
  );
}

/** `acceptedAt` defaults to the current time. */
export function insertEntries(db, entries) {
  return executeStatement(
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
        )`,
  );
}

/** Skips the entries whose keywords are unchanged. */
export function updateEntryKeywords(db, entries) {
  const keywordColumns = sql`(array_to_tsvector("titleKeywords"), array_to_tsvector(entry.keywords))`;
  return executeStatement(
    db,
    sql`UPDATE data_bank_entries e SET (title_keywords, keywords) = ${keywordColumns}
        FROM json_to_recordset(${JSON.stringify(entries)})
          AS entry (id uuid, "titleKeywords" text[], keywords text[])
        WHERE e.id = entry.id AND (e.title_keywords, e.keywords) <> ${keywordColumns}`,
  );
}

export function updateEntryCuration(db, { id, categoryId, hidden }) {
  return executeStatement(
    db,
    sql`UPDATE data_bank_entries SET category_id = ${categoryId}, hidden = ${hidden}
        WHERE id = ${id}`,
  );
}

export function clearEntryText(db, { entryId, targetType }) {
  const erasure = targetType === 'query' ? sql`title = '', query_body = ''` : sql`advice_body = ''`;
  return executeStatement(
    db,
    sql`UPDATE data_bank_entries SET ${erasure}, title_keywords = '', keywords = ''
        WHERE id = ${entryId}`,
  );
}
