import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { selectRows, sql } from '../../src/db/statements.js';
import { setUpTestServer, testServer } from '../support/server.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

setUpTestServer();

function listWriterPaths(tableName) {
  const writePattern = new RegExp(`(INSERT INTO|UPDATE|DELETE FROM)\\s+${tableName}\\b`);
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .filter((path) => writePattern.test(readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8')));
}

it('writes each table from at most one source file', async () => {
  const tables = await selectRows(
    testServer.pool,
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );

  const writers = tables.map(({ name }) => ({ name, paths: listWriterPaths(name) }));

  expect(writers.filter(({ paths }) => paths.length > 1)).toEqual([]);
});
