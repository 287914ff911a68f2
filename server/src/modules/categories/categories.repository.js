import { selectRows, sql } from '../../db/statements.js';

const CATEGORY_COLUMNS = sql`id, name, sort_order AS "sortOrder"`;

export function listCategories(db) {
  return selectRows(db, sql`SELECT ${CATEGORY_COLUMNS} FROM categories ORDER BY sort_order, name`);
}
