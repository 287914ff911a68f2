import { executeStatement, sql } from '../../db/statements.js';

/**
 * FOR UPDATE fails on a read-only database, although it locks no row. The pool then discards the
 * connection, so the next one resolves the host name again and can reach the new primary.
 */
export function assertDatabaseWritable(pool) {
  return executeStatement(pool, sql`SELECT FROM migrations WHERE false FOR UPDATE`);
}
