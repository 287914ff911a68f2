import { OperatorError } from '../common/errors.js';
import { executeStatement, selectValue, sql } from './statements.js';

/** The marker is an empty table, so that a dump of the database carries it too. */
export function markSampleDatabase(db) {
  return executeStatement(db, sql`CREATE TABLE IF NOT EXISTS sample_data_marker ()`);
}

export function hasSampleData(db) {
  return selectValue(db, sql`SELECT to_regclass('sample_data_marker') IS NOT NULL`);
}

export async function assertNoSampleDataInProduction(db, { isProduction }) {
  if (isProduction && (await hasSampleData(db))) {
    throw new OperatorError(
      'The database at DATABASE_URL holds sample data, whose logins are public. ' +
        'With NODE_ENV=production, set DATABASE_URL to another database.',
    );
  }
}
