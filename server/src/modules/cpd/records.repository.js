import { createIdKey, createTimestampKey, selectPage } from '../../db/pagination.js';
import { executeStatement, selectRow, selectRows, selectValue, sql } from '../../db/statements.js';
import { isCalendarDate } from './calendar-dates.js';

/** The API's CpdRecord without createdAt. pg would parse a date column in the process's time zone. */
export const CPD_RECORD_COLUMNS = sql`
  id, title, activity_date::text AS "activityDate", duration_minutes AS "durationMinutes",
  is_participatory AS "isParticipatory", learning, benefit, code_theme AS "codeTheme",
  target_type AS "targetType", target_id AS "targetId", is_title_copied AS "isTitleCopied", evidence,
  version`;

const COLUMNS = sql`${CPD_RECORD_COLUMNS}, created_at AS "createdAt"`;

const SORT_KEYS = [
  { column: 'activity_date', field: 'activityDate', isValid: isCalendarDate },
  createTimestampKey('created_at'),
  createIdKey('id'),
];

function buildRangeCondition({ userId, from = '-infinity', to = 'infinity' }) {
  return sql`user_id = ${userId} AND activity_date BETWEEN ${from} AND ${to}`;
}

export function listRecordPage(db, { cursor, pageSize, ...filter }) {
  const page = {
    select: sql`SELECT ${COLUMNS} FROM cpd_records`,
    conditions: [buildRangeCondition(filter)],
    order: { direction: 'DESC', keys: SORT_KEYS },
    cursor,
    pageSize,
  };
  return selectPage(db, page, { isPrepared: !pageSize });
}

export function listOldestRecords(db, { limit, ...filter }) {
  return selectRows(
    db,
    sql`SELECT ${COLUMNS} FROM cpd_records WHERE ${buildRangeCondition(filter)}
        ORDER BY activity_date, created_at, id LIMIT ${limit}`,
  );
}

export function sumRecords(db, filter) {
  return selectRow(
    db,
    sql`SELECT count(*) AS "recordCount", coalesce(sum(duration_minutes), 0) AS "totalMinutes",
          coalesce(sum(duration_minutes) FILTER (WHERE is_participatory), 0) AS "participatoryMinutes"
        FROM cpd_records WHERE ${buildRangeCondition(filter)}`,
  );
}

export function findRecord(db, { recordId, userId }) {
  return selectRow(
    db,
    sql`SELECT ${COLUMNS} FROM cpd_records WHERE id = ${recordId} AND user_id = ${userId}`,
  );
}

export function findRecordForUpdate(client, { recordId, userId }) {
  return selectRow(
    client,
    sql`SELECT ${COLUMNS} FROM cpd_records WHERE id = ${recordId} AND user_id = ${userId} FOR UPDATE`,
  );
}

/** Returns undefined when the id already exists. */
export function insertRecord(db, record) {
  return selectRow(
    db,
    sql`INSERT INTO cpd_records (
          id, user_id, title, activity_date, duration_minutes, is_participatory, learning, benefit,
          code_theme, target_type, target_id, is_title_copied, evidence
        )
        VALUES (
          ${record.id}, ${record.userId}, ${record.title}, ${record.activityDate},
          ${record.durationMinutes}, ${record.isParticipatory}, ${record.learning}, ${record.benefit},
          ${record.codeTheme}, ${record.targetType}, ${record.targetId}, ${record.isTitleCopied},
          ${JSON.stringify(record.evidence)}
        )
        ON CONFLICT (id) DO NOTHING
        RETURNING ${COLUMNS}`,
  );
}

export function updateRecord(db, record) {
  return selectRow(
    db,
    sql`UPDATE cpd_records
        SET title = ${record.title}, activity_date = ${record.activityDate},
          duration_minutes = ${record.durationMinutes}, is_participatory = ${record.isParticipatory},
          learning = ${record.learning}, benefit = ${record.benefit}, code_theme = ${record.codeTheme},
          is_title_copied = ${record.isTitleCopied}, evidence = ${JSON.stringify(record.evidence)},
          version = ${record.version}
        WHERE id = ${record.id}
        RETURNING ${COLUMNS}`,
  );
}

/** Returns false when `userId` has no record with `recordId`. */
export async function deleteRecord(db, { recordId, userId }) {
  const { rowCount } = await executeStatement(
    db,
    sql`DELETE FROM cpd_records WHERE id = ${recordId} AND user_id = ${userId}`,
  );
  return rowCount === 1;
}

export function hasCopiedTitles(db, postId) {
  return selectValue(
    db,
    sql`SELECT EXISTS (SELECT FROM cpd_records WHERE target_id = ${postId} AND is_title_copied)`,
  );
}

/** A query and its entry share `postId`. */
export function eraseCopiedTitles(db, postId) {
  return executeStatement(
    db,
    sql`UPDATE cpd_records SET title = '', is_title_copied = false
        WHERE target_id = ${postId} AND is_title_copied`,
  );
}
