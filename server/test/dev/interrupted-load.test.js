import { expect, it } from 'vitest';
import { sql } from '../../src/db/statements.js';
import { requestSampleSignIn } from '../support/auth.js';
import { holdLock } from '../support/locks.js';
import { spawnScript, startServerProcess } from '../support/processes.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();

it('loads the sample data on the start after an interrupted load', async () => {
  // The load waits for this lock after it has inserted its first user.
  const tableLock = await holdLock(sql`LOCK TABLE hub_items IN SHARE MODE`);
  const { killProcess } = spawnScript('dev');
  await tableLock.waitForBlockedStatement();
  await killProcess();
  await tableLock.releaseLock();

  const server = await startServerProcess('dev');

  expect(await requestSampleSignIn('pending', server)).toHaveProperty('status', 200);
});
