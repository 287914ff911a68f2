import { once } from 'node:events';
import { request as startHttpRequest } from 'node:http';
import { Server } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { executeStatement, sql } from '../../src/db/statements.js';
import { bindPort } from '../../src/http-server.js';
import { MAX_RUNNING_EXPORT_COUNT } from '../../src/middleware/concurrency-limit.js';
import { createRows } from '../support/lists.js';
import { requestAs, setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

/** Sends the headers and `bodyPrefix` only. Returns the response without reading its body. */
async function sendPartialRequest(path, { bodyPrefix = '', server = testServer, ...options }) {
  const request = startHttpRequest(server.url + path, options);
  onTestFinished(() => request.destroy());
  request.write(bodyPrefix);
  const [response] = await once(request, 'response');
  return response;
}

function sendPartialSignIn(contentLength, server) {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': contentLength };
  return sendPartialRequest('/auth/login', { method: 'POST', headers, bodyPrefix: '{', server });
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

async function startStalledExport(server) {
  const user = await createUserWithLargeExport();
  const headers = { Authorization: `Bearer ${user.token}` };
  return { headers, response: await sendPartialRequest('/me/export', { headers, server }) };
}

describe('an incomplete request body', () => {
  it('gets 408 after requestTimeoutMs', async () => {
    const server = await startSecondInstance({ requestTimeoutMs: 100 });

    expect(await sendPartialSignIn(100, server)).toHaveProperty('statusCode', 408);
  });

  it('gets 413 when Content-Length is 50 MB', async () => {
    const response = await sendPartialSignIn(50_000_000);

    expect(response.statusCode).toBe(413);
    expect(await readText(response)).toContain('payload_too_large');
  });

  it('gets 413 once its chunks exceed 64 KiB', async () => {
    const response = await sendPartialRequest('/auth/login', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Transfer-Encoding': 'chunked' },
      bodyPrefix: ' '.repeat(64 * 1024 + 1),
    });

    expect(await readText(response)).toContain('payload_too_large');
  });
});

describe('a client that stops reading an export', () => {
  it('is disconnected after exportStallTimeoutMs', async () => {
    const server = await startSecondInstance({ exportStallTimeoutMs: 500 });
    const { headers, response } = await startStalledExport(server);

    // A user's next export starts when the previous one has ended.
    await sendPartialRequest('/me/export', { headers, server });

    await expect(readText(response)).rejects.toThrow('aborted');
  });

  it("does not block another user's export after exportSlotTimeoutMs", async () => {
    const server = await startSecondInstance({ exportSlotTimeoutMs: 1, exportStallTimeoutMs: 0 });
    await createRows(MAX_RUNNING_EXPORT_COUNT, () => startStalledExport(server));

    const response = await requestAs(await createVerifiedUser(), server).get('/me/export');

    expect(response.status).toBe(200);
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
