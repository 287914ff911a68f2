import { describe, expect, it } from 'vitest';
import { selectValue, sql } from '../../src/db/statements.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { waitUntil } from '../support/polling.js';
import { expectOneLineFailure, runScript } from '../support/processes.js';
import { setUpTestServer, startSecondInstance, testServer } from '../support/server.js';

setUpTestServer();

function isDisconnected(applicationName) {
  return selectValue(
    testServer.pool,
    sql`SELECT count(*) = 0 FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${applicationName}`,
  );
}

describe('a failed start', () => {
  it('prints one line that names an invalid variable', async () => {
    const environment = { TRUST_PROXY: 'yes' };

    expectOneLineFailure(await runScript('start', { environment }), 'TRUST_PROXY');
  });

  it('prints one line that names DATABASE_URL when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    proxy.destroyConnections();
    const environment = { DATABASE_URL: proxy.databaseUrl };

    expectOneLineFailure(await runScript('start', { environment }), 'DATABASE_URL');
  });

  it('leaves no database connection open when the port is in use', async () => {
    const databaseUrl = new URL(testServer.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'failed_start');

    const start = startSecondInstance({
      databaseUrl: databaseUrl.href,
      environment: { PORT: String(testServer.port) },
    });

    await expect(start).rejects.toThrow('EADDRINUSE');
    expect(await waitUntil(() => isDisconnected('failed_start'))).toBe(true);
  });
});
