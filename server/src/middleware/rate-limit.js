import { getClientNetwork } from '../modules/rate-limits/rate-limit-keys.js';
import { enforceRateLimit } from '../modules/rate-limits/rate-limits.service.js';

const WINDOW_SECONDS = 60;
// The first two are reads, and rejecting signOut would leave a session open.
const EXEMPT_OPERATION_IDS = ['findRelatedEntries', 'listPostChanges', 'signOut'];

/** Returns an operation's rate limit middleware, which must follow its access control. */
export function createRateLimit({ pool, config }, { method, access, operationId }) {
  async function limitAuthRequests({ ip }, _response, next) {
    const maxCount = config.authRateLimitPerMinute;
    const limit = { name: 'auth_requests', maxCount, windowSeconds: WINDOW_SECONDS };
    await enforceRateLimit(pool, limit, getClientNetwork(ip));
    next();
  }

  async function limitWrites({ user }, _response, next) {
    const maxCount = config.writeRateLimitPerMinute;
    const limit = { name: 'writes', maxCount, windowSeconds: WINDOW_SECONDS };
    await enforceRateLimit(pool, limit, user.id);
    next();
  }

  if (method === 'get' || EXEMPT_OPERATION_IDS.includes(operationId)) {
    return [];
  }
  return [access === 'public' ? limitAuthRequests : limitWrites];
}
