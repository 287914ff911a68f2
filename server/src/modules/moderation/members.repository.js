import { buildNoticesSql } from '../../db/fragments.js';
import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { sql } from '../../db/statements.js';
import { USER_COLUMNS } from '../users/users.repository.js';
import { TARGET_VERSION_COLUMN } from './report-targets.repository.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('created_at'), createIdKey('id')],
};
const DIGIT_GROUP_SEPARATOR_PATTERN = /(?<=\d)\s+(?=\d)/g;

// The expression of users_search_idx.
const MEMBER_SEARCH_TEXT = sql`
  build_member_search_text(u.search_text, u.regulator, u.regulator_name, u.registration_number)`;

function splitSearchWords(searchText) {
  return searchText.replaceAll(DIGIT_GROUP_SEPARATOR_PATTERN, '').match(/[^\s:#]+/g) ?? [];
}

// Wildcards are escaped after folding, which turns their full-width forms into % and _.
function buildWordCondition(word) {
  const escapedWord = sql`regexp_replace(fold_user_text(${word}), '[%_!]', '!\\&', 'g')`;
  return sql`${MEMBER_SEARCH_TEXT} LIKE '%' || ${escapedWord} || '%' ESCAPE '!'`;
}

/** Lists the users whose names, email, regulator and registration number contain every word. */
export function searchUsers(db, { searchText = '', cursor }) {
  const page = {
    select: sql`SELECT ${USER_COLUMNS} FROM users u`,
    conditions: splitSearchWords(searchText).map(buildWordCondition),
    order: NEWEST_FIRST,
    cursor,
  };
  // A rare word needs the trigram index, and a common word needs the created_at index.
  return selectPage(db, page, { isPrepared: false });
}

/** Lists the user's queries, replies and hub items in every state, newest first. */
export function listUserPosts(db, { userId, cursor }) {
  // Sorting before the join limits the subqueries of report_targets to the rows of one page.
  const sortedPosts = sql`(
    SELECT id, type, created_at FROM report_targets WHERE author_id = ${userId}
    ORDER BY created_at DESC, id DESC
  )`;
  return selectPage(db, {
    select: sql`
      SELECT id, type, query_id AS "queryId", title, body, url, created_at AS "createdAt",
        type = 'reply' AND entry_id IS NOT NULL AS "isAcceptedAdvice",
        ${buildNoticesSql(sql`t.entry_id`)} AS notices, ${TARGET_VERSION_COLUMN},
        CASE
          WHEN is_visible THEN 'visible'
          WHEN NOT is_removed THEN 'hidden'
          WHEN body = '' THEN 'erased'
          ELSE 'removed'
        END AS visibility
      FROM ${sortedPosts} p JOIN report_targets t USING (id, type, created_at)`,
    order: NEWEST_FIRST,
    cursor,
  });
}
