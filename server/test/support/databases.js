import pg from 'pg';
import { onTestFinished } from 'vitest';
import { buildScratchDatabaseUrl, dropDatabase } from '../../dev/databases.js';

/** Returns the URL of a database that the test will create, and drops it when the test ends. */
export function reserveDatabaseUrl() {
  const databaseUrl = buildScratchDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Runs `sqlText` on a connection of its own, so that it can change session settings. */
export async function executeSqlOn(databaseUrl, sqlText) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sqlText)).rows;
  } finally {
    await client.end();
  }
}
