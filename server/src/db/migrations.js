import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { OperatorError } from '../common/errors.js';
import { createJobLogger } from '../common/job-logger.js';
import { selectRows, selectValue, sql } from './statements.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, and graphile-worker's. Returns the names of the former. */
export async function migrateDatabase({ databaseUrl, logger }) {
  // Imported here, so that the server, which only calls assertMigrated, does not hold it in memory.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several instances can run the command at once during a deployment.
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  return migrations.map(({ name }) => name);
}

async function listAppliedMigrationNames(pool) {
  const hasMigrationsTable = await selectValue(pool, sql`SELECT to_regclass('migrations')`);
  const rows = hasMigrationsTable ? await selectRows(pool, sql`SELECT name FROM migrations`) : [];
  return rows.map(({ name }) => name);
}

export async function assertMigrated(pool) {
  const appliedNames = await listAppliedMigrationNames(pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  if (fileNames.some((fileName) => !appliedNames.includes(parse(fileName).name))) {
    throw new OperatorError(
      'The database at DATABASE_URL has pending migrations. Run `npm run migrate`.',
    );
  }
}
