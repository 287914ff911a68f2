import { selectRow, selectRows, sql } from '../../db/statements.js';

const CATEGORY_COLUMNS = sql`id, name, sort_order AS "sortOrder"`;

export function isDuplicateCategoryName(error) {
  return error.constraint === 'categories_name_key';
}

export function listCategories(db) {
  return selectRows(db, sql`SELECT ${CATEGORY_COLUMNS} FROM categories ORDER BY sort_order, name`);
}

export function findCategoryById(db, categoryId) {
  return selectRow(db, sql`SELECT ${CATEGORY_COLUMNS} FROM categories WHERE id = ${categoryId}`);
}

export function insertCategory(db, { name, sortOrder = null }) {
  return selectRow(
    db,
    sql`INSERT INTO categories (name, sort_order)
        SELECT ${name}, coalesce(${sortOrder}, max(sort_order) + 1, 0) FROM categories
        RETURNING ${CATEGORY_COLUMNS}`,
  );
}

export function updateCategoryById(db, { categoryId, name = null, sortOrder = null }) {
  return selectRow(
    db,
    sql`UPDATE categories
        SET name = coalesce(${name}, name), sort_order = coalesce(${sortOrder}, sort_order)
        WHERE id = ${categoryId}
        RETURNING ${CATEGORY_COLUMNS}`,
  );
}

/** Sets each sortOrder to its index in `categoryIds`, and returns the categories that changed. */
export function updateSortOrders(db, categoryIds) {
  return selectRows(
    db,
    sql`UPDATE categories SET sort_order = ordinal - 1
        FROM unnest(${categoryIds}::uuid[]) WITH ORDINALITY AS ordered (category_id, ordinal)
        WHERE id = category_id AND sort_order <> ordinal - 1
        RETURNING ${CATEGORY_COLUMNS}`,
  );
}

export function deleteCategoryById(db, categoryId) {
  return selectRow(
    db,
    sql`DELETE FROM categories WHERE id = ${categoryId} RETURNING ${CATEGORY_COLUMNS}`,
  );
}
