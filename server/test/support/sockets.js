import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';

/** Opens /ws until the test ends. Resolves after the first frame, which is unread.count. */
export async function openSocket(user, server = testServer, socketOptions = {}) {
  const socket = new WebSocket(`${server.url}/ws?token=${user.token}`, socketOptions);
  const frames = [];
  socket.on('message', (buffer) => frames.push(JSON.parse(buffer)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');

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
