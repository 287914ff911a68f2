import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { executeStatement, sql } from '../../db/statements.js';

/** The limiter holds no state or timer. Its counters are rows, which all instances share. */
export function createLimiter(pool, { name, maxCount, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

export function deleteExpiredRateLimits(db) {
  return executeStatement(db, sql`DELETE FROM rate_limits WHERE expire <= ${Date.now()}`);
}
