import { setTimeout as sleep } from 'node:timers/promises';
import { getClientNetwork } from '../modules/rate-limits/rate-limit-keys.js';
import {
  createMemoryRateLimit,
  enforceRateLimit,
} from '../modules/rate-limits/rate-limits.service.js';

export const READ_POINTS_BY_COST = { read: 1, bulk_read: 1, search: 5, export: 20 };
const REJECTION_DELAY_MS = 200;

export function buildMinuteLimit(name, maxCount) {
  return { name, maxCount, windowSeconds: 60 };
}

export function buildAuthLimit({ authRateLimitPerMinute }) {
  return buildMinuteLimit('auth_requests', authRateLimitPerMinute);
}

/** Returns the middleware that applies the rate limit of `request.cost`. */
export function createRateLimit({ pool, config }) {
  const authLimit = buildAuthLimit(config);
  const writeLimit = buildMinuteLimit('writes', config.writeRateLimitPerMinute);
  const enforceReadLimit = createMemoryRateLimit(
    buildMinuteLimit('read_points', config.readRateLimitPerMinute),
  );

  return async function limitRequestRate(request, _response, next) {
    const { cost, user } = request;
    if (cost in READ_POINTS_BY_COST) {
      await enforceReadLimit(user.id, READ_POINTS_BY_COST[cost]);
    } else if (cost === 'write') {
      await enforceRateLimit(pool, writeLimit, user.id);
    } else if (cost === 'auth') {
      await enforceRateLimit(pool, authLimit, getClientNetwork(request.ip));
    }
    next();
  };
}

/** Delays each 429, so that a client that ignores Retry-After cannot saturate the event loop. */
export function createRejectionDelay({ rejectionDelayMs = REJECTION_DELAY_MS }) {
  return async function delayRejection(error, _request, _response, next) {
    if (error.code === 'rate_limited') {
      // Without jitter, the client's parallel connections would retry in bursts.
      await sleep(rejectionDelayMs * (1 + Math.random()));
    }
    next(error);
  };
}
