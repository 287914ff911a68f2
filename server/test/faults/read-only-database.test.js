import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { waitUntil } from '../support/polling.js';
import { requestAs, setUpTestServer, startSecondInstance } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

let agent;
let server;

setUpTestServer();

function setReadOnly(client) {
  // stopServer can end a connection that the job runner has just acquired.
  client.query('SET default_transaction_read_only = on').catch(() => {});
}

beforeEach(async () => {
  server = await startSecondInstance();
  agent = requestAs(await createVerifiedUser(), server);
  server.pool.on('acquire', setReadOnly);
});

describe('with a read-only database', () => {
  it('returns 503 for /health', async () => {
    expectError(await agent.get('/health'), 503, 'database_unavailable');
  });

  it('returns 503 for a write', async () => {
    expectError(
      await agent.patch('/me').send({ careSetting: 'both' }),
      503,
      'database_unavailable',
    );
  });

  it('replaces its read-only connections once new ones are writable', async () => {
    await agent.get('/me').expect(200);

    server.pool.off('acquire', setReadOnly);

    expect(await waitUntil(async () => (await agent.get('/health')).ok)).toBe(true);
  });
});
