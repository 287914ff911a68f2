import { executeStatement, join, raw, sql } from '../../src/db/statements.js';
import { subtractAge } from './times.js';

const MAX_UNREAD_AGE = '6h';

/** The keys of `row` are column names. An undefined value takes the column's default. */
export function insertRow(db, tableName, row) {
  const entries = Object.entries(row).filter(([, value]) => value !== undefined);
  const columns = raw(entries.map(([columnName]) => columnName).join());
  const values = join(entries.map(([, value]) => value));
  return executeStatement(db, sql`INSERT INTO ${raw(tableName)} (${columns}) VALUES (${values})`);
}

export function insertSampleNotification(db, row) {
  return insertRow(db, 'notifications', {
    ...row,
    read: row.created_at < subtractAge(MAX_UNREAD_AGE),
  });
}
