import { executeStatement, selectRows, sql } from '../../src/db/statements.js';
import { waitUntil } from './polling.js';
import { testServer } from './server.js';

export function listJobs(db = testServer.pool) {
  return selectRows(db, sql`SELECT id, task_identifier AS task FROM graphile_worker.jobs`);
}

export function waitForEmptyJobQueue() {
  return waitUntil(async () => (await listJobs()).length === 0);
}

export async function runJob(task) {
  await executeStatement(testServer.pool, sql`SELECT graphile_worker.add_job(${task})`);
  await waitForEmptyJobQueue();
}
