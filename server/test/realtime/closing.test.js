import { describe, expect, it } from 'vitest';
import { MAX_SOCKETS_PER_USER } from '../../src/realtime/connection-registry.js';
import { createRows } from '../support/lists.js';
import { lockRow } from '../support/locks.js';
import { suspendUser } from '../support/members.js';
import { setUpTestServer } from '../support/server.js';
import { addSession, backdateSessions, findSessionId, signOut } from '../support/sessions.js';
import { createSocketClient, openSocket } from '../support/sockets.js';
import { createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

describe('closing a socket', () => {
  it.each([
    [4401, 'sign-out', signOut],
    [4401, 'account deletion', deleteAccount],
    [4403, 'suspension', suspendUser],
  ])('closes with %i on %s', async (expectedCode, _description, revokeAccess) => {
    const user = await createVerifiedUser();
    const client = await openSocket(user);

    await revokeAccess(user);

    expect(await client.closeCode).toBe(expectedCode);
  });

  it("keeps the socket of the user's other session on sign-out", async () => {
    const user = await createVerifiedUser();
    const client = await openSocket(user);
    const otherClient = await openSocket(await addSession(user));

    await signOut(user);
    await client.closeCode;

    expect(await otherClient.pingServer()).toHaveLength(1);
  });

  it('closes a socket whose user is suspended during the handshake', async () => {
    const user = await createVerifiedUser();
    const registeredClient = await openSocket(user);
    // Authentication reads the status, then blocks on this lock to update a stale last_used_at.
    await backdateSessions(user, { days: 1 });
    const sessionLock = await lockRow('sessions', await findSessionId(user));
    const connectingClient = createSocketClient(user);
    await sessionLock.waitForBlockedStatement();

    await suspendUser(user);
    await registeredClient.closeCode;
    await sessionLock.releaseLock();

    expect(await connectingClient.closeCode).toBe(4403);
  });

  it("closes a user's oldest socket with 1008 when they exceed the limit", async () => {
    const user = await createVerifiedUser();
    const oldestClient = await openSocket(user);

    const [nextClient] = await createRows(MAX_SOCKETS_PER_USER, () => openSocket(user));

    expect(await oldestClient.closeCode).toBe(1008);
    expect(await nextClient.pingServer()).toHaveLength(1);
  });
});
