import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createRequestQueue } from '../modules/rate-limits/request-queue.js';

export const MAX_RUNNING_EXPORT_COUNT = 2;
const EXPORT_SLOT_TIMEOUT_MS = 2_000;
const EXPORT_STALL_TIMEOUT_MS = 7_000;

/** An export that outlasts `slotTimeoutMs` continues uncounted, so a slow client delays no other. */
function createExportLimit(slotTimeoutMs) {
  const limitSlots = pLimit(MAX_RUNNING_EXPORT_COUNT);
  return async function limitRunningExports(runExport) {
    let completion;
    await limitSlots(() => {
      completion = runExport();
      return Promise.race([completion, sleep(slotTimeoutMs, undefined, { ref: false })]);
    });
    await completion;
  };
}

/** By default (64), a user runs 4 requests, 1 search or bulk read and 1 export on a pool of 8 connections. */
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
export function createConcurrencyLimit({
  config,
  exportSlotTimeoutMs = EXPORT_SLOT_TIMEOUT_MS,
  exportStallTimeoutMs = EXPORT_STALL_TIMEOUT_MS,
}) {
  const queues = createUserQueues(config.maxConcurrentRequestsPerUser);
  const limitRunningExports = createExportLimit(exportSlotTimeoutMs);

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
      case 'bulk_read':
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
