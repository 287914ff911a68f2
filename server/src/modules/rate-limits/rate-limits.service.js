import { RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../common/errors.js';
import { buildRateLimitKey } from './rate-limit-keys.js';
import { createLimiter } from './rate-limits.repository.js';

export function createRateLimitError({ name, maxCount, windowSeconds }, { msBeforeNext }) {
  return new ApiError(
    'rate_limited',
    `rate limit ${name} of ${maxCount} in ${windowSeconds} seconds is exceeded`,
    { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) },
  );
}

/**
 * Counts one request for the subject that `keyParts` identify, and throws when it exceeds `limit`.
 *
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 */
export async function enforceRateLimit(pool, limit, ...keyParts) {
  try {
    await createLimiter(pool, limit).consume(buildRateLimitKey(...keyParts));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRateLimitError(limit, rejection) : rejection;
  }
}
