import { selectValue, sql } from '../../src/db/statements.js';
import { testServer } from './server.js';

/** Returns the names of the tables that hold `text` in any column, ignoring case. */
export function listTablesContaining(text) {
  return selectValue(
    testServer.pool,
    sql`SELECT ARRAY(
          SELECT tablename::text FROM pg_tables
          WHERE schemaname = 'public'
            AND query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text
              ILIKE ${`%${text}%`}
          ORDER BY tablename
        )`,
  );
}
