import { isDatabaseUnavailable, isDeadlock } from './errors.js';

const MAX_ATTEMPT_COUNT = 3;

/** Returns whether the connection can be reused. Closing it also rolls the transaction back. */
async function rollBackTransaction(client, error) {
  if (isDatabaseUnavailable(error)) {
    return false;
  }
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

/**
 * Runs `callback(client)` in one transaction. After a deadlock it retries, up to
 * MAX_ATTEMPT_COUNT attempts, so `callback` must have no side effect outside the transaction.
 */
export async function withTransaction(pool, callback, attemptNumber = 1) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    const isReusable = await rollBackTransaction(client, error);
    client.release(!isReusable);
    if (isDeadlock(error) && attemptNumber < MAX_ATTEMPT_COUNT) {
      return withTransaction(pool, callback, attemptNumber + 1);
    }
    throw error;
  }
}
