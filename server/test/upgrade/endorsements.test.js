import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { executeSqlOn } from '../support/databases.js';
import { silentLogger } from '../support/loggers.js';
import { restoreVersion1Database } from '../support/version-1.js';

const SELECT_ENDORSEMENTS = `
  SELECT e.*, coalesce(e.created_at < r.edited_at, false) AS "isStale"
  FROM endorsements e JOIN replies r ON r.id = e.reply_id ORDER BY e.created_at`;

it("deletes only the endorsements that are older than their reply's last edit", async () => {
  const databaseUrl = await restoreVersion1Database();
  onTestFinished(() => dropDatabase(databaseUrl));
  const originalRows = await executeSqlOn(databaseUrl, SELECT_ENDORSEMENTS);

  await migrateDatabase({ databaseUrl, logger: silentLogger });

  expect(new Set(originalRows.map(({ isStale }) => isStale))).toEqual(new Set([true, false]));
  expect(await executeSqlOn(databaseUrl, SELECT_ENDORSEMENTS)).toEqual(
    originalRows.filter(({ isStale }) => !isStale),
  );
});
