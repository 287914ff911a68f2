import { afterAll, beforeAll, expect, it } from 'vitest';
import { DEV_DATABASE_URL } from '../../dev/databases.js';
import { connectDatabase } from '../../src/db/pool.js';
import { selectValue, sql } from '../../src/db/statements.js';
import { silentLogger } from '../support/loggers.js';

let pool;

beforeAll(async () => {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = 'postgres';
  url.searchParams.set('options', '-c timezone=Europe/London -c datestyle=SQL,DMY');
  pool = await connectDatabase({
    databaseUrl: url.href,
    logger: silentLogger,
  });
});

afterAll(() => pool.end());

it.each([
  ['2027-07-01 09:30:00+01', '2027-07-01T08:30:00.000Z'],
  ['2027-01-08 08:00:40.1+00', '2027-01-08T08:00:40.100Z'],
  ['2027-01-08 08:00:40.012+00', '2027-01-08T08:00:40.012Z'],
  ['2027-12-31 23:59:59.999999+00', '2027-12-31T23:59:59.999Z'],
])('reads %s as %s from a database with UK date settings', async (timestamp, expected) => {
  expect(await selectValue(pool, sql`SELECT ${timestamp}::timestamptz`)).toBe(expected);
});
