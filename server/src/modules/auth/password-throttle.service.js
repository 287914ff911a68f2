import { buildRateLimitKey, getClientNetwork } from '../rate-limits/rate-limit-keys.js';
import { createLimiter } from '../rate-limits/rate-limits.repository.js';
import { assertBelowRateLimit, createRateLimitError } from '../rate-limits/rate-limits.service.js';

const THROTTLE_SECONDS = 15 * 60;
const NETWORK_LIMIT = {
  name: 'network_password_failures',
  maxCount: 10,
  windowSeconds: THROTTLE_SECONDS,
};
const ACCOUNT_LIMIT = {
  name: 'account_password_failures',
  maxCount: 100,
  windowSeconds: THROTTLE_SECONDS,
};

function createFailureCounter(pool, limit, ...keyParts) {
  return {
    limit,
    keyParts,
    limiter: createLimiter(pool, limit),
    key: buildRateLimitKey(...keyParts),
  };
}

/**
 * A correct attempt adds zero points through the same atomic upsert as a failure. The row lock then
 * orders parallel attempts, and each one after the limit throws, regardless of isCorrect.
 */
async function recordAttempt({ limit, limiter, key }, isCorrect) {
  const points = isCorrect ? 0 : 1;
  const state = await limiter.penalty(key, points);
  const previousFailureCount = state.consumedPoints - points;
  if (previousFailureCount >= limit.maxCount) {
    throw createRateLimitError(limit, state);
  }
  if (state.remainingPoints === 0) {
    await limiter.block(key, THROTTLE_SECONDS);
  }
}

/**
 * Returns the boolean result of `checkPassword()`, unless the account has too many recent failures.
 * `passwordHash` is part of each key, so that a password reset lifts the throttle. It is undefined
 * for an email without an account, which is throttled in the same way.
 */
export async function throttlePasswordCheck(
  pool,
  { email, passwordHash, ipAddress },
  checkPassword,
) {
  const network = getClientNetwork(ipAddress);
  const accountCounter = createFailureCounter(pool, ACCOUNT_LIMIT, email, passwordHash);
  const networkCounter = createFailureCounter(pool, NETWORK_LIMIT, email, passwordHash, network);
  for (const { limit, keyParts } of [accountCounter, networkCounter]) {
    await assertBelowRateLimit(pool, limit, ...keyParts);
  }

  const isCorrect = await checkPassword();
  // networkCounter is first, so that one network cannot reach ACCOUNT_LIMIT and lock the user out.
  await recordAttempt(networkCounter, isCorrect);
  await recordAttempt(accountCounter, isCorrect);
  if (isCorrect) {
    await networkCounter.limiter.delete(networkCounter.key);
  }
  return isCorrect;
}
