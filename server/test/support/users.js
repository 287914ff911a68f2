import { selectRow, sql } from '../../src/db/statements.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { insertUser, USER_COLUMNS } from '../../src/modules/users/users.repository.js';
import { requestAs, testServer } from './server.js';

export const TEST_PASSWORD = 'amber-ward-round-42';

const passwordHash = await hashPassword(TEST_PASSWORD);
let userCount = 0;

export function buildRegistrationPayload(overrides) {
  userCount += 1;
  return {
    name: `Clinician ${userCount}`,
    email: `clinician${userCount}@example.org`,
    password: TEST_PASSWORD,
    profession: 'doctor',
    regulator: 'gmc',
    registrationNumber: String(7_000_000 + userCount),
    careSetting: 'primary',
    specialty: 'General practice',
    disclaimerAccepted: true,
    ...overrides,
  };
}

/** Returns the API's User with the `token` of a new session. */
export async function createUser({
  status = 'pending',
  role = 'member',
  emailConfirmed = false,
  ...overrides
} = {}) {
  const { pool } = testServer;
  const { id } = await insertUser(pool, { ...buildRegistrationPayload(overrides), passwordHash });
  const wasVerified = ['verified', 'suspended'].includes(status);
  const user = await selectRow(
    pool,
    sql`UPDATE users u
        SET status = ${status}, role = ${role}, email_confirmed = ${emailConfirmed},
          verified_name = CASE WHEN ${wasVerified} THEN name END,
          registration_checked_at = CASE WHEN ${wasVerified} THEN now() END
        WHERE id = ${id} RETURNING ${USER_COLUMNS}`,
  );
  return { ...user, token: await createSession(pool, id) };
}

export function createVerifiedUser(overrides) {
  return createUser({ status: 'verified', ...overrides });
}

export function createModerator(overrides) {
  return createVerifiedUser({ role: 'moderator', ...overrides });
}

export function blockUser(blocker, userId) {
  return requestAs(blocker).put(`/blocked-users/${userId}`).expect(204);
}

export function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}
