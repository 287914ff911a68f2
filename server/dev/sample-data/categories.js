import { insertRow } from './rows.js';
import { subtractAge } from './times.js';

export async function insertSampleCategories(
  { db, userIds, categoryIds },
  { names, moderator, age },
) {
  for (const [index, name] of names.entries()) {
    await insertRow(db, 'categories', { id: categoryIds[name], name, sort_order: index });
    await insertRow(db, 'audit_events', {
      moderator_id: userIds[moderator],
      action: 'category_created',
      target_type: 'category',
      target_id: categoryIds[name],
      category_name: name,
      created_at: subtractAge(age),
    });
  }
}
