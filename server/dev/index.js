import { parseArgs } from 'node:util';
import { runCommand } from '../src/command.js';
import { OperatorError } from '../src/common/errors.js';
import { loadConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/pool.js';
import { hasSampleData } from '../src/db/sample-data-marker.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { enableGracefulShutdown } from '../src/shutdown.js';
import { upgradeDatabase } from '../src/upgrade.js';
import { createConsoleMailer } from './console-mailer.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { createFakePushSender } from './fake-push-sender.js';
import { allowPreviewOrigin } from './preview-cors.js';
import { loadSampleData } from './sample-data/loader.js';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from './sample-data/logins.js';

function parseOptions() {
  try {
    const { values } = parseArgs({ options: { 'no-sample-data': { type: 'boolean' } } });
    return { shouldLoadSampleData: !values['no-sample-data'] };
  } catch (error) {
    throw new OperatorError(`${error.message}\nUsage: node dev/index.js [--no-sample-data]`);
  }
}

async function prepareDatabase({ databaseUrl, logger, shouldLoadSampleData }) {
  await createDatabaseIfMissing(databaseUrl);
  const pool = await connectDatabase({ databaseUrl, logger });
  try {
    await upgradeDatabase({ databaseUrl, logger });
    if (shouldLoadSampleData) {
      await loadSampleData(pool);
    }
  } finally {
    await pool.end();
  }
}

function printSampleLogins() {
  console.log('The sample data is fictional and model-labelled. It is not clinical advice.');
  console.log(`Test logins, with the password ${SAMPLE_PASSWORD}:`);
  for (const email of Object.values(SAMPLE_EMAILS)) {
    console.log(`  ${email}`);
  }
}

await runCommand(async () => {
  // Request logs would scroll Expo's QR code out of the terminal that `npm run dev` shares.
  const config = loadConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  if (config.isProduction) {
    throw new OperatorError(
      'The dev entry point does not support NODE_ENV=production. Run `npm start`.',
    );
  }
  const logger = createLogger(config);
  await prepareDatabase({ databaseUrl: config.databaseUrl, logger, ...parseOptions() });

  const { port, pool, stopServer } = await startServer({
    config,
    logger,
    mailer: createConsoleMailer(),
    pushSender: createFakePushSender(),
    middleware: [allowPreviewOrigin],
  });
  enableGracefulShutdown({ stopServer, logger });

  if (await hasSampleData(pool)) {
    printSampleLogins();
  }
  console.log(`Conferwell API listening on port ${port}`);
});
