import { decodeCursor, encodeCursor, isTimestamp, isUuid } from './cursor.js';
import { join, raw, selectRows, sql } from './statements.js';

export const PAGE_SIZE = 20;

/** `column` is the SQL expression, and `field` is its name in the selected row. */
export function createTimestampKey(column, field = 'createdAt') {
  return { column, field, isValid: isTimestamp };
}

export function createIdKey(column, field = 'id') {
  return { column, field, isValid: isUuid };
}

export function createBooleanKey(column, field) {
  return { column, field, isValid: (text) => ['true', 'false'].includes(text) };
}

function buildCursorCondition(cursor, { direction, keys }) {
  const columns = raw(keys.map(({ column }) => column).join());
  const operator = raw(direction === 'ASC' ? '>' : '<');
  return sql`(${columns}) ${operator} (${join(decodeCursor(cursor, keys))})`;
}

/**
 * Selects one page by keyset, so that an inserted row never repeats or skips another.
 *
 * @param {object} page
 * @param page.select A SELECT statement without a WHERE clause.
 * @param {Array} [page.conditions] Combined with AND. Falsy elements are skipped.
 * @param {{ direction: 'ASC' | 'DESC', keys: object[] }} page.order The last key must be unique.
 * @param {string} [page.cursor]
 * @param {number} [page.pageSize] An integer, which becomes part of the statement's text.
 */
export async function selectPage(db, page, options) {
  const { select, conditions = [], order, cursor, pageSize = PAGE_SIZE } = page;
  const cursorCondition = cursor ? buildCursorCondition(cursor, order) : sql`true`;
  const where = join([...conditions.filter(Boolean), cursorCondition], ' AND ');
  const orderBy = raw(order.keys.map(({ column }) => `${column} ${order.direction}`).join());
  const rows = await selectRows(
    db,
    sql`${select} WHERE ${where} ORDER BY ${orderBy} LIMIT ${raw(String(pageSize + 1))}`,
    options,
  );

  const items = rows.slice(0, pageSize);
  const hasNextPage = rows.length > pageSize;
  return { items, nextCursor: hasNextPage ? encodeCursor(items.at(-1), order.keys) : null };
}
