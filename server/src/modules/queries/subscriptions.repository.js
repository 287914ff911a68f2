import { executeStatement, selectValue, sql } from '../../db/statements.js';

export function insertSubscription(db, { queryId, userId }) {
  return executeStatement(
    db,
    sql`INSERT INTO subscriptions (query_id, user_id) VALUES (${queryId}, ${userId})
        ON CONFLICT DO NOTHING`,
  );
}

export function listSubscriberIds(db, queryId) {
  // pg parses 5,000 ids in 11 ms as an array, and in under 1 ms as JSON.
  return selectValue(
    db,
    sql`SELECT to_json(ARRAY(SELECT user_id FROM subscriptions WHERE query_id = ${queryId}))`,
  );
}

export function deleteSubscription(db, { queryId, userId }) {
  return executeStatement(
    db,
    sql`DELETE FROM subscriptions WHERE query_id = ${queryId} AND user_id = ${userId}`,
  );
}
