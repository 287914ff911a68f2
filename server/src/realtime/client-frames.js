import { isUuid } from '../db/cursor.js';
import { CLOSE_CODES, sendFrame } from './protocol.js';

export const MAX_FRAMES_PER_WINDOW = 100;
const RATE_LIMIT_WINDOW_MS = 10_000;
const MAX_WATCHED_QUERY_COUNT = 20;

function parseFrame(buffer) {
  try {
    return JSON.parse(buffer);
  } catch {
    return undefined;
  }
}

function sendValidationError(connection, message) {
  sendFrame([connection], { type: 'error', data: { code: 'validation_failed', message } });
}

function watchQueries(connection, queryIds) {
  const isValid =
    Array.isArray(queryIds) &&
    queryIds.length <= MAX_WATCHED_QUERY_COUNT &&
    queryIds.every((queryId) => typeof queryId === 'string' && isUuid(queryId));
  if (!isValid) {
    sendValidationError(connection, `queryIds must be at most ${MAX_WATCHED_QUERY_COUNT} UUIDs`);
    return;
  }
  connection.watchedQueryIds = new Set(queryIds.map((queryId) => queryId.toLowerCase()));
}

function handleFrame(connection, frame) {
  switch (frame?.type) {
    case 'ping':
      sendFrame([connection], { type: 'pong' });
      break;
    case 'queries.watch':
      watchQueries(connection, frame.data?.queryIds);
      break;
    default:
      sendValidationError(connection, 'frame must be JSON with type ping or queries.watch');
  }
}

function limitFrameRate(socket) {
  let windowEndMs = 0;
  let frameCount = 0;

  function countFrame() {
    if (performance.now() >= windowEndMs) {
      windowEndMs = performance.now() + RATE_LIMIT_WINDOW_MS;
      frameCount = 0;
    }
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_WINDOW) {
      socket.close(
        CLOSE_CODES.policyViolation,
        `more than ${MAX_FRAMES_PER_WINDOW} frames in ${RATE_LIMIT_WINDOW_MS} ms`,
      );
    }
  }

  socket.on('message', countFrame).on('ping', countFrame).on('pong', countFrame);
}

export function receiveClientFrames(connection) {
  limitFrameRate(connection.socket);
  connection.socket.on('message', (buffer) => handleFrame(connection, parseFrame(buffer)));
}
