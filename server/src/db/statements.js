import sql, { empty, join, raw } from 'sql-template-tag';

// In a sql`` template, each interpolated value is a bound parameter, unless it is itself a template.
// `db` is the pool, or the client of a transaction.
export { empty, join, raw, sql };

const namesByText = new Map();

function getStatementName(text) {
  if (!namesByText.has(text)) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

/**
 * Each connection prepares a statement once. Pass `isPrepared: false` when the best plan depends on
 * the values, or when the text has an unbounded number of variants.
 */
export function executeStatement(db, { text, values }, { isPrepared = true } = {}) {
  return db.query({ name: isPrepared ? getStatementName(text) : undefined, text, values });
}

export async function selectRows(db, statement, options) {
  const { rows } = await executeStatement(db, statement, options);
  return rows;
}

/** Returns the first row, or undefined. */
export async function selectRow(db, statement, options) {
  const [row] = await selectRows(db, statement, options);
  return row;
}

/** Returns the first column of the first row, or undefined. */
export async function selectValue(db, statement, options) {
  const row = await selectRow(db, statement, options);
  return row && Object.values(row)[0];
}
