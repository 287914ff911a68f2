import { executeStatement, sql } from '../../db/statements.js';

export function insertSuspendedRegistration(db, { regulator, registrationNumber }) {
  return executeStatement(
    db,
    sql`INSERT INTO suspended_registrations (regulator, registration_number)
        VALUES (${regulator}, ${registrationNumber})
        ON CONFLICT DO NOTHING`,
  );
}
