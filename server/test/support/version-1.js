import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { buildScratchDatabaseUrl, createDatabase } from '../../dev/databases.js';
import { createLogger } from '../../src/logger.js';
import { upgradeDatabase } from '../../src/upgrade.js';
import { requestAnonymously } from './server.js';

// A pg_dump of format version 1. Its rows are fictional and model-labelled. Never regenerate it.
const DUMP_FILE = new URL('../upgrade/version-1.sql', import.meta.url);
const DUMP_PASSWORD = 'kettle harbour lantern';

/** Runs `sqlText` on a connection of its own, because the dump changes search_path. */
export async function executeSqlOn(databaseUrl, sqlText) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sqlText)).rows;
  } finally {
    await client.end();
  }
}

export async function restoreVersion1Database() {
  const databaseUrl = buildScratchDatabaseUrl();
  await createDatabase(databaseUrl);
  await executeSqlOn(databaseUrl, await readFile(DUMP_FILE, 'utf8'));
  return databaseUrl;
}

export async function createUpgradedDatabase() {
  const databaseUrl = await restoreVersion1Database();
  await upgradeDatabase({ databaseUrl, logger: createLogger({ logLevel: 'silent' }) });
  return databaseUrl;
}

export async function signInVersion1User(email) {
  const { body } = await requestAnonymously()
    .post('/auth/login')
    .send({ email, password: DUMP_PASSWORD })
    .expect(200);
  return { ...body.user, token: body.token };
}
