import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { sql } from '../../db/statements.js';
import { USER_COLUMNS } from '../users/users.repository.js';

const NEWEST_FIRST = {
  direction: 'DESC',
  keys: [createTimestampKey('u.created_at'), createIdKey('u.id')],
};
const DIGIT_GROUP_SEPARATOR_PATTERN = /(?<=\d)\s+(?=\d)/g;

function splitSearchWords(searchText) {
  return searchText.replaceAll(DIGIT_GROUP_SEPARATOR_PATTERN, '').match(/\S+/g) ?? [];
}

// Wildcards are escaped after folding, which turns their full-width forms into % and _.
function buildWordCondition(word) {
  const escapedWord = sql`regexp_replace(fold_user_text(${word}), '[%_!]', '!\\&', 'g')`;
  return sql`u.search_text LIKE '%' || ${escapedWord} || '%' ESCAPE '!'`;
}

/** Lists the users whose names, email and registration number contain every word. */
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
