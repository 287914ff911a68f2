import { makeWorkerUtils } from 'graphile-worker';
import { createJobLogger } from '../common/job-logger.js';
import { deleteExpiredOneTimeCodes } from '../modules/auth/one-time-codes.repository.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.repository.js';
import { deliverPush } from '../modules/notifications/push.service.js';
import { deleteExpiredRateLimits } from '../modules/rate-limits/rate-limits.repository.js';

// Hourly, on one instance. A failed run is not retried, because the next one does its work.
export const CRONTAB = '17 * * * * delete_expired_rows ?max=1';

async function deleteFailedJobs({ pool, logger }) {
  const workerUtils = await makeWorkerUtils({ pgPool: pool, logger: createJobLogger(logger) });
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await workerUtils.release();
  }
}

/** Returns the job handlers, keyed by task identifier. */
export function createTaskList({ pool, logger, pushSender }) {
  return {
    // Without a pushSender the job still completes, so that the queue does not grow.
    async send_push(payload) {
      if (pushSender) {
        await deliverPush({ pool, pushSender }, payload);
      }
    },

    async delete_expired_rows() {
      await deleteExpiredSessions(pool);
      await deleteExpiredOneTimeCodes(pool);
      await deleteExpiredRateLimits(pool);
      await deleteFailedJobs({ pool, logger });
    },
  };
}
