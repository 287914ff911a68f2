import { getClientNetwork } from '../modules/rate-limits/rate-limit-keys.js';
import {
  assertBelowRateLimit,
  enforceRateLimit,
} from '../modules/rate-limits/rate-limits.service.js';
import { createRequestQueue } from '../modules/rate-limits/request-queue.js';
import { buildAuthLimit, buildMinuteLimit } from './rate-limit.js';

// A failure is counted after its password check, so maxRunningCount bounds the checks past the limit.
const NETWORK_QUEUE_OPTIONS = { maxRunningCount: 8, maxCount: 1_000 };

/**
 * Returns middleware that wraps the sign-in `handler`. Only a failure counts against the network's
 * limit, because a hospital shares one address. emailLimit bounds repeated successful sign-ins.
 */
export function limitSignIns(handler, { pool, config }) {
  const networkLimit = buildAuthLimit(config);
  const emailLimit = buildMinuteLimit('email_sign_ins', config.authRateLimitPerMinute);
  const enqueueSignIn = createRequestQueue(NETWORK_QUEUE_OPTIONS);

  function runSignIn(request, response) {
    const network = getClientNetwork(request.ip);
    return enqueueSignIn(network, async () => {
      await assertBelowRateLimit(pool, networkLimit, network);
      await enforceRateLimit(pool, emailLimit, network, request.body.email);
      await handler(request, response);
    });
  }

  async function countFailure(error, { ip }, _response, next) {
    if (error.status < 500 && error.code !== 'rate_limited') {
      await enforceRateLimit(pool, networkLimit, getClientNetwork(ip));
    }
    next(error);
  }

  return [runSignIn, countFailure];
}
