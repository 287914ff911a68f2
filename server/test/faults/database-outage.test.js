import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { countParallelStatuses } from '../support/concurrency.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { lockRow } from '../support/locks.js';
import { createRecordingLogger } from '../support/loggers.js';
import { waitUntil } from '../support/polling.js';
import { createAnsweredQuery, createQuery } from '../support/queries.js';
import { requestAs, setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createVerifiedUser } from '../support/users.js';

const SHORT_TIMEOUTS = { connectionMs: 5_000, readMs: 1_500 };

setUpTestServer();

async function startProxiedServer(options) {
  const proxy = await startDatabaseProxy(testServer.databaseUrl);
  const server = await startSecondInstance({ databaseUrl: proxy.databaseUrl, ...options });
  return { proxy, server, user: await createVerifiedUser() };
}

async function isListingQueries(user, server) {
  const response = await requestAs(user, server).get('/queries');
  return response.ok;
}

describe('when database connections are destroyed', () => {
  it('returns 503 until the database accepts connections', async () => {
    const { proxy, server, user } = await startProxiedServer();

    proxy.destroyConnections();
    const response = await requestAs(user, server).get('/queries');
    proxy.acceptConnections();

    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    expect(await waitUntil(() => isListingQueries(user, server))).toBe(true);
  });

  it('returns 503 for a transaction in progress', async () => {
    const { proxy, server, user } = await startProxiedServer();
    const query = await createQuery({ author: user });
    const queryLock = await lockRow('queries', query.id);

    const [response] = await Promise.all([
      requestAs(user, server).delete(`/queries/${query.id}`),
      queryLock.waitForBlockedStatement().then(proxy.destroyConnections),
    ]);

    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });

  it('rejects a new socket with 503', async () => {
    const { proxy, server, user } = await startProxiedServer();

    proxy.destroyConnections();

    await expect(openSocket(user, server)).rejects.toThrow('Unexpected server response: 503');
  });
});

describe('after a database outage', () => {
  it.each([
    ['destroyConnections', {}],
    ['stallConnections', { databaseTimeouts: SHORT_TIMEOUTS }],
  ])('closes sockets with 1012 and resumes events after %s', async (faultName, options) => {
    const { proxy, server, user } = await startProxiedServer(options);
    const client = await openSocket(user, server);

    proxy[faultName]();
    // One request for each pooled connection, so that the stalled ones time out together.
    await countParallelStatuses(server.pool.totalCount, () =>
      requestAs(user, server).get('/queries'),
    );
    proxy.acceptConnections();
    expect(await client.closeCode).toBe(1012);

    await waitUntil(() => isListingQueries(user, server));
    const reconnectedClient = await openSocket(user, server);
    await createAnsweredQuery(user);
    expect(await reconnectedClient.waitForFrames('notification.created')).toHaveLength(1);
  });
});

describe("when the job runner's listener stalls before LISTEN completes", () => {
  it('restarts the runner without an unhandled rejection', async () => {
    const recordRejection = vi.fn();
    process.on('unhandledRejection', recordRejection);
    onTestFinished(() => process.off('unhandledRejection', recordRejection));
    const { logger, logEntries } = createRecordingLogger('info');
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    proxy.stallNextStatement(/set_config|LISTEN "jobs/);

    await startSecondInstance({
      databaseUrl: proxy.databaseUrl,
      databaseTimeouts: SHORT_TIMEOUTS,
      logger,
    });
    await waitUntil(() => logEntries.some(({ msg }) => msg === 'job runner restarted'));

    expect(recordRejection).not.toHaveBeenCalled();
  });
});
