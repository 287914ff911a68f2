CREATE TYPE report_target_type AS ENUM ('query', 'reply', 'hub');
CREATE TYPE report_state AS ENUM ('open', 'dismissed', 'actioned');

-- target_id has no foreign key, because an author can delete a reported reply or hub item.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  target_author_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  note text,
  reported_text text,
  state report_state NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((state = 'open') = (reported_text IS NOT NULL))
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_type, target_id, reporter_id)
  WHERE state = 'open';
CREATE INDEX reports_queue_idx ON reports (created_at, target_id) WHERE state = 'open';
CREATE INDEX reports_target_idx ON reports (target_id);
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_target_author_idx ON reports (target_author_id);

-- The three content types in one shape, in every state. full_text is what a report copies, and
-- entry_id is the Data Bank entry that holds another copy.
-- Each branch reads one table, which lets a join on id use that table's primary key.
CREATE VIEW report_targets AS
  SELECT 'query'::report_target_type AS type, id, id AS query_id, author_id, title, body,
    NULL::text AS url, concat_ws(E'\n\n', title, body) AS full_text, is_visible,
    state = 'removed' AS is_removed, created_at,
    CASE WHEN accepted_reply_id IS NOT NULL THEN id END AS entry_id
  FROM queries
  UNION ALL
  SELECT 'reply'::report_target_type, id, query_id, author_id,
    (SELECT title FROM queries WHERE id = r.query_id), body,
    NULL::text, body, EXISTS (SELECT FROM visible_replies WHERE id = r.id),
    state = 'removed', created_at, CASE WHEN accepted THEN query_id END
  FROM replies r
  UNION ALL
  SELECT 'hub'::report_target_type, id, NULL::uuid, author_id, title, summary,
    url, concat_ws(E'\n\n', title, summary, url), is_visible,
    state = 'removed', created_at, NULL::uuid
  FROM hub_items;
