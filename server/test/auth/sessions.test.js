import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/statements.js';
import { requestSignIn } from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

function backdateLastUse(user, dayCount) {
  return executeStatement(
    testServer.pool,
    sql`UPDATE sessions SET last_used_at = last_used_at - make_interval(days => ${dayCount})
        WHERE user_id = ${user.id}`,
  );
}

describe('a session', () => {
  it('expires after 30 days without use', async () => {
    const user = await createUser();
    await backdateLastUse(user, 30);

    expectError(await requestAs(user).get('/me'), 401, 'invalid_token');
  });

  it('is extended by each use', async () => {
    const user = await createUser();
    await backdateLastUse(user, 29);
    await requestAs(user).get('/me').expect(200);
    await backdateLastUse(user, 29);

    const response = await requestAs(user).get('/me');

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('ends the session', async () => {
    const user = await createUser();

    await requestAs(user).post('/auth/logout').expect(204);

    expectError(await requestAs(user).get('/me'), 401, 'invalid_token');
  });

  it("keeps the user's other sessions", async () => {
    const user = await createUser();
    const { body: otherSession } = await requestSignIn(user);
    await requestAs(user).post('/auth/logout').expect(204);

    const response = await requestAs(otherSession).get('/me');

    expect(response.status).toBe(200);
  });
});
