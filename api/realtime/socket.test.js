import { openSocket } from './socket';

const HEARTBEAT_INTERVAL_MS = 25_000;

let sockets;
let handlers;
let connection;

class FakeWebSocket {
  static OPEN = 1;
  createdAt = Date.now();
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

function receiveFrame(frame) {
  sockets.at(-1).onmessage({ data: JSON.stringify(frame) });
}

/** The server sends the unread count as soon as it accepts a connection. */
function acceptConnection() {
  sockets.at(-1).readyState = FakeWebSocket.OPEN;
  sockets.at(-1).onopen();
  receiveFrame({ type: 'unread.count', data: { count: 0 } });
}

/** Closes the socket, and returns the delay before the next attempt. */
function failConnection() {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).createdAt - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  handlers = { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() };
  connection = openSocket({ url: 'wss://example.org/ws', minReconnectDelayMs: 1_000, ...handlers });
});

afterEach(() => {
  connection.closeSocket();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('the maximum reconnect delay doubles from 5 seconds up to 30 seconds', () => {
  const delays = Array.from({ length: 5 }, failConnection);

  expect(delays).toEqual([5_000, 10_000, 20_000, 30_000, 30_000]);
});

test('jitter shortens the delay to minReconnectDelayMs at least', () => {
  Math.random.mockReturnValue(0);

  expect(failConnection()).toBe(1_000);
});

test('a connection that closes as soon as it opens keeps backing off', () => {
  failConnection();
  acceptConnection();

  expect(failConnection()).toBe(10_000);
});

test('a connection that lasts a heartbeat resets the delay', () => {
  failConnection();
  acceptConnection();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(failConnection()).toBe(5_000);
});

test('a connection that receives a pong stays open', () => {
  acceptConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].send.mock.calls).toEqual([['{"type":"ping"}'], ['{"type":"ping"}']]);
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a connection that receives no pong is replaced', () => {
  acceptConnection();

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 5_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a frame is not sent before the socket opens', () => {
  connection.sendFrame({ type: 'ping' });

  expect(sockets[0].send).not.toHaveBeenCalled();
});

test('closing cancels a pending reconnect', () => {
  sockets[0].onclose({ code: 1006 });

  connection.closeSocket();

  expect(jest.getTimerCount()).toBe(0);
});
