import { executeStatement, raw, selectRows, sql } from '../../db/statements.js';
import { CPD_RECORD_COLUMNS } from '../cpd/records.repository.js';

export const EXPORT_BATCH_SIZE = 50;

const TARGET_COLUMNS = sql`target_type AS "targetType", target_id AS "targetId"`;

// Columns are listed so that no secret and no text or detail of another member is exported.
// `table` has a created_at column, and `ownerColumn` holds the user's id.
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
    columns: sql`query_id AS "queryId"`,
  },
  categorySubscriptions: {
    table: sql`category_subscriptions JOIN categories ON id = category_id`,
    ownerColumn: sql`user_id`,
    columns: sql`category_id AS "categoryId", name AS "categoryName"`,
  },
  helpRequests: {
    table: sql`help_requests`,
    ownerColumn: sql`user_id`,
    columns: sql`query_id AS "queryId"`,
  },
  endorsements: {
    table: sql`endorsements`,
    ownerColumn: sql`user_id`,
    columns: sql`reply_id AS "replyId"`,
  },
  blocks: {
    table: sql`blocks`,
    ownerColumn: sql`blocker_id`,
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

const FETCH_BATCH = sql`FETCH ${raw(String(EXPORT_BATCH_SIZE))} FROM section_rows`;

/** Yields arrays of the user's rows, oldest first, including removed and hidden posts. */
export async function* readSectionBatches(client, { sectionName, userId }) {
  const { table, ownerColumn, columns } = EXPORT_SECTIONS[sectionName];
  await executeStatement(
    client,
    sql`DECLARE section_rows NO SCROLL CURSOR FOR
        SELECT ${columns}, created_at AS "createdAt" FROM ${table}
        WHERE ${ownerColumn} = ${userId} ORDER BY created_at`,
  );
  while (true) {
    // The result columns differ by section, which a prepared statement does not allow.
    const rows = await selectRows(client, FETCH_BATCH, { isPrepared: false });
    if (rows.length === 0) {
      break;
    }
    yield rows;
  }
  await executeStatement(client, sql`CLOSE section_rows`);
}
