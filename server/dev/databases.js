import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectDatabase } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import { upgradeDatabase } from '../src/upgrade.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/conferwell_dev';

const logger = createLogger({ logLevel: 'silent' });

function buildDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function executeMaintenanceSql(sqlText, values) {
  const pool = await connectDatabase({ databaseUrl: buildDatabaseUrl('postgres'), logger });
  try {
    // DROP DATABASE waits for a checkpoint, which can outlast the pool's statement timeout.
    await pool.query('SET statement_timeout = 0');
    return await pool.query(sqlText, values);
  } finally {
    await pool.end();
  }
}

export function createDatabase(databaseUrl) {
  return executeMaintenanceSql(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { rowCount } = await executeMaintenanceSql('SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount === 0) {
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl) {
  return executeMaintenanceSql(
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export function buildScratchDatabaseUrl() {
  return buildDatabaseUrl(`conferwell_scratch_${randomUUID().replaceAll('-', '')}`);
}

/** Creates a migrated database for a test or a benchmark, and returns its URL. */
export async function createScratchDatabase() {
  const databaseUrl = buildScratchDatabaseUrl();
  await createDatabase(databaseUrl);
  await upgradeDatabase({ databaseUrl, logger });
  return databaseUrl;
}

/** Returns the URL of a scratch copy of a database, which must have no open connection. */
export async function copyDatabase(templateUrl) {
  // PostgreSQL truncates a name to 63 bytes.
  const suffix = randomUUID().slice(0, 8);
  const databaseUrl = buildDatabaseUrl(`${getDatabaseName(templateUrl)}_${suffix}`);
  await executeMaintenanceSql(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
  );
  return databaseUrl;
}

/** Drops the database at `templateUrl`, and each remaining result of copyDatabase(templateUrl). */
export async function dropDatabaseWithCopies(templateUrl) {
  const { rows } = await executeMaintenanceSql(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [getDatabaseName(templateUrl)],
  );
  await Promise.all(rows.map(({ datname }) => dropDatabase(buildDatabaseUrl(datname))));
}
