import { expect, it } from 'vitest';
import { selectValue, sql } from '../../src/db/statements.js';
import { withTransaction } from '../../src/db/transaction.js';
import { requestSampleSignIn, spawnDevProcess, startDevProcess } from '../support/dev.js';
import { waitUntil } from '../support/polling.js';
import { setUpTestServer, testServer } from '../support/server.js';

setUpTestServer();

function isBlockingAnotherConnection(client) {
  return selectValue(
    client,
    sql`SELECT EXISTS (
          SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
        )`,
  );
}

it('loads the sample data on the start after an interrupted load', async () => {
  await withTransaction(testServer.pool, async (client) => {
    // The load waits for this lock after it has inserted its first user.
    await client.query('LOCK TABLE hub_items IN SHARE MODE');
    const { childProcess, exitCode } = spawnDevProcess();
    await waitUntil(() => isBlockingAnotherConnection(client));
    childProcess.kill('SIGKILL');
    await exitCode;
  });

  const server = await startDevProcess();

  const response = await requestSampleSignIn('pending', server);
  expect(response.status).toBe(200);
});
