import { selectRow, selectValue, sql } from '../../db/statements.js';
import { buildUserIdByEmailSql } from '../users/users.repository.js';

export function findCredentialsByEmail(db, email) {
  return selectRow(
    db,
    sql`SELECT id AS "userId", password_hash AS "passwordHash"
        FROM users WHERE id = ${buildUserIdByEmailSql(email)}`,
  );
}

export function findPasswordHashForUpdate(client, userId) {
  return selectValue(
    client,
    sql`SELECT password_hash FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}
