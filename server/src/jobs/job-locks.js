// graphile-worker keeps a stopped runner's jobs locked for 4 hours. Here a runner counts as running
// while a connection has its workerPoolId as application_name.
import { executeStatement, sql } from '../db/statements.js';

export function labelRunnerConnection(client, workerPoolId) {
  return executeStatement(
    client,
    sql`SELECT set_config('application_name', ${workerPoolId}, false)`,
  );
}

/** `failedWorkerPoolId` names a stopped runner whose connection can still be open in the pool. */
export function unlockAbandonedJobs(pool, failedWorkerPoolId = null) {
  return executeStatement(
    pool,
    sql`SELECT graphile_worker.force_unlock_workers(ARRAY(
          SELECT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
          EXCEPT
          SELECT application_name FROM pg_stat_activity
          WHERE application_name IS DISTINCT FROM ${failedWorkerPoolId}
        ))`,
  );
}
