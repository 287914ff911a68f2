import { join, raw, selectRows, sql } from '../../src/db/statements.js';

function listTimestampedTables(db) {
  return selectRows(
    db,
    sql`SELECT quote_ident(table_name) AS name, array_agg(quote_ident(column_name)) AS "columnNames"
        FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
        WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
          AND data_type = 'timestamp with time zone'
        GROUP BY table_name`,
  );
}

function buildTableUpdate({ name, columnNames }, time) {
  const columns = columnNames.map((columnName) => raw(columnName));
  // least() would also overwrite a null.
  const assignments = columns.map(
    (column) => sql`${column} = CASE WHEN ${column} > ${time} THEN ${time} ELSE ${column} END`,
  );
  return sql`UPDATE ${raw(name)} SET ${join(assignments)} WHERE greatest(${join(columns)}) > ${time}`;
}

/**
 * Returns a builder of the statement that lowers every timestamp after `time` to `time`. Events run
 * oldest first, so those are exactly the timestamps that the latest event wrote.
 */
export async function createBackdatingBuilder(db) {
  const tables = await listTimestampedTables(db);

  return function buildBackdatingSql(time) {
    const updates = tables.map(
      (table, index) => sql`${raw(`update_${index}`)} AS (${buildTableUpdate(table, time)})`,
    );
    return sql`WITH ${join(updates)} SELECT`;
  };
}
