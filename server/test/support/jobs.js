import { executeStatement, selectRows, sql } from '../../src/db/statements.js';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';

export function listJobs(db = testServer.pool) {
  return selectRows(db, sql`SELECT id, task_identifier AS task FROM graphile_worker.jobs`);
}

function skipRetryDelays() {
  return executeStatement(
    testServer.pool,
    sql`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
          pg_notify('jobs:insert', '{"count":1}')
        FROM graphile_worker.jobs WHERE attempts > 0 AND run_at > now() HAVING count(*) > 0`,
  );
}

export function waitForEmptyJobQueue() {
  return waitUntil(async () => {
    await skipRetryDelays();
    return (await listJobs()).length === 0;
  });
}

export async function runJob(task) {
  await executeStatement(testServer.pool, sql`SELECT graphile_worker.add_job(${task})`);
  await waitForEmptyJobQueue();
}
