import { executeStatement, sql } from '../../src/db/statements.js';
import { testServer } from './server.js';

/** Moves every counter's expiry earlier, as if `minutes` had elapsed. */
export function backdateRateLimits({ minutes }) {
  return executeStatement(
    testServer.pool,
    sql`UPDATE rate_limits SET expire = expire - ${minutes * 60_000}`,
  );
}
