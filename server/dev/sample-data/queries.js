import { randomUUID } from 'node:crypto';
import { indexPosts } from '../../src/modules/search/indexer.service.js';
import { findConditionByCode } from '../../src/text/search/condition-list.js';
import { insertSampleBookmarks } from './bookmarks.js';
import { insertSampleReply } from './replies.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay, subtractAge } from './times.js';

/** Subscribes each participant from their first post, and notifies them of each later reply. */
async function insertSubscriptions({ db, userIds }, query, replies) {
  const posts = [query, ...replies];
  for (const userKey of new Set(posts.map(({ author }) => author))) {
    const userId = userIds[userKey];
    const subscribedAt = posts.find(({ author }) => author === userKey).createdAt;
    await insertRow(db, 'subscriptions', {
      query_id: query.id,
      user_id: userId,
      created_at: subscribedAt,
    });

    const laterReplies = replies.filter(
      ({ author, createdAt }) => author !== userKey && createdAt > subscribedAt,
    );
    for (const reply of laterReplies) {
      await insertSampleNotification(db, {
        user_id: userId,
        kind: 'reply',
        target_type: 'query',
        target_id: query.id,
        reply_id: reply.id,
        created_at: reply.createdAt,
      });
    }
  }
}

export async function insertSampleQuery(context, { replies: replyRecords = [], ...record }) {
  const { db, userIds, categoryIds } = context;
  const query = {
    ...record,
    id: randomUUID(),
    categoryId: categoryIds[record.category],
    body: record.edit?.body ?? record.body,
    conditionTags: (record.conditionCodes ?? []).map(findConditionByCode),
    createdAt: subtractAge(record.age),
  };
  const editedAt = query.edit && addDelay(query.createdAt, query.edit.delay);
  const replies = replyRecords.map((reply) => ({
    ...reply,
    id: randomUUID(),
    body: reply.edit?.body ?? reply.body,
    createdAt: addDelay(query.createdAt, reply.delay),
  }));

  await insertRow(db, 'queries', {
    id: query.id,
    author_id: userIds[query.author],
    title: query.title,
    body: query.body,
    category_id: query.categoryId,
    condition_tags: JSON.stringify(query.conditionTags),
    care_setting: query.careSetting,
    version: query.edit ? 2 : 1,
    edited_at: editedAt,
    created_at: query.createdAt,
    updated_at: editedAt ?? query.createdAt,
  });
  for (const reply of replies) {
    await insertSampleReply(context, query, reply);
  }
  await insertSubscriptions(context, query, replies);
  await indexPosts(db, 'query', [query.id]);
  await insertSampleBookmarks(context, 'query', query);
}
