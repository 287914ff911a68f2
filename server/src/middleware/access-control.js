import { ApiError } from '../common/errors.js';
import { authenticateToken } from '../modules/auth/sessions.service.js';

export function assertVerified(user) {
  if (user.status !== 'verified') {
    throw new ApiError('not_verified', `userId ${user.id} has status ${user.status}`);
  }
}

function requireVerified({ user }, _response, next) {
  assertVerified(user);
  next();
}

function requireModerator({ user }, _response, next) {
  if (user.role !== 'moderator') {
    throw new ApiError('forbidden', `userId ${user.id} does not have role moderator`);
  }
  next();
}

/**
 * Returns the middleware for an operation's x-access level. It sets `request.sessionId`, and
 * `request.user` to `{ id, status, role }`.
 */
export function createAccessControl(pool, access) {
  async function requireSession(request, _response, next) {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const { sessionId, user } = await authenticateToken(pool, token);
    request.sessionId = sessionId;
    request.user = user;
    next();
  }

  const middlewareByAccess = {
    public: [],
    signed_in: [requireSession],
    verified: [requireSession, requireVerified],
    moderator: [requireSession, requireVerified, requireModerator],
  };
  if (!(access in middlewareByAccess)) {
    throw new Error(`x-access ${access} is not one of ${Object.keys(middlewareByAccess)}`);
  }
  return middlewareByAccess[access];
}
