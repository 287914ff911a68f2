import { readFile } from 'node:fs/promises';
import { buildScratchDatabaseUrl, createDatabase } from '../../dev/databases.js';
import { upgradeDatabase } from '../../src/upgrade.js';
import { executeSqlOn } from './databases.js';
import { silentLogger } from './loggers.js';
import { requestAnonymously } from './server.js';

// A pg_dump of format version 1. Its rows are fictional and model-labelled. Never regenerate it.
const DUMP_FILE = new URL('../upgrade/version-1.sql', import.meta.url);
const DUMP_PASSWORD = 'kettle harbour lantern';

export async function restoreVersion1Database() {
  const databaseUrl = buildScratchDatabaseUrl();
  await createDatabase(databaseUrl);
  await executeSqlOn(databaseUrl, await readFile(DUMP_FILE, 'utf8'));
  return databaseUrl;
}

export async function createUpgradedDatabase() {
  const databaseUrl = await restoreVersion1Database();
  await upgradeDatabase({ databaseUrl, logger: silentLogger });
  return databaseUrl;
}

export async function signInVersion1User(email) {
  const { body } = await requestAnonymously()
    .post('/auth/login')
    .send({ email, password: DUMP_PASSWORD })
    .expect(200);
  return { ...body.user, token: body.token };
}
