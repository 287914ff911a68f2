import { executeStatement, sql } from '../../db/statements.js';
import { updateUser } from '../users/users.repository.js';

/** An undefined field keeps its stored value. */
export function updateProfileFields(db, userId, { name, specialty, careSetting, pushEnabled }) {
  return updateUser(
    db,
    userId,
    sql`name = coalesce(${name}, name), specialty = coalesce(${specialty}, specialty),
        care_setting = coalesce(${careSetting}, care_setting),
        push_replies = coalesce(${pushEnabled?.replies}, push_replies),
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

/** Locks the queries that the user wrote or replied to, in an order that all callers share. */
export function lockUserQueries(client, userId) {
  return executeStatement(
    client,
    sql`SELECT FROM queries
        WHERE id IN (
          SELECT id FROM queries WHERE author_id = ${userId}
          UNION SELECT query_id FROM replies WHERE author_id = ${userId}
        )
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Foreign keys delete the user's private rows and set the author of their posts to null. */
export function deleteUser(db, userId) {
  return executeStatement(db, sql`DELETE FROM users WHERE id = ${userId}`);
}

export function insertSuspendedRegistration(db, { regulator, registrationNumber }) {
  return executeStatement(
    db,
    sql`INSERT INTO suspended_registrations (regulator, registration_number)
        VALUES (${regulator}, ${registrationNumber})
        ON CONFLICT DO NOTHING`,
  );
}
