import { selectRows, sql } from '../../src/db/statements.js';
import {
  insertCategorySubscriptions,
  updateLastAskedTime,
} from '../../src/modules/help-requests/category-subscriptions.repository.js';
import { insertHelpRequests } from '../../src/modules/help-requests/help-requests.repository.js';
import { insertSampleNotification } from './rows.js';

/** Subscribes `users` to their categories, then records each open query's first round. */
export async function insertSampleHelpRequests({ db, userIds, categoryIds }, users) {
  for (const { key, subscribedCategories = [] } of users) {
    await insertCategorySubscriptions(db, {
      userId: userIds[key],
      categoryIds: subscribedCategories.map((name) => categoryIds[name]),
    });
  }

  const queries = await selectRows(
    db,
    sql`SELECT id, author_id AS "authorId", category_id AS "categoryId", created_at AS "createdAt"
        FROM visible_queries WHERE state = 'open' ORDER BY created_at`,
  );
  for (const query of queries) {
    const now = new Date(query.createdAt);
    const recipientIds = await insertHelpRequests(db, { query, recipientCount: 10, now });
    await updateLastAskedTime(db, { userIds: recipientIds, now });
    for (const recipientId of recipientIds) {
      await insertSampleNotification(db, {
        user_id: recipientId,
        kind: 'help_request',
        target_type: 'query',
        target_id: query.id,
        created_at: now,
      });
    }
  }
}
