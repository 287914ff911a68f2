import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrations.js';
import { connectDatabase } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/conferwell_dev';

const logger = createLogger({ logLevel: 'silent' });

function buildDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeMaintenanceSql(sqlText) {
  const pool = await connectDatabase({ databaseUrl: buildDatabaseUrl('postgres'), logger });
  try {
    // DROP DATABASE waits for a checkpoint, which can outlast the pool's statement timeout.
    await pool.query('SET statement_timeout = 0');
    await pool.query(sqlText);
  } finally {
    await pool.end();
  }
}

export function createDatabase(databaseUrl) {
  return executeMaintenanceSql(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
}

export function dropDatabase(databaseUrl) {
  return executeMaintenanceSql(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}

/** Creates a migrated database for a test or a benchmark, and returns its URL. */
export async function createScratchDatabase() {
  const databaseUrl = buildDatabaseUrl(`conferwell_scratch_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(databaseUrl);
  await migrateDatabase({ databaseUrl, logger });
  return databaseUrl;
}
