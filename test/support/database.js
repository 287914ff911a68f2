import { Pool } from 'pg';
import { workerServer } from './workerServer';

const pool = new Pool({ connectionString: workerServer.databaseUrl, max: 1 });

export async function executeSql(sql, values) {
  const { rows } = await pool.query(sql, values);
  return rows;
}

/** One DELETE statement satisfies the foreign keys in any order, and is faster than TRUNCATE. */
export async function deleteAllRows() {
  const tables = await executeSql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations'`,
  );
  const deletions = tables.map(({ tablename }) => `_${tablename} AS (DELETE FROM ${tablename})`);
  await executeSql(`
    ALTER TABLE audit_events DISABLE TRIGGER USER;
    ALTER TABLE users DISABLE TRIGGER USER;
    ALTER TABLE entry_documents DISABLE TRIGGER USER;
    WITH ${deletions.join(', ')} SELECT;
    ALTER TABLE entry_documents ENABLE TRIGGER USER;
    ALTER TABLE users ENABLE TRIGGER USER;
    ALTER TABLE audit_events ENABLE TRIGGER USER;
  `);
}

export function closeDatabase() {
  return pool.end();
}
