import { describe, expect, it } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { expectError } from '../support/errors.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { addSession, backdateSessions, signOut } from '../support/sessions.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createUser } from '../support/users.js';

setUpTestServer();

describe('a session', () => {
  it('expires after 30 days without use', async () => {
    const user = await createUser();
    await backdateSessions(user, { days: 30 });

    expectError(await requestAs(user).get('/me'), 401, 'invalid_token');
  });

  it('is extended by each use', async () => {
    const user = await createUser();
    await backdateSessions(user, { days: 29 });
    await requestAs(user).get('/me').expect(200);
    await backdateSessions(user, { days: 29 });

    const response = await requestAs(user).get('/me');

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('ends the session', async () => {
    const user = await createUser();

    await signOut(user);

    expectError(await requestAs(user).get('/me'), 401, 'invalid_token');
  });

  it("keeps the user's other sessions", async () => {
    const user = await createUser();
    const otherSession = await addSession(user);
    await signOut(user);

    const response = await requestAs(otherSession).get('/me');

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout-others', () => {
  it("ends only the user's other sessions", async () => {
    const user = await createUser();
    const sessions = [user, await addSession(user), await createUser()];

    await requestAs(user).post('/auth/logout-others').expect(204);

    const responses = await Promise.all(sessions.map((session) => requestAs(session).get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  it("deletes the other sessions' device tokens", async () => {
    const user = await createUser();
    const deviceToken = await registerDevice(await addSession(user));

    await requestAs(user).post('/auth/logout-others').expect(204);

    expect(await listTablesContaining(deviceToken)).toEqual([]);
  });
});
