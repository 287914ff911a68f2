import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';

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
