import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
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

async function consumePoints(limiter, limit, { key, pointCount }) {
  try {
    await limiter.consume(key, pointCount);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRateLimitError(limit, rejection) : rejection;
  }
}

/**
 * Counts one request for the subject that `keyParts` identify, and throws when it exceeds `limit`.
 *
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 */
export function enforceRateLimit(pool, limit, ...keyParts) {
  const key = buildRateLimitKey(...keyParts);
  return consumePoints(createLimiter(pool, limit), limit, { key, pointCount: 1 });
}

/** Throws when the subject that `keyParts` identify has reached `limit`. Counts no request. */
export async function assertBelowRateLimit(pool, limit, ...keyParts) {
  const state = await createLimiter(pool, limit).get(buildRateLimitKey(...keyParts));
  if (state?.remainingPoints === 0) {
    throw createRateLimitError(limit, state);
  }
}

/** Like enforceRateLimit, but counts in this instance's memory and runs no statement. */
export function createMemoryRateLimit(limit) {
  const limiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSeconds });
  return function enforceMemoryRateLimit(key, pointCount) {
    return consumePoints(limiter, limit, { key, pointCount });
  };
}
