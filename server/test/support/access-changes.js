import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { requestAs, testServer } from './server.js';
import { createModerator } from './users.js';

export function signOut(user) {
  return requestAs(user).post('/auth/logout').expect(204);
}

export function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}

export async function suspendUser(user) {
  await requestAs(await createModerator())
    .post(`/moderation/users/${user.id}/suspend`)
    .send({ reason: 'Repeated unsafe advice.' })
    .expect(200);
}

/** Returns the user with the `token` of an additional session. */
export async function addSession(user) {
  return { ...user, token: await createSession(testServer.pool, user.id) };
}

export function findSessionId(user) {
  return selectValue(testServer.pool, sql`SELECT id FROM sessions WHERE user_id = ${user.id}`);
}

export function setSessionIdleDays(user, dayCount) {
  return executeStatement(
    testServer.pool,
    sql`UPDATE sessions SET last_used_at = now() - make_interval(days => ${dayCount})
        WHERE user_id = ${user.id}`,
  );
}
