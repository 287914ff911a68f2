import { runCommand } from './command.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { createGorushSender } from './push/gorush-sender.js';
import { startServer } from './server.js';
import { enableGracefulShutdown } from './shutdown.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  const mailer = config.smtpUrl ? createSmtpMailer(config) : undefined;
  const pushSender = config.pushGatewayUrl ? createGorushSender(config) : undefined;
  const { stopServer } = await startServer({ config, logger, mailer, pushSender });
  enableGracefulShutdown({ stopServer, logger });
});
