import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { requestAs, testServer } from './server.js';

/** Returns the user with the `token` of an additional session. */
export async function addSession(user) {
  return { ...user, token: await createSession(testServer.pool, user.id) };
}

export function signOut(user) {
  return requestAs(user).post('/auth/logout').expect(204);
}

export function findSessionId(user) {
  return selectValue(testServer.pool, sql`SELECT id FROM sessions WHERE user_id = ${user.id}`);
}

/** Moves the last use of the user's sessions earlier, as if `days` had elapsed. */
export function backdateSessions(user, { days }) {
  return executeStatement(
    testServer.pool,
    sql`UPDATE sessions SET last_used_at = last_used_at - make_interval(days => ${days})
        WHERE user_id = ${user.id}`,
  );
}
