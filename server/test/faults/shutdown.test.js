import { describe, expect, it } from 'vitest';
import { waitUntil } from '../support/polling.js';
import { createQuery } from '../support/queries.js';
import { lockRow } from '../support/row-locks.js';
import { startServerProcess } from '../support/server-process.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('graceful shutdown', () => {
  it('finishes a request in flight', async () => {
    const server = await startServerProcess();
    const query = await createQuery();
    const queryLock = await lockRow('queries', query.id);
    const responseStatus = requestAs(await createVerifiedUser(), server)
      .post(`/queries/${query.id}/replies`)
      .send({ body: 'Repeat them within one week.' })
      .then(({ status }) => status);
    await queryLock.waitForBlockedStatement();

    server.childProcess.kill('SIGTERM');
    await waitUntil(() => server.output.stdout.includes('server stopping'));
    await queryLock.releaseLock();

    expect(await responseStatus).toBe(201);
  });

  it.each(['SIGTERM', 'SIGINT'])(
    'closes sockets with 1001 and exits with 0 on %s',
    async (signal) => {
      const server = await startServerProcess();
      const client = await openSocket(await createVerifiedUser(), server);

      server.childProcess.kill(signal);

      expect(await client.closeCode).toBe(1001);
      expect(await server.exitCode).toBe(0);
    },
  );
});
