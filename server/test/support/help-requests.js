import { selectValue, sql } from '../../src/db/statements.js';
import { createRows } from './lists.js';
import { requestAs, testServer } from './server.js';
import { createVerifiedUser } from './users.js';

export const HOUR_MS = 3_600_000;

export function requestCategorySubscriptions(user, categoryIds) {
  return requestAs(user).put('/me/category-subscriptions').send({ categoryIds });
}

export async function createSubscriber(...categoryIds) {
  const user = await createVerifiedUser();
  await requestCategorySubscriptions(user, categoryIds).expect(200);
  return user;
}

export function createSubscribers(userCount, categoryId) {
  return createRows(userCount, () => createSubscriber(categoryId));
}

/** Returns the recipient's id of each notification of `kind` about `query`. */
export function listRecipientIds(query, kind = 'help_request') {
  return selectValue(
    testServer.pool,
    sql`SELECT ARRAY(
          SELECT user_id FROM notifications WHERE target_id = ${query.id} AND kind = ${kind}
        )`,
  );
}
