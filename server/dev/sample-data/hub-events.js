import { randomUUID } from 'node:crypto';
import { createHubItem } from '../../src/modules/hub/hub.service.js';
import { scheduleBookmarks, scheduleReports } from './target-events.js';

export function scheduleHubItem(context, hubItem) {
  const { pool, timeline, userIds } = context;
  const id = randomUUID();
  const target = { targetType: 'hub', targetId: id };

  const event = timeline.scheduleAtAge(hubItem.age, () =>
    createHubItem(pool, { authorId: userIds[hubItem.author], input: { ...hubItem, id } }),
  );
  scheduleBookmarks(context, hubItem, { event, target });
  scheduleReports(context, hubItem, { event, target });
}
