import { NOTICE_JSON } from '../../db/fragments.js';
import { executeStatement, selectValue, sql } from '../../db/statements.js';

/** Returns undefined for an erased notice. */
export function findNoticeById(db, noticeId) {
  return selectValue(
    db,
    sql`SELECT ${NOTICE_JSON} FROM visible_notices notice WHERE id = ${noticeId}`,
  );
}

/** Also finds the entry of an erased notice. */
export function findEntryIdByNoticeId(db, noticeId) {
  return selectValue(db, sql`SELECT entry_id FROM notices WHERE id = ${noticeId}`);
}

/** Returns false when the id already exists. */
export async function insertNotice(db, { id, entryId, authorId, authorRole, kind, body }) {
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO notices (id, entry_id, author_id, author_role, kind, body)
        VALUES (${id}, ${entryId}, ${authorId}, ${authorRole}, ${kind}, ${body})
        ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

/** Returns false when the notice is already erased. */
export async function eraseNoticeText(db, noticeId) {
  const { rowCount } = await executeStatement(
    db,
    sql`UPDATE visible_notices SET body = NULL WHERE id = ${noticeId}`,
  );
  return rowCount === 1;
}

export function eraseEntryNotices(db, entryId) {
  return executeStatement(
    db,
    sql`UPDATE visible_notices SET body = NULL WHERE entry_id = ${entryId}`,
  );
}
