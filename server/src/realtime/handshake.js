import pLimit from 'p-limit';
import { ApiError } from '../common/errors.js';
import { assertVerified } from '../middleware/access-control.js';
import { convertError } from '../middleware/error-handler.js';
import { authenticateToken } from '../modules/auth/sessions.service.js';
import { CLOSE_CODES } from './protocol.js';

// Thousands of reconnecting sockets would otherwise queue for the pool ahead of every request.
const MAX_RUNNING_HANDSHAKE_COUNT = 8;
const CLOSE_CODES_BY_ERROR_CODE = {
  invalid_token: CLOSE_CODES.sessionEnded,
  not_verified: CLOSE_CODES.notVerified,
};

async function authenticateRequest(pool, request) {
  const [path, queryString] = request.url.split('?');
  if (path !== '/ws') {
    throw new ApiError('not_found', 'the WebSocket path is /ws');
  }
  const session = await authenticateToken(pool, new URLSearchParams(queryString).get('token'));
  assertVerified(session.user);
  return session;
}

/** Returns ws's `verifyClient` hook, which sets `request.session` or rejects the upgrade. */
export function createClientVerifier({ pool, logger }) {
  const limitHandshakes = pLimit(MAX_RUNNING_HANDSHAKE_COUNT);

  return async function verifyClient({ req: request }, completeHandshake) {
    try {
      request.session = await limitHandshakes(() => authenticateRequest(pool, request));
    } catch (error) {
      const { status } = convertError(error);
      logger[status >= 500 ? 'error' : 'debug']({ error, status }, 'socket upgrade rejected');
      completeHandshake(false, status);
      return;
    }
    completeHandshake(true);
  };
}

/**
 * Call once the socket is registered: the event for a session that ended between authentication and
 * registration found no socket to close.
 */
export async function reauthenticateSocket(pool, { socket, request }) {
  try {
    await authenticateRequest(pool, request);
  } catch (error) {
    socket.close(CLOSE_CODES_BY_ERROR_CODE[error.code] ?? CLOSE_CODES.serviceRestart);
  }
}
