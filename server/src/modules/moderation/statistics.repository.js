import { selectRow, sql } from '../../db/statements.js';

/** Counts the visible queries of the last 30 days. A reply by the query's author is not counted. */
export function getForumStatistics(db) {
  // The condition on state lets queries_list_idx serve the range of created_at.
  return selectRow(
    db,
    sql`SELECT count(*) AS "queryCount", count(first_reply.created_at) AS "answeredQueryCount",
          round(extract(epoch FROM
            percentile_cont(0.5) WITHIN GROUP (ORDER BY first_reply.created_at - q.created_at)
          ))::integer AS "medianWaitSeconds"
        FROM visible_queries q
        LEFT JOIN LATERAL (
          SELECT created_at FROM replies
          WHERE query_id = q.id AND is_visible AND (author_id = q.author_id) IS NOT TRUE
          ORDER BY created_at LIMIT 1
        ) first_reply ON true
        WHERE q.state IN ('open', 'resolved') AND q.created_at >= now() - interval '30 days'`,
  );
}
