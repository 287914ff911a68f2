import { beforeAll, describe, expect, it } from 'vitest';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../dev/sample-data/logins.js';
import { selectRows, sql } from '../../src/db/statements.js';
import { requestSampleSignIn } from '../support/auth.js';
import { reserveDatabaseUrl } from '../support/databases.js';
import { expectOneLineFailure, runScript, startServerProcess } from '../support/processes.js';
import { requestAnonymously, setUpTestServer, testServer } from '../support/server.js';

setUpTestServer();
beforeAll(() => loadSampleData(testServer.pool));

function listStoredQueries() {
  return selectRows(testServer.pool, sql`SELECT id, created_at FROM queries ORDER BY id`);
}

describe('dev entry point', () => {
  it('creates a missing database, loads the sample data and prints its logins', async () => {
    const server = await startServerProcess('dev', {
      environment: { DATABASE_URL: reserveDatabaseUrl() },
    });

    const response = await requestSampleSignIn('member', server);

    expect(response.status).toBe(200);
    for (const text of [...Object.values(SAMPLE_EMAILS), SAMPLE_PASSWORD, 'fictional']) {
      expect(server.output.stdout).toContain(text);
    }
  });

  it('has no test login with --no-sample-data', async () => {
    const server = await startServerProcess('dev', {
      scriptArguments: ['--no-sample-data'],
      environment: { DATABASE_URL: reserveDatabaseUrl() },
    });

    const response = await requestSampleSignIn('member', server);

    expect(response.status).toBe(401);
    expect(server.output.stdout).not.toContain(SAMPLE_PASSWORD);
  });

  it("on a second start, keeps the data, allows the preview's origin and exits on SIGINT", async () => {
    const expectedQueries = await listStoredQueries();
    const origin = 'http://localhost:8081';

    const server = await startServerProcess('dev');
    const response = await requestAnonymously(server).get('/health').set('Origin', origin);
    server.childProcess.kill('SIGINT');

    expect(await listStoredQueries()).toEqual(expectedQueries);
    expect(response.headers['access-control-allow-origin']).toBe(origin);
    expect(await server.exitCode).toBe(0);
  });

  it('rejects an unknown option', async () => {
    const { exitCode, stderr } = await runScript('dev', { scriptArguments: ['--no-samples'] });

    expect(exitCode).toBe(1);
    expect(stderr).toContain('Usage: node dev/index.js [--no-sample-data]');
  });
});

describe('with NODE_ENV=production', () => {
  const environment = { NODE_ENV: 'production' };

  it('the dev entry point exits with code 1', async () => {
    expectOneLineFailure(
      await runScript('dev', { environment }),
      'does not support NODE_ENV=production',
    );
  });

  it('the production entry point rejects a database with sample data', async () => {
    expectOneLineFailure(await runScript('start', { environment }), 'holds sample data');
  });
});
