import { Logger } from 'graphile-worker';

/** Adapts pino for graphile-worker, without its messages, which quote error messages. */
export function createJobLogger(logger) {
  function logJobEvent(level, _message, { job, error, fatalError } = {}) {
    const fields = { task: job?.task_identifier, jobId: job?.id, attemptCount: job?.attempts };
    if (level === 'error') {
      logger.error(
        { ...fields, error: error ?? fatalError },
        job ? 'job failed' : 'job runner error',
      );
    } else if (job) {
      logger.debug(fields, 'job finished');
    }
  }

  return new Logger(() => logJobEvent);
}

/**
 * Sends console.error and console.trace to `logger`, without their text. graphile-worker calls them
 * with database errors during an outage, and has no option that prevents it.
 */
export function redirectConsoleErrors(logger, targetConsole = console) {
  function logConsoleError(...values) {
    logger.error({ error: values.find((value) => value instanceof Error) }, 'console error');
  }

  targetConsole.error = logConsoleError;
  targetConsole.trace = logConsoleError;
}
