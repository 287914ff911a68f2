import { selectRows, selectValue, sql } from '../../db/statements.js';
import { CPD_RECORD_COLUMNS } from '../cpd/records.repository.js';

export const EXPORT_BATCH_SIZE = 50;

const ID_COLUMN = sql`id`;
const TARGET_COLUMNS = sql`target_type AS "targetType", target_id AS "targetId"`;

// Columns are listed so that no secret and no text or detail of another member is exported.
// `table` has a created_at column, and `ownerColumn` holds the user's id. `keyColumn`, by default
// id, is unique among one user's rows.
const EXPORT_SECTIONS = {
  queries: {
    table: sql`queries`,
    ownerColumn: sql`author_id`,
    columns: sql`
      id, title, body, (SELECT name FROM categories WHERE id = category_id) AS "categoryName",
      condition_tags AS "conditionTags", care_setting AS "careSetting", state,
      accepted_reply_id AS "acceptedReplyId", edited_at AS "editedAt"`,
  },
  replies: {
    table: sql`replies`,
    ownerColumn: sql`author_id`,
    columns: sql`id, query_id AS "queryId", body, accepted, state, edited_at AS "editedAt"`,
  },
  notices: {
    table: sql`notices`,
    ownerColumn: sql`author_id`,
    columns: sql`id, entry_id AS "entryId", kind, body`,
  },
  hubItems: {
    table: sql`hub_items`,
    ownerColumn: sql`author_id`,
    columns: sql`
      id, title, type, therapeutic_area AS "therapeuticArea", summary, url, state,
      edited_at AS "editedAt"`,
  },
  bookmarks: { table: sql`bookmarks`, ownerColumn: sql`user_id`, columns: TARGET_COLUMNS },
  cpdRecords: { table: sql`cpd_records`, ownerColumn: sql`user_id`, columns: CPD_RECORD_COLUMNS },
  subscriptions: {
    table: sql`subscriptions`,
    ownerColumn: sql`user_id`,
    keyColumn: sql`query_id`,
    columns: sql`query_id AS "queryId"`,
  },
  categorySubscriptions: {
    table: sql`category_subscriptions JOIN categories ON id = category_id`,
    ownerColumn: sql`user_id`,
    keyColumn: sql`category_id`,
    columns: sql`category_id AS "categoryId", name AS "categoryName"`,
  },
  helpRequests: {
    table: sql`help_requests`,
    ownerColumn: sql`user_id`,
    keyColumn: sql`query_id`,
    columns: sql`query_id AS "queryId"`,
  },
  endorsements: {
    table: sql`endorsements`,
    ownerColumn: sql`user_id`,
    keyColumn: sql`reply_id`,
    columns: sql`reply_id AS "replyId"`,
  },
  blocks: {
    table: sql`blocks`,
    ownerColumn: sql`blocker_id`,
    keyColumn: sql`blocked_id`,
    columns: sql`blocked_id AS "blockedUserId"`,
  },
  reports: {
    table: sql`reports`,
    ownerColumn: sql`reporter_id`,
    columns: sql`${TARGET_COLUMNS}, reason, note, state`,
  },
  notifications: {
    table: sql`notifications`,
    ownerColumn: sql`user_id`,
    columns: sql`kind, outcome, reason, ${TARGET_COLUMNS}, read`,
  },
  sessions: {
    table: sql`sessions LEFT JOIN device_tokens ON session_id = id`,
    ownerColumn: sql`user_id`,
    columns: sql`last_used_at AS "lastUsedAt", platform AS "devicePlatform"`,
  },
  accountDecisions: {
    table: sql`audit_events LEFT JOIN audit_reasons ON audit_event_id = id`,
    ownerColumn: sql`target_id`,
    columns: sql`action, reason`,
  },
  moderationActions: {
    table: sql`audit_events`,
    ownerColumn: sql`moderator_id`,
    columns: sql`action, target_type AS "targetType"`,
  },
};

export const EXPORT_SECTION_NAMES = Object.keys(EXPORT_SECTIONS);

/**
 * Yields arrays of the user's rows, oldest first, including removed and hidden posts. It selects
 * each batch by key, because a cursor would hold a connection while the client reads.
 */
export async function* readSectionBatches(db, { sectionName, userId }) {
  const { table, ownerColumn, keyColumn = ID_COLUMN, columns } = EXPORT_SECTIONS[sectionName];
  // IS NOT DISTINCT FROM cannot use ownerColumn's index, which reads every row for each batch.
  const ownerOperator = keyColumn === ID_COLUMN ? sql`IS NOT DISTINCT FROM` : sql`=`;
  const keys = await selectValue(
    db,
    sql`SELECT to_json(ARRAY(
          SELECT ${keyColumn} FROM ${table} WHERE ${ownerColumn} = ${userId} ORDER BY created_at
        ))`,
  );
  for (let offset = 0; offset < keys.length; offset += EXPORT_BATCH_SIZE) {
    const batchKeys = keys.slice(offset, offset + EXPORT_BATCH_SIZE);
    yield await selectRows(
      db,
      sql`SELECT ${columns}, created_at AS "createdAt" FROM ${table}
          WHERE ${keyColumn} = ANY (${batchKeys}) AND ${ownerColumn} ${ownerOperator} ${userId}
          ORDER BY created_at`,
      // The best index depends on the user's row count.
      { isPrepared: false },
    );
  }
}
