import { selectRow, selectValue, sql } from '../../db/statements.js';
import { updateUser } from '../users/users.repository.js';

export function findCredentialsByEmail(db, email) {
  return selectRow(
    db,
    sql`SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = ${email}`,
  );
}

export function findPasswordHashForUpdate(client, userId) {
  return selectValue(
    client,
    sql`SELECT password_hash FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export function updatePasswordHash(db, { userId, passwordHash }) {
  return updateUser(db, userId, sql`password_hash = ${passwordHash}`);
}

export function isDuplicateEmail(error) {
  return error.constraint === 'users_email_key';
}

/** Throws an error that isDuplicateEmail matches when another account has the email. */
export function updateEmail(db, { userId, email }) {
  return updateUser(
    db,
    userId,
    sql`email = ${email}, email_confirmed = email_confirmed AND email = ${email}`,
  );
}

export function markEmailConfirmed(db, userId) {
  return updateUser(db, userId, sql`email_confirmed = true`);
}
