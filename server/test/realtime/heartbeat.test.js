import { once } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from '../../src/realtime/heartbeat.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('the heartbeat', () => {
  it('terminates a socket that does not answer a ping', async () => {
    const client = await openSocket(await createVerifiedUser(), testServer, { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('keeps a socket that answers each ping', async () => {
    const client = await openSocket(await createVerifiedUser());

    for (let pingIndex = 0; pingIndex < 3; pingIndex += 1) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await once(client.socket, 'ping');
      await client.pingServer();
    }

    expect(client.socket.readyState).toBe(client.socket.OPEN);
  });
});
