import { runCommand } from '../src/command.js';
import { loadConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';

/** Runs `main({ pool, config, logger })` on DATABASE_URL and prints the message that it returns. */
export function runOperatorCommand(main) {
  return runCommand(async () => {
    const config = loadConfig(process.env);
    const logger = createLogger(config);
    const pool = await connectDatabase({ databaseUrl: config.databaseUrl, logger });
    try {
      console.log(await main({ pool, config, logger }));
    } finally {
      await pool.end();
    }
  });
}
