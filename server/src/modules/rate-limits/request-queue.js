import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ApiError } from '../../common/errors.js';

/**
 * Returns `enqueueRequest(key, handleRequest)`, which keeps one in-memory queue for each key.
 *
 * @param {object} options
 * @param {number} options.maxRunningCount Further requests wait in arrival order.
 * @param {number} options.maxCount The limit on running and waiting requests together.
 * @param {boolean} [options.hasCooldown] Delays a waiting request by the duration of the previous
 *   one. Without it, synchronous handlers would run consecutively and block the event loop.
 */
export function createRequestQueue({ maxRunningCount, maxCount, hasCooldown = false }) {
  const queuesByKey = new Map();

  async function runRequest(queue, handleRequest) {
    const startMs = performance.now();
    let synchronousMs;
    try {
      const completion = handleRequest();
      synchronousMs = performance.now() - startMs;
      await completion;
    } finally {
      queue.requestCount -= 1;
    }
    if (hasCooldown) {
      // No request can join the queue during synchronousMs, so that time always counts.
      await sleep(queue.runTask.pendingCount > 0 ? performance.now() - startMs : synchronousMs);
    }
  }

  return async function enqueueRequest(key, handleRequest) {
    const queue = queuesByKey.get(key) ?? { runTask: pLimit(maxRunningCount), requestCount: 0 };
    if (queue.requestCount >= maxCount) {
      throw new ApiError(
        'rate_limited',
        `the limit of ${maxCount} concurrent requests is exceeded`,
        {
          retryAfterSeconds: 1,
        },
      );
    }
    queuesByKey.set(key, queue);
    queue.requestCount += 1;
    try {
      await queue.runTask(() => runRequest(queue, handleRequest));
    } finally {
      if (queuesByKey.get(key)?.requestCount === 0) {
        queuesByKey.delete(key);
      }
    }
  };
}
