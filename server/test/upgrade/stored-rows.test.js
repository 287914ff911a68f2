import { afterAll, beforeAll, expect, it } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { executeSqlOn } from '../support/databases.js';
import { createUpgradedDatabase, restoreVersion1Database } from '../support/version-1.js';

// Every table of version 1, apart from the search index and the expiring codes and counters.
// endorsements.test.js covers endorsements, from which a migration deletes rows.
const TABLE_NAMES = [
  'users',
  'suspended_registrations',
  'sessions',
  'device_tokens',
  'blocks',
  'categories',
  'queries',
  'replies',
  'subscriptions',
  'data_bank_entries',
  'hub_items',
  'bookmarks',
  'notifications',
  'reports',
  'audit_events',
  'audit_reasons',
];

let originalUrl;
let upgradedUrl;

beforeAll(async () => {
  originalUrl = await restoreVersion1Database();
  // The upgrade folds apostrophes in users.email, which emails.test.js covers.
  await executeSqlOn(originalUrl, "UPDATE users SET email = replace(email, '’', '''')");
  upgradedUrl = await createUpgradedDatabase();
});

afterAll(() => Promise.all([originalUrl, upgradedUrl].map(dropDatabase)));

it.each(TABLE_NAMES)('keeps every version 1 row and value of %s', async (tableName) => {
  const originalRows = await executeSqlOn(originalUrl, `TABLE ${tableName}`);

  const upgradedRows = await executeSqlOn(upgradedUrl, `TABLE ${tableName}`);

  expect(originalRows).not.toEqual([]);
  expect(upgradedRows).toEqual(
    expect.arrayContaining(originalRows.map((row) => expect.objectContaining(row))),
  );
});
