import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildScratchDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../dev/sample-data/logins.js';
import { selectRows, sql } from '../../src/db/statements.js';
import { requestSampleSignIn, spawnDevProcess, startDevProcess } from '../support/dev.js';
import { spawnServerProcess } from '../support/server-process.js';
import { requestAnonymously, setUpTestServer, testServer } from '../support/server.js';

setUpTestServer();
beforeAll(() => loadSampleData(testServer.pool));

function reserveDatabaseUrl() {
  const databaseUrl = buildScratchDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

function listStoredQueries() {
  return selectRows(testServer.pool, sql`SELECT id, created_at FROM queries ORDER BY id`);
}

describe('dev entry point', () => {
  it('creates a missing database and loads the sample data', async () => {
    const server = await startDevProcess({ DATABASE_URL: reserveDatabaseUrl() });

    const response = await requestSampleSignIn('member', server);

    expect(response.status).toBe(200);
  });

  it('has no test login with --no-sample-data', async () => {
    const server = await startDevProcess({ DATABASE_URL: reserveDatabaseUrl() }, [
      '--no-sample-data',
    ]);

    const response = await requestSampleSignIn('member', server);

    expect(response.status).toBe(401);
    expect(server.output.stdout).not.toContain(SAMPLE_PASSWORD);
  });

  it('does not reload on a second start', async () => {
    const expectedQueries = await listStoredQueries();

    await startDevProcess();

    expect(await listStoredQueries()).toEqual(expectedQueries);
  });

  it('prints the test logins and that the data is fictional', async () => {
    const { output } = await startDevProcess();

    for (const text of [...Object.values(SAMPLE_EMAILS), SAMPLE_PASSWORD, 'fictional']) {
      expect(output.stdout).toContain(text);
    }
  });

  it("allows the browser preview's origin", async () => {
    const server = await startDevProcess();

    const response = await requestAnonymously(server)
      .get('/health')
      .set('Origin', 'http://localhost:8081');

    expect(response.headers['access-control-allow-origin']).toBe('http://localhost:8081');
  });

  it.each(['SIGINT', 'SIGTERM'])('exits with code 0 on %s', async (signal) => {
    const { childProcess, exitCode } = await startDevProcess();

    childProcess.kill(signal);

    expect(await exitCode).toBe(0);
  });

  it('refuses an unknown option', async () => {
    const { exitCode, output } = spawnDevProcess({}, ['--no-samples']);

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('Usage: node dev/index.js [--no-sample-data]');
  });

  it('refuses NODE_ENV=production', async () => {
    const { exitCode, output } = spawnDevProcess({ NODE_ENV: 'production' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^The dev entry point refuses NODE_ENV=production.*\n$/);
  });
});

describe('production entry point', () => {
  it('refuses a database with sample data when NODE_ENV is production', async () => {
    const { exitCode, output } = spawnServerProcess({ NODE_ENV: 'production' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^The database at DATABASE_URL holds sample data.*\n$/);
  });
});
