import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const RESTART_DELAY_MS = 1_000;

/**
 * Starts a background service and restarts it after each failure. Only the first start can throw.
 *
 * @param {() => Promise<{ failure: Promise<Error>, stopService: Function }>} startService
 * @returns {Promise<() => Promise<void>>} A function that stops the service permanently.
 */
export async function superviseService(startService, { name, logger }) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function restartService() {
    while (true) {
      await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
      if (signal.aborted) {
        return undefined;
      }
      try {
        const service = await startService();
        logger.info(`${name} restarted`);
        return service;
      } catch (error) {
        logger.warn({ error }, `${name} could not restart`);
      }
    }
  }

  async function monitorService(firstService) {
    let service = firstService;
    while (service) {
      const error = await Promise.race([service.failure, stopRequest]);
      if (!signal.aborted) {
        logger.warn({ error }, `${name} failed`);
      }
      await service.stopService();
      service = await restartService();
    }
  }

  const monitoring = monitorService(await startService());
  return function stopSupervisedService() {
    stopController.abort();
    return monitoring;
  };
}
