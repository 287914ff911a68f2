import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { executeStatement, sql } from '../../src/db/statements.js';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';
import { createVerifiedUser } from './users.js';

/** Connects to /ws until the test ends, and records the frames that arrive. */
export function createSocketClient(user, server = testServer, socketOptions = {}) {
  const socket = new WebSocket(`${server.url}/ws?token=${user.token}`, socketOptions);
  const frames = [];
  socket.on('message', (buffer) => frames.push(JSON.parse(buffer)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());

  function listFrameData(type) {
    return frames.filter((frame) => frame.type === type).map(({ data }) => data);
  }

  /** Returns the data of every frame of `type`, once there are at least `frameCount`. */
  async function waitForFrames(type, frameCount = 1) {
    await waitUntil(() => listFrameData(type).length >= frameCount);
    return listFrameData(type);
  }

  /** Resolves once the server has handled every frame sent before it. */
  function pingServer() {
    socket.send(JSON.stringify({ type: 'ping' }));
    return waitForFrames('pong', listFrameData('pong').length + 1);
  }

  function watchQueries(queryIds) {
    socket.send(JSON.stringify({ type: 'queries.watch', data: { queryIds } }));
    return pingServer();
  }

  return { socket, frames, closeCode, listFrameData, waitForFrames, pingServer, watchQueries };
}

/** Resolves after the first frame, which shows that the server has registered the socket. */
export async function openSocket(user, server, socketOptions) {
  const client = createSocketClient(user, server, socketOptions);
  await once(client.socket, 'message');
  return client;
}

/** Opens a new user's socket, whose `frames` omit the events of earlier commits. */
export async function openObserverSocket() {
  const user = await createVerifiedUser();
  const client = await openSocket(user);
  // Events arrive in commit order, so this one follows every event that is still pending.
  await executeStatement(
    testServer.pool,
    sql`SELECT publish_realtime_event('unread.count', ${{ userId: user.id }})`,
  );
  await client.waitForFrames('unread.count', 2);
  client.frames.length = 0;
  return client;
}
