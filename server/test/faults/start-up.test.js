import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { selectValue, sql } from '../../src/db/statements.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { waitUntil } from '../support/polling.js';
import { spawnServerProcess } from '../support/server-process.js';
import { setUpTestServer, startTestServer, testServer } from '../support/server.js';

setUpTestServer();

function isDisconnected(applicationName) {
  return selectValue(
    testServer.pool,
    sql`SELECT count(*) = 0 FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${applicationName}`,
  );
}

describe('a failed start', () => {
  it.each([
    ['TRUST_PROXY', 'yes'],
    ['PORT', '70000'],
    ['PUSH_GATEWAY_URL', 'gorush:8088'],
  ])('prints one line that names an invalid %s', async (name, value) => {
    const { exitCode, output } = spawnServerProcess({ [name]: value });

    expect(await exitCode).toBe(1);
    expect(output.stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  });

  it('prints one line that names DATABASE_URL when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    proxy.cutConnections();

    const { exitCode, output } = spawnServerProcess({ DATABASE_URL: proxy.databaseUrl });

    expect(await exitCode).toBe(1);
    expect(output.stderr.trim().split('\n')).toEqual([expect.stringContaining('DATABASE_URL')]);
  });

  it('leaves no database connection open when the port is in use', async () => {
    const databaseUrl = new URL(testServer.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'failed_start');
    const config = loadConfig({
      DATABASE_URL: databaseUrl.href,
      HOST: '127.0.0.1',
      PORT: String(testServer.port),
    });

    const start = startTestServer({ databaseUrl: databaseUrl.href, config });

    await expect(start).rejects.toThrow('EADDRINUSE');
    expect(await waitUntil(() => isDisconnected('failed_start'))).toBe(true);
  });
});

describe('TRUST_PROXY', () => {
  it.each([
    ['1', 1],
    ['10', 10],
    ['False', false],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('reads "%s" as %j', (value, expected) => {
    const config = loadConfig({ DATABASE_URL: testServer.databaseUrl, TRUST_PROXY: value });

    expect(config.trustProxy).toBe(expected);
  });
});
