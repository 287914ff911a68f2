import { beforeAll, describe, expect, it } from 'vitest';
import { upgradeDatabase } from '../../src/upgrade.js';
import { findRelatedAdvice, listItemIds, searchDataBank } from '../support/databank.js';
import { createHubItem } from '../support/hub.js';
import { getResource } from '../support/lists.js';
import { silentLogger } from '../support/loggers.js';
import { createResolvedQuery } from '../support/queries.js';
import { setUpTestServer, testServer } from '../support/server.js';

const DOCUMENT_TABLES = ['entry_documents', 'query_documents', 'hub_item_documents'];

setUpTestServer();

let author;
let query;
let hubItem;

function runUpgrade() {
  return upgradeDatabase({ databaseUrl: testServer.databaseUrl, logger: silentLogger });
}

async function readVocabulary() {
  return (await testServer.pool.query('SELECT * FROM vocabulary ORDER BY term')).rows;
}

beforeAll(async () => {
  ({ author, query } = await createResolvedQuery({ title: 'Starting apixaban' }));
  hubItem = await createHubItem({ title: 'Apixaban in frailty' });
});

it('indexes nothing when every document has the current version', async () => {
  expect(await runUpgrade()).toEqual({ migrationNames: [], indexedCount: 0 });
});

describe.each([
  ['are missing', (table) => `DELETE FROM ${table}`],
  ['have another version', (table) => `UPDATE ${table} SET index_version = 0`],
])('an upgrade when the documents %s', (_description, buildSqlText) => {
  let vocabulary;
  let result;

  beforeAll(async () => {
    vocabulary = await readVocabulary();
    await testServer.pool.query(DOCUMENT_TABLES.map(buildSqlText).join(';'));
    await testServer.pool.query("UPDATE data_bank_entries SET keywords = '', title_keywords = ''");
    result = await runUpgrade();
  });

  it('indexes the entry, the query and the hub item', () => {
    expect(result.indexedCount).toBe(3);
  });

  it('makes each post searchable', async () => {
    const pages = [
      await searchDataBank({ q: 'apix' }),
      await findRelatedAdvice({ searchText: 'Eliquis' }),
      await getResource(author, '/queries', { q: 'Eliquis' }),
      await getResource(author, '/hub', { q: 'Eliquis' }),
    ];

    expect(pages.map(listItemIds)).toEqual([[query.id], [query.id], [query.id], [hubItem.id]]);
  });

  it('counts each term once', async () => {
    expect(await readVocabulary()).toEqual(vocabulary);
  });

  it('does not change a revision', async () => {
    expect((await getResource(author, `/databank/${query.id}`)).revision).toBe(query.revision);
  });
});
