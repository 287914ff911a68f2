import { executeStatement, sql } from '../../db/statements.js';

export function insertEntry(db, { query, reply }) {
  return executeStatement(
    db,
    sql`INSERT INTO data_bank_entries (
          id, reply_id, title, query_body, advice_body, advice_author_profession, category_id
        )
        VALUES (
          ${query.id}, ${reply.id}, ${query.title}, ${query.body}, ${reply.body},
          ${reply.authorProfession}, ${query.categoryId}
        )`,
  );
}
