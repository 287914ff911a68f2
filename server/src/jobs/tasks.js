import { makeWorkerUtils } from 'graphile-worker';
import pLimit from 'p-limit';
import { createJobLogger } from '../common/job-logger.js';
import { createMailTasks } from '../modules/auth/mail.tasks.js';
import { deleteExpiredOneTimeCodes } from '../modules/auth/one-time-codes.repository.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.repository.js';
import { sendDueAcceptReminders } from '../modules/help-requests/accept-reminders.service.js';
import { sendDueHelpRequests } from '../modules/help-requests/help-requests.service.js';
import { sendDailySummaries } from '../modules/moderation/alerts.service.js';
import { deliverNotificationBatch } from '../modules/notifications/fan-out.service.js';
import { deliverPushes } from '../modules/notifications/push.service.js';
import { deleteExpiredRateLimits } from '../modules/rate-limits/rate-limits.repository.js';
import { unlockAbandonedJobs } from './job-locks.js';

// Each run happens on one instance. Times are UTC.
export const CRONTAB = [
  // max=1 disables retries, because the next run does a failed run's work.
  '17 * * * * delete_expired_rows ?max=1',
  '* * * * * send_help_requests ?max=1',
  '*/10 * * * * send_accept_reminders ?max=1',
  // fill=12h starts a run that was due while no instance was running.
  '0 8 * * * send_moderation_summaries ?fill=12h',
].join('\n');

async function deleteFailedJobs({ pool, logger }) {
  const workerUtils = await makeWorkerUtils({ pgPool: pool, logger: createJobLogger(logger) });
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await workerUtils.release();
  }
}

/** Returns the job handlers, keyed by task identifier. */
export function createTaskList({ pool, logger, mailer, pushSender }) {
  // A batch occupies a database core, so an instance inserts one at a time.
  const limitBatches = pLimit(1);

  /** Returns one promise for each delivery. graphile-worker retries only the rejected ones. */
  async function sendPushes(deliveries) {
    // Without a pushSender the job still completes, so that the queue does not grow.
    const failedIndexes = pushSender
      ? await deliverPushes({ pool, pushSender, logger }, deliveries)
      : [];
    return deliveries.map(async ({ notificationId }, index) => {
      if (failedIndexes.includes(index)) {
        throw new Error(`the gateway could not deliver notificationId ${notificationId}`);
      }
    });
  }

  return {
    ...(mailer && createMailTasks({ pool, mailer, logger })),
    send_pushes: sendPushes,

    // An upgraded database can hold version 1 jobs, whose payload is one delivery.
    async send_push(delivery) {
      await Promise.all(await sendPushes([delivery]));
    },

    async deliver_notification_batch({ batchId }) {
      await limitBatches(() => deliverNotificationBatch(pool, batchId));
    },

    async send_help_requests() {
      await sendDueHelpRequests(pool, new Date());
    },

    async send_accept_reminders() {
      await sendDueAcceptReminders(pool, new Date());
    },

    async send_moderation_summaries() {
      await sendDailySummaries(pool);
    },

    async delete_expired_rows() {
      await deleteExpiredSessions(pool);
      await deleteExpiredOneTimeCodes(pool);
      await deleteExpiredRateLimits(pool);
      await unlockAbandonedJobs(pool);
      await deleteFailedJobs({ pool, logger });
    },
  };
}
