import { ApiError } from '../common/errors.js';
import { authenticateToken } from '../modules/auth/sessions.service.js';

export function assertVerified(user) {
  if (user.status !== 'verified') {
    throw new ApiError('not_verified', `userId ${user.id} has status ${user.status}`);
  }
}

function assertModerator(user) {
  if (user.role !== 'moderator') {
    throw new ApiError('forbidden', `userId ${user.id} does not have role moderator`);
  }
}

const ASSERTIONS_BY_ACCESS = {
  public: [],
  signed_in: [],
  verified: [assertVerified],
  moderator: [assertVerified, assertModerator],
};

async function authorizeRequest(pool, access, request) {
  if (access === 'public') {
    return;
  }
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const { sessionId, user } = await authenticateToken(pool, token);
  request.sessionId = sessionId;
  request.user = user;
  ASSERTIONS_BY_ACCESS[access].forEach((assertAccess) => assertAccess(user));
}

/**
 * Returns the middleware for an operation's x-access level. It sets `request.sessionId`, and
 * `request.user` to `{ id, status, role }`.
 */
export function createAccessControl(pool, access) {
  if (!(access in ASSERTIONS_BY_ACCESS)) {
    throw new Error(`x-access ${access} is not one of ${Object.keys(ASSERTIONS_BY_ACCESS)}`);
  }
  return async function checkAccess(request, _response, next) {
    await authorizeRequest(pool, access, request);
    request.wasCompleteAtAccessCheck = request.complete;
    next();
  };
}

/** Follows the body parser. The session, status or role can change while a slow body arrives. */
export function createAccessRecheck(pool, access) {
  return async function recheckAccess(request, _response, next) {
    if (!request.wasCompleteAtAccessCheck) {
      await authorizeRequest(pool, access, request);
    }
    next();
  };
}
