import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createLogger } from '../../src/logger.js';
import { executeSqlOn, restoreVersion1Database } from '../support/version-1.js';

const AGE_ALL_REPLIES = `UPDATE replies SET created_at = now() - interval '73 hours'`;
const RENEW_ONE_THREAD = `
  UPDATE replies SET created_at = now() - interval '71 hours'
  WHERE query_id = (
    SELECT q.id FROM visible_queries q JOIN visible_replies r ON r.query_id = q.id
    WHERE q.state = 'open' AND r.author_id <> q.author_id ORDER BY q.id LIMIT 1
  )
  RETURNING query_id`;

it('schedules a reminder only for an open query whose first reply is under 72 hours old', async () => {
  const databaseUrl = await restoreVersion1Database();
  onTestFinished(() => dropDatabase(databaseUrl));
  await executeSqlOn(databaseUrl, AGE_ALL_REPLIES);
  const [expectedRow] = await executeSqlOn(databaseUrl, RENEW_ONE_THREAD);

  await migrateDatabase({ databaseUrl, logger: createLogger({ logLevel: 'silent' }) });

  expect(await executeSqlOn(databaseUrl, 'SELECT query_id FROM accept_reminders')).toEqual([
    expectedRow,
  ]);
});
