import { executeStatement, selectRow, sql } from '../../db/statements.js';
import { foldApostrophes } from './emails.js';

/** The API's User, selected from `users u`. */
export const USER_COLUMNS = sql`
  u.id, u.name, u.verified_name AS "verifiedName", u.email, u.email_confirmed AS "emailConfirmed",
  u.pending_email AS "pendingEmail", u.profession, u.regulator, u.regulator_name AS "regulatorName",
  u.registration_number AS "registrationNumber", u.care_setting AS "careSetting", u.specialty,
  u.status, u.role, u.reject_reason AS "rejectReason", u.suspension_reason AS "suspensionReason",
  u.application_version AS "applicationVersion",
  u.registration_checked_at AS "registrationCheckedAt",
  u.is_name_being_checked AS "isNameBeingChecked",
  json_build_object(
    'replies', u.push_replies, 'accepted', u.push_accepted, 'helpRequests', u.push_help_requests
  ) AS "pushEnabled",
  u.disclaimer_accepted_at AS "disclaimerAcceptedAt", u.applied_at AS "appliedAt",
  u.created_at AS "createdAt"`;

const REGISTRATION_CHECK_ASSIGNMENTS = sql`verified_name = name, registration_checked_at = now()`;

export function findUserById(db, userId) {
  return selectRow(db, sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = ${userId}`);
}

/**
 * New rows store foldApostrophes(email). A row of format version 1 keeps its curly apostrophe when
 * the folded email belongs to another account, so an exact match has priority.
 */
export function buildUserIdByEmailSql(email) {
  return sql`(
    SELECT id FROM users WHERE email IN (${email}, ${foldApostrophes(email)})
    ORDER BY email = ${email} DESC LIMIT 1
  )`;
}

export function findUserByEmail(db, email) {
  return selectRow(
    db,
    sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = ${buildUserIdByEmailSql(email)}`,
  );
}

export function findUserForUpdate(client, userId) {
  return selectRow(
    client,
    sql`SELECT ${USER_COLUMNS} FROM users u WHERE u.id = ${userId} FOR NO KEY UPDATE`,
  );
}

/** Applies `assignments`, the content of a SET clause, and returns the API's User. */
function updateUser(db, userId, assignments) {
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

/** An undefined field keeps its stored value. */
export function updateProfileFields(db, userId, { name, specialty, careSetting, pushEnabled }) {
  return updateUser(
    db,
    userId,
    sql`name = coalesce(${name}, name), specialty = coalesce(${specialty}, specialty),
        care_setting = coalesce(${careSetting}, care_setting),
        push_replies = coalesce(${pushEnabled?.replies}, push_replies),
        push_help_requests = coalesce(${pushEnabled?.helpRequests}, push_help_requests),
        push_accepted = coalesce(${pushEnabled?.accepted}, push_accepted)`,
  );
}

/** A pending applicant keeps applied_at, and so their position in the moderators' queue. */
export function replaceApplication(db, userId, application) {
  return updateUser(
    db,
    userId,
    sql`name = ${application.name}, profession = ${application.profession},
        regulator = ${application.regulator}, regulator_name = ${application.regulatorName},
        registration_number = ${application.registrationNumber},
        care_setting = ${application.careSetting}, specialty = ${application.specialty},
        status = 'pending', reject_reason = NULL, application_version = application_version + 1,
        applied_at = CASE WHEN status = 'pending' THEN applied_at ELSE now() END`,
  );
}

export function updatePasswordHash(db, { userId, passwordHash }) {
  return updateUser(db, userId, sql`password_hash = ${passwordHash}`);
}

export function isDuplicateEmail(error) {
  return error.constraint === 'users_email_key';
}

/** Throws an error that isDuplicateEmail matches when another account has the email. */
export function updateEmail(db, { userId, email, emailConfirmed }) {
  return updateUser(
    db,
    userId,
    sql`email = ${email}, email_confirmed = ${emailConfirmed}, pending_email = NULL`,
  );
}

export function updatePendingEmail(db, { userId, pendingEmail }) {
  return updateUser(db, userId, sql`pending_email = ${pendingEmail}`);
}

/** Whether markUserVerified failed because a verified or suspended user has the same number. */
export function isDuplicateRegistration(error) {
  return error.constraint === 'users_registration_key';
}

export function markUserVerified(db, userId) {
  return updateUser(
    db,
    userId,
    sql`status = 'verified', reject_reason = NULL, ${REGISTRATION_CHECK_ASSIGNMENTS}`,
  );
}

/** Makes the current name the verified name. The caller compares it under the user's lock. */
export function markRegistrationChecked(db, userId) {
  return updateUser(db, userId, REGISTRATION_CHECK_ASSIGNMENTS);
}

export function markUserRejected(db, { userId, reason }) {
  return updateUser(db, userId, sql`status = 'rejected', reject_reason = ${reason}`);
}

export function markUserSuspended(db, { userId, reason }) {
  return updateUser(db, userId, sql`status = 'suspended', suspension_reason = ${reason}`);
}

export function markUserReinstated(db, userId) {
  return updateUser(db, userId, sql`status = 'verified', suspension_reason = NULL`);
}

export function updateUserRole(db, { userId, role }) {
  return updateUser(db, userId, sql`role = ${role}`);
}

/** Foreign keys delete the user's private rows and set the author of their posts to null. */
export function deleteUser(db, userId) {
  return executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}
