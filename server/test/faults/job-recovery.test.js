import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createUserWithDevice } from '../support/notifications.js';
import { waitUntil } from '../support/polling.js';
import { setUpPushGateway } from '../support/push-gateway.js';
import { createQuery } from '../support/queries.js';
import { startServerProcess } from '../support/server-process.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const TEST_TIMEOUT_MS = 90_000;

const gateway = await setUpPushGateway();

setUpTestServer();

describe('when database connections are cut during a job', { timeout: TEST_TIMEOUT_MS }, () => {
  it('runs the job again once the database is back', async () => {
    const query = await createQuery({ author: await createUserWithDevice() });
    const adviser = await createVerifiedUser();
    // The file's own instance would otherwise compete for the job.
    await testServer.stopServer();
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    const server = await startServerProcess({
      DATABASE_URL: proxy.databaseUrl,
      PUSH_GATEWAY_URL: gateway.url,
    });
    gateway.responders.push((response) => {
      proxy.cutConnections();
      response.sendStatus(503);
    });

    await requestAs(adviser, server)
      .post(`/queries/${query.id}/replies`)
      .send({ body: 'Repeat them within one week.' });
    await waitUntil(() => server.output.stdout.includes('job runner could not restart'));
    proxy.acceptConnections();

    const retriedPush = await waitUntil(() => gateway.notifications[1]);
    expect(retriedPush).toMatchObject({
      topic: 'uk.conferwell.app',
      data: { body: { targetId: query.id } },
    });
  });
});
