import { once } from 'node:events';
import { request as startHttpRequest } from 'node:http';
import { Server } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import { bindPort } from '../../src/http-server.js';
import { waitUntil } from '../support/polling.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer({ requestTimeoutMs: 300, exportStallTimeoutMs: 500 });

/** Sends the headers and `bodyPrefix` only. Returns the response without reading its body. */
async function sendPartialRequest(path, { bodyPrefix = '', ...options }) {
  const request = startHttpRequest(testServer.url + path, options);
  onTestFinished(() => request.destroy());
  request.write(bodyPrefix);
  const [response] = await once(request, 'response');
  return response;
}

function sendPartialSignIn(contentLength) {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': contentLength };
  return sendPartialRequest('/auth/login', { method: 'POST', headers, bodyPrefix: '{' });
}

/** The export has 16 MB, which exceeds the kernel's socket buffers. */
async function createUserWithLargeExport() {
  const user = await createVerifiedUser();
  await executeStatement(
    testServer.pool,
    sql`INSERT INTO notifications (user_id, kind, outcome, target_type, target_id)
        SELECT ${user.id}, 'verification', repeat('x', 40000), 'user', ${user.id}
        FROM generate_series(1, 400)`,
  );
  return user;
}

// An export's transaction holds a lock on users from its first statement.
function isExportFinished() {
  return selectValue(
    testServer.pool,
    sql`SELECT count(*) = 0 FROM pg_locks l JOIN pg_database d ON d.oid = l.database
        WHERE d.datname = current_database() AND l.relation = 'users'::regclass`,
  );
}

describe('an incomplete request body', () => {
  it('gets 408 after requestTimeoutMs', async () => {
    expect(await sendPartialSignIn(100)).toHaveProperty('statusCode', 408);
  });

  it('gets 413 when Content-Length is 50 MB', async () => {
    const response = await sendPartialSignIn(50_000_000);

    expect(response.statusCode).toBe(413);
    expect(await readText(response)).toContain('payload_too_large');
  });
});

describe('a client that stops reading an export', () => {
  it('is disconnected after exportStallTimeoutMs', async () => {
    const { token } = await createUserWithLargeExport();
    const headers = { Authorization: `Bearer ${token}` };

    const response = await sendPartialRequest('/me/export', { headers });
    await waitUntil(isExportFinished);

    await expect(readText(response)).rejects.toThrow('aborted');
  });
});

describe('bindPort', () => {
  it('requests a backlog that holds 5,000 reconnecting sockets', async () => {
    const server = new Server();
    onTestFinished(() => server.close());
    const listenSpy = vi.spyOn(server, 'listen');

    await bindPort(server, { port: 0, host: '127.0.0.1' });

    expect(listenSpy.mock.calls[0][0].backlog).toBeGreaterThanOrEqual(5_000);
  });
});
