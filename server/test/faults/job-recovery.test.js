import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createUserWithDevice } from '../support/devices.js';
import { waitUntil } from '../support/polling.js';
import { startServerProcess } from '../support/processes.js';
import { setUpPushGateway } from '../support/push-gateway.js';
import { createQuery, requestReply } from '../support/queries.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const gateway = await setUpPushGateway();

setUpTestServer();

describe('when database connections are destroyed during a job', () => {
  it('retries the job without console output once the database accepts connections', async () => {
    const query = await createQuery({ author: await createUserWithDevice() });
    const adviser = await createVerifiedUser();
    // testServer would otherwise compete for the job.
    await testServer.stopServer();
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    const server = await startServerProcess('start', {
      environment: {
        DATABASE_URL: proxy.databaseUrl,
        PUSH_GATEWAY_URL: gateway.url,
      },
    });
    gateway.responders.push((response) => {
      proxy.destroyConnections();
      response.sendStatus(503);
    });

    await requestReply({ query, author: adviser }, server);
    await waitUntil(() => server.output.stdout.includes('job runner could not restart'));
    proxy.acceptConnections();

    const retriedPush = await waitUntil(() => gateway.notifications[1]);
    expect(retriedPush).toMatchObject({
      topic: 'uk.conferwell.app',
      data: { body: { targetId: query.id } },
    });
    expect(server.output.stderr).toBe('');
  });
});
