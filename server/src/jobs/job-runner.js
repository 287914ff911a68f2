import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { createJobLogger } from '../common/job-logger.js';
import { superviseService } from '../common/supervisor.js';
import { labelRunnerConnection, unlockAbandonedJobs } from './job-locks.js';
import { createTaskList, CRONTAB } from './tasks.js';

export const CONCURRENT_JOB_COUNT = 4;

const WORKER_OPTIONS = {
  concurrentJobs: CONCURRENT_JOB_COUNT,
  // Without batching, a database error while a job's result is stored is an unhandled rejection.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

// graphile-worker stops after the first of these, and does not always recover from the second.
const FAILURE_EVENT_NAMES = ['pool:fatalError', 'worker:getJob:error'];

/** Settles after graphile-worker's LISTEN, which it queues on `client` after pool:listen:success. */
async function labelListener({ client, workerPool }) {
  await setImmediate();
  await labelRunnerConnection(client, workerPool.id);
}

/** Runs queued and scheduled jobs on the instance's pool. Returns a function that stops it. */
export function startJobRunner({ pool, logger, mailer, pushSender }) {
  let lastWorkerPoolId;

  async function startRunner() {
    await unlockAbandonedJobs(pool, lastWorkerPoolId);

    const events = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => {
      lastWorkerPoolId = workerPool.id;
    });
    let labelling;
    const failure = new Promise((resolve) => {
      FAILURE_EVENT_NAMES.forEach((name) => events.once(name, ({ error }) => resolve(error)));
      events.on('pool:listen:success', (listener) => {
        labelling = labelListener(listener).catch(resolve);
      });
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
      // A LISTEN that fails after stop() releases its client twice, which is an unhandled rejection.
      await labelling;
      // stop() rejects when the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
    }
    return { failure, stopService };
  }

  return superviseService(startRunner, { name: 'job runner', logger });
}
