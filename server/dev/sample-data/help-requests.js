import { selectRows, sql } from '../../src/db/statements.js';
import {
  insertCategorySubscriptions,
  updateLastAskedTime,
} from '../../src/modules/help-requests/category-subscriptions.repository.js';
import { insertHelpRequests } from '../../src/modules/help-requests/help-requests.repository.js';
import { insertRow, insertSampleNotification } from './rows.js';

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

export async function insertSampleAcceptReminders({ db }) {
  const reminders = await selectRows(
    db,
    sql`SELECT q.id AS "queryId", q.author_id AS "authorId",
          min(r.created_at) + interval '72 hours' AS "dueAt"
        FROM queries q JOIN visible_replies r ON r.query_id = q.id AND r.author_id <> q.author_id
        WHERE q.state = 'open' GROUP BY q.id`,
  );
  for (const { queryId, authorId, dueAt } of reminders) {
    const isPending = new Date(dueAt) > new Date();
    await insertRow(db, 'accept_reminders', { query_id: queryId, is_pending: isPending });
    if (!isPending) {
      await insertSampleNotification(db, {
        user_id: authorId,
        kind: 'accept_reminder',
        target_type: 'query',
        target_id: queryId,
        created_at: new Date(dueAt),
      });
    }
  }
}
