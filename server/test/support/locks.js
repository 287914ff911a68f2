import { onTestFinished } from 'vitest';
import { executeStatement, raw, selectValue, sql } from '../../src/db/statements.js';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';

/** Holds the lock that `lockStatement` takes, which pauses any other statement that needs it. */
export async function holdLock(lockStatement) {
  const client = await testServer.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0');
  await executeStatement(client, lockStatement);

  function waitForBlockedStatement() {
    return waitUntil(() =>
      selectValue(
        client,
        sql`SELECT count(*) FROM pg_locks
            WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
      ),
    );
  }

  return { waitForBlockedStatement, releaseLock: () => client.query('ROLLBACK') };
}

export function lockRow(tableName, id) {
  return holdLock(sql`SELECT FROM ${raw(tableName)} WHERE id = ${id} FOR UPDATE`);
}

function countBlockedStatements() {
  return selectValue(
    testServer.pool,
    sql`SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

/** Returns the count once it reaches `minCount`. */
export async function waitForBlockedStatements(minCount) {
  await waitUntil(async () => (await countBlockedStatements()) >= minCount);
  return countBlockedStatements();
}
