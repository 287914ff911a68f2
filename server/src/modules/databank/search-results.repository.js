import {
  buildEndorsementJoinSql,
  buildHasNoticeSql,
  buildNoticesSql,
  buildRevisionSql,
} from '../../db/fragments.js';
import { selectRows, sql } from '../../db/statements.js';

const RESULT_SELECT = sql`
  SELECT e.id, e.id AS "queryId", e.title, e.query_body AS "queryBody",
    e.advice_body AS "adviceBody", e.advice_author_profession AS "adviceAuthorProfession",
    e.category_id AS "categoryId",
    (SELECT name FROM categories WHERE id = e.category_id) AS "categoryName",
    e.accepted_at AS "acceptedAt", ${buildRevisionSql(sql`e.id`)} AS revision,
    ${buildNoticesSql(sql`e.id`)} AS notices, endorsement_summary."endorsementCount"
  FROM available_entries e
  ${buildEndorsementJoinSql({
    replyIdColumn: sql`e.reply_id`,
    viewerId: null,
    hasNotice: buildHasNoticeSql(sql`e.id`),
  })}`;

/** Returns the available entries in the order of `entryIds`, as buildSearchResult takes them. */
export function listResultRows(db, entryIds) {
  return selectRows(
    db,
    sql`${RESULT_SELECT}
        JOIN unnest(${entryIds}::uuid[]) WITH ORDINALITY AS requested (id, position)
          ON e.id = requested.id
        ORDER BY requested.position`,
  );
}
