import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { executeSqlOn } from '../support/databases.js';
import { silentLogger } from '../support/loggers.js';
import { restoreVersion1Database } from '../support/version-1.js';

const SET_ALL_REPLY_AGES_SQL = `UPDATE replies SET created_at = now() - interval '73 hours'`;
const SET_ONE_THREAD_AGE_SQL = `
  UPDATE replies SET created_at = now() - interval '71 hours'
  WHERE query_id = (
    SELECT q.id FROM visible_queries q JOIN visible_replies r ON r.query_id = q.id
    WHERE q.state = 'open' AND r.author_id <> q.author_id ORDER BY q.id LIMIT 1
  )
  RETURNING query_id`;

it('schedules a reminder only for an open query whose first reply is under 72 hours old', async () => {
  const databaseUrl = await restoreVersion1Database();
  onTestFinished(() => dropDatabase(databaseUrl));
  await executeSqlOn(databaseUrl, SET_ALL_REPLY_AGES_SQL);
  const [expectedRow] = await executeSqlOn(databaseUrl, SET_ONE_THREAD_AGE_SQL);

  await migrateDatabase({ databaseUrl, logger: silentLogger });

  expect(await executeSqlOn(databaseUrl, 'SELECT query_id FROM accept_reminders')).toEqual([
    expectedRow,
  ]);
});
