import { once } from 'node:events';
import { createConnection } from 'node:net';
import { describe, expect, it } from 'vitest';
import { setUpTestServer, testServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpTestServer();

// Uses a TCP socket, because HTTP clients correct or reject a malformed URL.
async function getUpgradeStatus(requestTarget) {
  const tcpSocket = createConnection(testServer.port, '127.0.0.1');
  const headerLines = [
    `GET ${requestTarget} HTTP/1.1`,
    'Host: localhost',
    'Connection: Upgrade',
    'Upgrade: websocket',
    'Sec-WebSocket-Version: 13',
    `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
  ];
  tcpSocket.write(`${headerLines.join('\r\n')}\r\n\r\n`);
  const [response] = await once(tcpSocket, 'data');
  tcpSocket.destroy();
  return Number(response.toString().split(' ')[1]);
}

describe('the /ws upgrade', () => {
  it.each(['pending', 'rejected', 'suspended'])('returns 403 for a %s user', async (status) => {
    const user = await createUser({ status });

    await expect(openSocket(user)).rejects.toThrow('Unexpected server response: 403');
  });

  it.each(['/ws', '/ws?token=', '/ws?token=unknown', '/ws?token=%E0%A4%A', '/ws?token=%00'])(
    'returns 401 for %s',
    async (requestTarget) => {
      expect(await getUpgradeStatus(requestTarget)).toBe(401);
    },
  );

  it.each(['/queries', '//', '//[', '/%'])('returns 404 for %s', async (requestTarget) => {
    expect(await getUpgradeStatus(requestTarget)).toBe(404);
  });
});
