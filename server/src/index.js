import { createGorushSender } from './adapters/gorush-sender.js';
import { createSmtpMailer } from './adapters/smtp-mailer.js';
import { runCommand } from './command.js';
import { redirectConsoleErrors } from './common/job-logger.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { enableGracefulShutdown } from './shutdown.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  const mailer = config.smtpUrl ? createSmtpMailer(config) : undefined;
  const pushSender = config.pushGatewayUrl ? createGorushSender(config) : undefined;
  const { stopServer } = await startServer({ config, logger, mailer, pushSender });
  // After startServer, because runCommand prints a failed start with console.error.
  redirectConsoleErrors(logger);
  enableGracefulShutdown({ stopServer, logger });
});
