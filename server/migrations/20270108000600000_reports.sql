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
CREATE INDEX reports_target_idx ON reports (target_id);
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_target_author_idx ON reports (target_author_id);
