import { randomUUID } from 'node:crypto';
import { selectRow, sql } from '../../src/db/statements.js';
import { findPostActivity } from '../../src/modules/cpd/activity.repository.js';
import { insertRow } from './rows.js';
import { subtractAge } from './times.js';

async function buildPostColumns(db, { targetType, post: titlePrefix }, userId) {
  const table = targetType === 'hub' ? sql`hub_items` : sql`queries`;
  const { id: targetId } = await selectRow(
    db,
    sql`SELECT id FROM ${table} WHERE starts_with(title, ${titlePrefix})`,
  );
  const { title, evidence } = await findPostActivity(db, { targetType, targetId, userId });
  return {
    title,
    target_type: targetType,
    target_id: targetId,
    is_title_copied: true,
    evidence: JSON.stringify(evidence),
  };
}

export async function insertSampleCpdRecord({ db, userIds }, record) {
  const userId = userIds[record.user];
  const createdAt = subtractAge(record.age);
  await insertRow(db, 'cpd_records', {
    id: randomUUID(),
    user_id: userId,
    title: record.title,
    activity_date: createdAt,
    duration_minutes: record.minutes,
    is_participatory: record.isParticipatory,
    learning: record.learning,
    benefit: record.benefit,
    code_theme: record.codeTheme,
    created_at: createdAt,
    ...(record.post && (await buildPostColumns(db, record, userId))),
  });
}
