import { executeStatement, selectValue, sql } from '../../db/statements.js';

export function insertSubscription(db, { queryId, userId }) {
  return executeStatement(
    db,
    sql`INSERT INTO subscriptions (query_id, user_id) VALUES (${queryId}, ${userId})
        ON CONFLICT DO NOTHING`,
  );
}

export function listSubscriberIds(db, queryId) {
  return selectValue(
    db,
    sql`SELECT ARRAY(SELECT user_id FROM subscriptions WHERE query_id = ${queryId})`,
  );
}

export function deleteSubscription(db, { queryId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM subscriptions WHERE query_id = ${queryId} AND user_id = ${userId}`,
  );
}
