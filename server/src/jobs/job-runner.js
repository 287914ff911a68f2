import { EventEmitter } from 'node:events';
import { run } from 'graphile-worker';
import { createJobLogger } from '../common/job-logger.js';
import { superviseService } from '../common/supervisor.js';
import { executeStatement, sql } from '../db/statements.js';
import { requeueNotificationBatches } from '../modules/notifications/fan-out.repository.js';
import { createTaskList, CRONTAB } from './tasks.js';

const WORKER_OPTIONS = {
  concurrentJobs: 2,
  // Without batching, a database error while a job's result is stored is an unhandled rejection.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

// graphile-worker stops after the first of these, and does not always recover from the second.
const FAILURE_EVENT_NAMES = ['pool:fatalError', 'worker:getJob:error'];

/** Runs queued and scheduled jobs on the instance's pool. Returns a function that stops it. */
export async function startJobRunner({ pool, logger, mailer, pushSender }) {
  let lastWorkerPoolId;

  // Jobs that a failed runner held would otherwise stay locked for four hours.
  function unlockAbandonedJobs() {
    return executeStatement(
      pool,
      sql`SELECT graphile_worker.force_unlock_workers(${[lastWorkerPoolId]})`,
    );
  }

  async function startRunner() {
    if (lastWorkerPoolId) {
      await unlockAbandonedJobs();
    }

    const events = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => {
      lastWorkerPoolId = workerPool.id;
    });
    const failure = new Promise((resolve) => {
      FAILURE_EVENT_NAMES.forEach((name) => events.once(name, ({ error }) => resolve(error)));
    });
    const runner = await run({
      pgPool: pool,
      taskList: createTaskList({ pool, logger, mailer, pushSender }),
      crontab: CRONTAB,
      preset: { worker: WORKER_OPTIONS },
      logger: createJobLogger(logger),
      noHandleSignals: true,
      events,
    });

    async function stopService() {
      // stop() rejects when the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
    }
    return { failure, stopService };
  }

  await requeueNotificationBatches(pool);
  return superviseService(startRunner, { name: 'job runner', logger });
}
