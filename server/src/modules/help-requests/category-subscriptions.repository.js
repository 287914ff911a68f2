import { executeStatement, selectValue, sql } from '../../db/statements.js';

export function listSubscribedCategoryIds(db, userId) {
  return selectValue(
    db,
    sql`SELECT ARRAY(
          SELECT c.id FROM category_subscriptions s JOIN categories c ON c.id = s.category_id
          WHERE s.user_id = ${userId} ORDER BY c.sort_order, c.name
        )`,
  );
}

/** Skips each of `categoryIds` that does not exist, or that a concurrent transaction deletes. */
export function insertCategorySubscriptions(db, { userId, categoryIds }) {
  return executeStatement(
    db,
    sql`INSERT INTO category_subscriptions (user_id, category_id, last_asked_at)
        SELECT ${userId}, id, (SELECT max(created_at) FROM help_requests WHERE user_id = ${userId})
        FROM categories WHERE id = ANY (${categoryIds}) FOR KEY SHARE
        ON CONFLICT DO NOTHING`,
  );
}

export function deleteOtherCategorySubscriptions(db, { userId, categoryIds }) {
  return executeStatement(
    db,
    sql`DELETE FROM category_subscriptions
        WHERE user_id = ${userId} AND category_id <> ALL (${categoryIds})`,
  );
}

export function updateLastAskedTime(db, { userIds, now }) {
  return executeStatement(
    db,
    sql`UPDATE category_subscriptions SET last_asked_at = ${now} WHERE user_id = ANY (${userIds})`,
  );
}
