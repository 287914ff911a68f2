import { selectRow, sql } from '../../db/statements.js';

/** The API's User, selected from `users u`. */
export const USER_COLUMNS = sql`
  u.id, u.name, u.verified_name AS "verifiedName", u.email, u.email_confirmed AS "emailConfirmed",
  u.profession, u.regulator, u.regulator_name AS "regulatorName",
  u.registration_number AS "registrationNumber", u.care_setting AS "careSetting", u.specialty,
  u.status, u.role, u.reject_reason AS "rejectReason", u.suspension_reason AS "suspensionReason",
  u.application_version AS "applicationVersion",
  json_build_object('replies', u.push_replies, 'accepted', u.push_accepted) AS "pushEnabled",
  u.disclaimer_accepted_at AS "disclaimerAcceptedAt", u.applied_at AS "appliedAt",
  u.created_at AS "createdAt"`;

/** Builds the expression for the API's Author, which is null for a former member. */
export function buildAuthorSql(authorIdColumn) {
  return sql`(SELECT profile FROM author_profiles WHERE id = ${authorIdColumn})`;
}

export function findUserById(db, userId) {
  return selectRow(db, sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = ${userId}`);
}

export function findUserByEmail(db, email) {
  return selectRow(db, sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.email = ${email}`);
}

export function findUserForUpdate(client, userId) {
  return selectRow(
    client,
    sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = ${userId} FOR NO KEY UPDATE`,
  );
}

/** Applies `assignments`, the content of a SET clause, and returns the API's User. */
export function updateUser(db, userId, assignments) {
  return selectRow(
    db,
    sql`UPDATE users u SET ${assignments} WHERE u.id = ${userId} RETURNING ${USER_COLUMNS}`,
  );
}

/** Returns undefined when the email already has an account. */
export function insertUser(db, user) {
  return selectRow(
    db,
    sql`INSERT INTO users AS u (
          name, email, password_hash, profession, regulator, regulator_name, registration_number,
          care_setting, specialty
        )
        VALUES (
          ${user.name}, ${user.email}, ${user.passwordHash}, ${user.profession}, ${user.regulator},
          ${user.regulatorName}, ${user.registrationNumber}, ${user.careSetting}, ${user.specialty}
        )
        ON CONFLICT (email) DO NOTHING
        RETURNING ${USER_COLUMNS}`,
  );
}
