import closeWithGrace from 'close-with-grace';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Stops the server and exits on a termination signal or an uncaught error. */
export function enableGracefulShutdown({ stopServer, logger }) {
  // The library's default, the console, would print error messages, which can quote members' text.
  function logFailure(failure) {
    logger.fatal(failure instanceof Error ? { error: failure } : { failure }, 'shutdown failed');
  }

  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: { error: logFailure } };
  closeWithGrace(options, async ({ signal, err: error }) => {
    if (error) {
      logger.fatal({ error }, 'uncaught error');
    }
    logger.info({ signal }, 'server stopping');
    await stopServer();
  });
}
