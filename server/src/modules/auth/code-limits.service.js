// `request` is `{ userId, email, purpose }`. Password reset counters use only `email`, so that they
// behave identically when `userId` is null.
import { buildRateLimitKey } from '../rate-limits/rate-limit-keys.js';
import { createLimiter } from '../rate-limits/rate-limits.repository.js';
import { enforceRateLimit } from '../rate-limits/rate-limits.service.js';
import { foldApostrophes } from '../users/emails.js';
import { MAX_ATTEMPT_COUNT } from './one-time-codes.repository.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const DELIVERY_LIMITS = [
  { name: 'hourly_code_requests', maxCount: 5, windowSeconds: HOUR_SECONDS },
  { name: 'daily_code_requests', maxCount: 10, windowSeconds: DAY_SECONDS },
];
// Each request resets attempt_count, so this limit bounds the guesses while deliveries fail.
const TOTAL_LIMIT = { name: 'total_code_requests', maxCount: 30, windowSeconds: DAY_SECONDS };
const FAILURE_LIMIT = {
  name: 'code_failures',
  maxCount: MAX_ATTEMPT_COUNT,
  windowSeconds: HOUR_SECONDS,
};

// email_confirmation counts both, because an account can change its email and an email can
// register again.
function listSubjects({ userId, email, purpose }) {
  const foldedEmail = foldApostrophes(email);
  return purpose === 'email_confirmation' ? [userId, foldedEmail] : [foldedEmail];
}

function buildFailureKey({ email, purpose }) {
  return buildRateLimitKey(purpose, foldApostrophes(email));
}

export async function limitCodeRequests(pool, request) {
  for (const subject of listSubjects(request)) {
    for (const limit of [...DELIVERY_LIMITS, TOTAL_LIMIT]) {
      await enforceRateLimit(pool, limit, request.purpose, subject);
    }
  }
}

/**
 * Call it after a failed delivery. Subtracting one point would not suffice: rejected requests, and
 * those replaced before their job ran, are counted but never reach the mailer.
 */
export async function resetDeliveryLimits(pool, request) {
  for (const subject of listSubjects(request)) {
    for (const limit of DELIVERY_LIMITS) {
      await createLimiter(pool, limit).delete(buildRateLimitKey(request.purpose, subject));
    }
  }
}

/** Returns the number of attempts that remain for the latest code. */
export async function recordCodeFailure(pool, request) {
  const state = await createLimiter(pool, FAILURE_LIMIT).penalty(buildFailureKey(request));
  return state.remainingPoints;
}

export function clearCodeFailures(pool, request) {
  return createLimiter(pool, FAILURE_LIMIT).delete(buildFailureKey(request));
}
