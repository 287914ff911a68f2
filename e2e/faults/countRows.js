import { executeSql } from '../../test/support/database';

/** `source` is the SQL that follows FROM. */
export async function countRows(source, values) {
  const [{ count }] = await executeSql(`SELECT count(*)::integer FROM ${source}`, values);
  return count;
}
