import { Agent } from 'node:http';
import pino from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { copyDatabase, dropDatabase } from '../../dev/databases.js';
import { loadConfig } from '../../src/config.js';
import { createValidator } from '../../src/middleware/validator.js';
import { startServer } from '../../src/server.js';

export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  READ_RATE_LIMIT_PER_MINUTE: '1000000',
  MAX_CONCURRENT_REQUESTS_PER_USER: '100000',
  WRITE_RATE_LIMIT_PER_MINUTE: '100000',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
};

// Shared by all instances of a worker, because compiling openapi.yaml takes about a second.
const validator = createValidator({ validateResponses: true });

// supertest would otherwise open a connection for each request.
const httpAgent = new Agent({ keepAlive: true });

/** The test file's instance: `{ url, port, pool, databaseUrl }`. Set by setUpTestServer. */
export const testServer = {};

/** Starts an instance on a free port. Other options are passed to startServer. */
async function startTestServer({ databaseUrl, environment, ...options }) {
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment });
  const server = await startServer({
    config,
    // TEST_LOG_LEVEL=error prints each 5xx with its message, which the real logger omits.
    logger: pino({
      level: process.env.TEST_LOG_LEVEL ?? 'silent',
      serializers: { error: pino.stdSerializers.err },
    }),
    validator,
    rejectionDelayMs: 0,
    ...options,
  });
  return { ...server, databaseUrl, url: `http://127.0.0.1:${server.port}` };
}

function copyTemplateDatabase() {
  return copyDatabase(inject('templateUrl'));
}

/** Creates a database and starts testServer for the test file. */
export function setUpTestServer({ createDatabase = copyTemplateDatabase, ...options } = {}) {
  beforeAll(async () => {
    const databaseUrl = await createDatabase();
    Object.assign(testServer, await startTestServer({ databaseUrl, ...options }));
  });

  afterAll(async () => {
    await testServer.stopServer();
    // Not awaited, because DROP DATABASE waits for a checkpoint. The global teardown completes it.
    dropDatabase(testServer.databaseUrl);
  });
}

/** Starts another instance on the test file's database, until the test ends. */
export async function startSecondInstance(options) {
  const server = await startTestServer({ databaseUrl: testServer.databaseUrl, ...options });
  onTestFinished(() => server.stopServer());
  return server;
}

export function requestAnonymously(server = testServer) {
  return supertest.agent(server.url).use((request) => request.agent(httpAgent));
}

export function requestAs(user, server = testServer) {
  return requestAnonymously(server).auth(user.token, { type: 'bearer' });
}
