import { randomUUID } from 'node:crypto';
import { indexPosts } from '../../src/modules/search/indexer.service.js';
import { insertSampleBookmarks } from './bookmarks.js';
import { insertSampleReports } from './reports.js';
import { insertRow } from './rows.js';
import { subtractAge } from './times.js';

export async function insertSampleHubItem(context, record) {
  const hubItem = { ...record, id: randomUUID(), createdAt: subtractAge(record.age) };

  await insertRow(context.db, 'hub_items', {
    id: hubItem.id,
    author_id: context.userIds[hubItem.author],
    title: hubItem.title,
    type: hubItem.type,
    therapeutic_area: hubItem.therapeuticArea,
    summary: hubItem.summary,
    url: hubItem.url,
    created_at: hubItem.createdAt,
  });
  await insertSampleBookmarks(context, 'hub', hubItem);
  await insertSampleReports(context, 'hub', hubItem);
  await indexPosts(context.db, 'hub', [hubItem.id]);
}
