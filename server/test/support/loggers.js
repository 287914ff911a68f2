import { createLogger } from '../../src/logger.js';

export const silentLogger = createLogger({ logLevel: 'silent' });

/** Returns the production `logger`, and the `logEntries` to which it appends each parsed line. */
export function createRecordingLogger(logLevel) {
  const logEntries = [];
  const logger = createLogger({ logLevel }, { write: (line) => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
