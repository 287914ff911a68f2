import { createApp } from './app.js';
import { assertMigrated } from './db/migrations.js';
import { connectDatabase, SERVER_TIMEOUTS } from './db/pool.js';
import { assertNoSampleDataInProduction } from './db/sample-data-marker.js';
import { bindPort, createHttpServer, drainHttpServer } from './http-server.js';
import { startJobRunner } from './jobs/job-runner.js';
import { startSocketServer } from './realtime/socket-server.js';

/**
 * Starts one instance. The entry point supplies the services. A failed start leaves nothing open.
 *
 * @param {object} options
 * @param {object} options.config The result of loadConfig.
 * @param {import('pino').Logger} options.logger
 * @param {{ sendMail: Function }} [options.mailer]
 * @param {{ sendPushes: Function }} [options.pushSender]
 * @param {import('express').RequestHandler[]} [options.middleware] Runs before the routes.
 * @param {typeof SERVER_TIMEOUTS} [options.databaseTimeouts]
 * @param {number} [options.requestTimeoutMs] The limit for receiving a request.
 * @param {number} [options.exportSlotTimeoutMs] The time for which one export can delay another.
 * @param {number} [options.exportStallTimeoutMs] The limit for a client that stops reading an export.
 * @param {number} [options.rejectionDelayMs] The minimum delay before each 429.
 * @param {() => Date} [options.getCurrentTime] The clock that times a new query's help requests.
 * @param {import('express').RequestHandler[]} [options.validator] The result of createValidator.
 */
export async function startServer(options) {
  const { config, logger, mailer, pushSender, databaseTimeouts = SERVER_TIMEOUTS } = options;
  const pool = await connectDatabase({
    databaseUrl: config.databaseUrl,
    logger,
    timeouts: databaseTimeouts,
  });
  const stopFunctions = [];
  let shutdown;

  function stopServer() {
    shutdown ??= Promise.all(stopFunctions.map((stopService) => stopService())).then(() =>
      pool.end(),
    );
    return shutdown;
  }

  try {
    await assertMigrated(pool);
    await assertNoSampleDataInProduction(pool, config);
    const httpServer = createHttpServer(createApp({ ...options, pool }), options);
    stopFunctions.push(await startSocketServer({ httpServer, pool, logger }));
    stopFunctions.push(await startJobRunner({ pool, logger, mailer, pushSender }));
    const port = await bindPort(httpServer, config);
    stopFunctions.push(() => drainHttpServer(httpServer));

    logger.info({ port }, 'server listening');
    return { port, pool, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
