import pLimit from 'p-limit';
import { createRequestQueue } from '../modules/rate-limits/request-queue.js';

// An export holds a database connection until its client has read the response.
export const MAX_RUNNING_EXPORT_COUNT = 2;
const EXPORT_STALL_TIMEOUT_MS = 7_000;

/** By default (64), a user runs 4 requests, 1 search and 1 export on a pool of 8 connections. */
function createUserQueues(maxCount) {
  const halfMaxCount = Math.ceil(maxCount / 2);
  return {
    enqueueRequest: createRequestQueue({
      maxCount,
      maxRunningCount: Math.max(4, Math.ceil(maxCount / 16)),
    }),
    enqueueSearch: createRequestQueue({
      maxCount: halfMaxCount,
      maxRunningCount: Math.ceil(maxCount / 64),
      hasCooldown: true,
    }),
    enqueueExport: createRequestQueue({ maxCount: halfMaxCount, maxRunningCount: 1 }),
  };
}

/**
 * Returns a function that wraps a handler in its user's queue for `request.cost`. Middleware could
 * not do this: a handler continues after its client disconnects, and must still be counted.
 */
export function createConcurrencyLimit({ config, exportStallTimeoutMs = EXPORT_STALL_TIMEOUT_MS }) {
  const queues = createUserQueues(config.maxConcurrentRequestsPerUser);
  const limitRunningExports = pLimit(MAX_RUNNING_EXPORT_COUNT);

  function runHandler(handler, request, response) {
    function runIfConnected() {
      return response.destroyed ? undefined : handler(request, response);
    }

    function runExport() {
      response.setTimeout(exportStallTimeoutMs);
      return runIfConnected();
    }

    switch (request.cost) {
      case 'read':
      case 'write':
        return queues.enqueueRequest(request.user.id, () => handler(request, response));
      case 'search':
        return queues.enqueueSearch(request.user.id, runIfConnected);
      case 'export':
        return queues.enqueueExport(request.user.id, () => limitRunningExports(runExport));
      default:
        return handler(request, response);
    }
  }

  return function limitConcurrency(handler) {
    return (request, response) => runHandler(handler, request, response);
  };
}
