import { expect, it } from 'vitest';
import { setUpTestServer, testServer } from '../support/server.js';

setUpTestServer();

async function listColumnNames(relationName) {
  const { fields } = await testServer.pool.query(`SELECT * FROM ${relationName} LIMIT 0`);
  return fields.map(({ name }) => name);
}

// PostgreSQL expands SELECT * at CREATE VIEW, so ADD COLUMN needs a CREATE OR REPLACE VIEW.
it.each([
  ['visible_queries', 'queries'],
  ['visible_replies', 'replies'],
  ['visible_hub_items', 'hub_items'],
  ['visible_notices', 'notices'],
  ['curatable_entries', 'data_bank_entries'],
  ['available_entries', 'data_bank_entries'],
])('view %s has every column of table %s', async (viewName, tableName) => {
  expect(await listColumnNames(viewName)).toEqual(await listColumnNames(tableName));
});
