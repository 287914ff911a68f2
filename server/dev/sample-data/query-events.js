import { randomUUID } from 'node:crypto';
import { createCategory } from '../../src/modules/categories/categories.service.js';
import { createQuery, updateQuery } from '../../src/modules/queries/queries.service.js';
import { scheduleReply } from './reply-events.js';
import { scheduleBookmarks } from './target-events.js';

export function scheduleCategories(context, { names, moderator, age }) {
  const { pool, timeline, userIds, categoryIds } = context;
  for (const name of names) {
    timeline.scheduleAtAge(age, async () => {
      const moderatorId = userIds[moderator];
      const category = await createCategory(pool, { moderatorId, input: { name } });
      categoryIds[name] = category.id;
    });
  }
}

export function scheduleQuery(context, query) {
  const { pool, timeline, userIds, categoryIds } = context;
  const { author, category, edit, replies = [] } = query;
  const queryId = randomUUID();

  const event = timeline.scheduleAtAge(query.age, () =>
    createQuery(pool, {
      authorId: userIds[author],
      input: { ...query, id: queryId, categoryId: categoryIds[category] },
    }),
  );
  if (edit) {
    timeline.scheduleAfter(event, edit.delay, () =>
      updateQuery(pool, { queryId, userId: userIds[author], input: { body: edit.body } }),
    );
  }
  scheduleBookmarks(context, query, { event, target: { targetType: 'query', targetId: queryId } });
  for (const reply of replies) {
    scheduleReply(context, reply, { queryEvent: event, queryId, queryAuthor: author });
  }
}
