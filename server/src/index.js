import { runCommand } from './command.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  await startServer({ config, logger });
});
