import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { assertMigrated } from './db/migrations.js';
import { connectDatabase } from './db/pool.js';
import { OperatorError } from './errors.js';

async function bindPort(httpServer, { port, host }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on PORT ${port}, HOST ${host ?? '*'}: ${error.code}`);
  }
}

/**
 * Starts one instance. The entry point supplies the services.
 *
 * @param {object} options
 * @param {object} options.config The result of loadConfig.
 * @param {import('pino').Logger} options.logger
 * @param {import('express').RequestHandler[]} [options.middleware] Runs before the routes.
 * @param {boolean} [options.validateResponses] Checks each response against openapi.yaml.
 */
export async function startServer(options) {
  const { config, logger } = options;
  const pool = await connectDatabase({ databaseUrl: config.databaseUrl, logger });
  await assertMigrated(pool);

  const httpServer = createServer(createApp({ ...options, pool }));
  await bindPort(httpServer, config);
  const { port } = httpServer.address();
  logger.info({ port }, 'server listening');

  async function stopServer() {
    await once(httpServer.close(), 'close');
    await pool.end();
  }

  return { port, pool, stopServer };
}
