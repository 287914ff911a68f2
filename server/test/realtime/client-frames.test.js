import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_FRAMES_PER_WINDOW } from '../../src/realtime/client-frames.js';
import { MAX_FRAME_BYTES } from '../../src/realtime/socket-server.js';
import { setUpTestServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

function buildWatchFrame(queryIds) {
  return JSON.stringify({ type: 'queries.watch', data: { queryIds } });
}

describe('frames from a client', () => {
  it('answers a ping frame with a pong frame', async () => {
    const client = await openSocket(await createVerifiedUser());

    await client.pingServer();

    expect(client.frames.at(-1)).toEqual({ type: 'pong' });
  });

  it.each([
    ['invalid JSON', '{"type":'],
    ['null', 'null'],
    ['an empty frame', ''],
    ['binary data', Buffer.from([0xff, 0x00])],
    ['an unknown type', '{"type":"constructor"}'],
    ['queries.watch without data', '{"type":"queries.watch"}'],
    ['queryIds that is not an array', buildWatchFrame('all')],
    ['a queryId that is not a string', buildWatchFrame([[randomUUID()]])],
    ['21 queryIds', buildWatchFrame(Array.from({ length: 21 }, () => randomUUID()))],
  ])('answers %s with an error frame and stays open', async (_description, frame) => {
    const client = await openSocket(await createVerifiedUser());

    client.socket.send(frame);
    await client.pingServer();

    expect(client.listFrameData('error')).toMatchObject([{ code: 'validation_failed' }]);
  });

  it('closes with 1007 on text that is not UTF-8', async () => {
    const client = await openSocket(await createVerifiedUser());

    client.socket.send(Buffer.from([0xff]), { binary: false });

    expect(await client.closeCode).toBe(1007);
  });

  it('closes with 1009 on a frame over the size limit', async () => {
    const client = await openSocket(await createVerifiedUser());

    client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));

    expect(await client.closeCode).toBe(1009);
  });

  it.each(['send', 'pong'])('closes with 1008 when %s() exceeds the rate limit', async (method) => {
    const client = await openSocket(await createVerifiedUser());

    for (let frameIndex = 0; frameIndex <= MAX_FRAMES_PER_WINDOW; frameIndex += 1) {
      client.socket[method]('{"type":"ping"}');
    }

    expect(await client.closeCode).toBe(1008);
  });
});
