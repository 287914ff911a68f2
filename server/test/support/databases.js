import { onTestFinished } from 'vitest';
import { buildScratchDatabaseUrl, dropDatabase } from '../../dev/databases.js';

/** Returns the URL of a database that the test will create, and drops it when the test ends. */
export function reserveDatabaseUrl() {
  const databaseUrl = buildScratchDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
