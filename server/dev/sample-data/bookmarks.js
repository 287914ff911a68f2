import { insertRow } from './rows.js';
import { addDelay } from './times.js';

export async function insertSampleBookmarks(
  { db, userIds },
  targetType,
  { id, createdAt, bookmarkedBy = [] },
) {
  for (const userKey of bookmarkedBy) {
    await insertRow(db, 'bookmarks', {
      user_id: userIds[userKey],
      target_type: targetType,
      target_id: id,
      created_at: addDelay(createdAt, '30m'),
    });
  }
}
