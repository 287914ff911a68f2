import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildScratchDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../dev/sample-data/logins.js';
import { selectRows, sql } from '../../src/db/statements.js';
import { requestSampleSignIn } from '../support/auth.js';
import { reserveDatabaseUrl } from '../support/databases.js';
import {
  expectOneLineFailure,
  runScript,
  setUpServerProcess,
  startServerProcess,
} from '../support/processes.js';
import { requestAnonymously, setUpTestServer, testServer } from '../support/server.js';

setUpTestServer();

let sampleQueries;

beforeAll(async () => {
  await loadSampleData(testServer.pool);
  sampleQueries = await listStoredQueries();
});

function listStoredQueries() {
  return selectRows(testServer.pool, sql`SELECT id, created_at FROM queries ORDER BY id`);
}

describe('dev entry point', () => {
  describe('with a missing database', () => {
    const databaseUrl = buildScratchDatabaseUrl();
    afterAll(() => dropDatabase(databaseUrl));
    const server = setUpServerProcess('dev', { environment: { DATABASE_URL: databaseUrl } });

    it('creates it with the sample data', async () => {
      expect(await requestSampleSignIn('member', server)).toHaveProperty('status', 200);
    });

    it.each([...Object.values(SAMPLE_EMAILS), SAMPLE_PASSWORD, 'fictional'])(
      'prints %s',
      (text) => {
        expect(server.output.stdout).toContain(text);
      },
    );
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

  describe('on a second start', () => {
    const origin = 'http://localhost:8081';
    const server = setUpServerProcess('dev');
    let response;

    beforeAll(async () => {
      response = await requestAnonymously(server).get('/health').set('Origin', origin);
    });

    it('keeps the data', async () => {
      expect(await listStoredQueries()).toEqual(sampleQueries);
    });

    it("allows the preview's origin", () => {
      expect(response.headers['access-control-allow-origin']).toBe(origin);
    });

    it('exits with 0 on SIGINT', async () => {
      expect(await server.killProcess('SIGINT')).toBe(0);
    });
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
