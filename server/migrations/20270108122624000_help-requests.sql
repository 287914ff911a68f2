ALTER TYPE notification_kind ADD VALUE 'help_request';
ALTER TYPE notification_kind ADD VALUE 'accept_reminder';

ALTER TABLE users ADD COLUMN push_help_requests boolean NOT NULL DEFAULT true;

CREATE TABLE category_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category_id uuid NOT NULL REFERENCES categories ON DELETE CASCADE,
  -- A copy of the user's latest help_requests.created_at in any category, so that an index orders by it.
  last_asked_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, category_id)
);
CREATE INDEX category_subscriptions_last_asked_idx
  ON category_subscriptions (category_id, last_asked_at NULLS FIRST, user_id);

-- query_id has no foreign key, because a deleted query's requests still count towards the daily limit.
CREATE TABLE help_requests (
  query_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (query_id, user_id)
);
CREATE INDEX help_requests_user_idx ON help_requests (user_id, created_at);

-- The rounds that have not run yet. Running a round deletes its row.
CREATE TABLE help_request_rounds (
  query_id uuid NOT NULL REFERENCES queries ON DELETE CASCADE,
  due_at timestamptz(3) NOT NULL,
  recipient_count integer NOT NULL,
  PRIMARY KEY (query_id, due_at)
);
CREATE INDEX help_request_rounds_due_idx ON help_request_rounds (due_at);

-- A query has a row from its first reply by another member.
CREATE TABLE accept_reminders (
  query_id uuid PRIMARY KEY REFERENCES queries ON DELETE CASCADE,
  is_pending boolean NOT NULL DEFAULT true
);
CREATE INDEX accept_reminders_pending_idx ON accept_reminders (query_id) WHERE is_pending;

-- Reminders that were due before this migration are omitted, so that an upgrade sends no burst.
INSERT INTO accept_reminders (query_id)
SELECT q.id FROM queries q JOIN replies r ON r.query_id = q.id
WHERE q.state = 'open' AND r.is_visible AND r.author_id IS DISTINCT FROM q.author_id
GROUP BY q.id HAVING min(r.created_at) > now() - interval '72 hours';

CREATE INDEX notifications_unread_target_idx ON notifications (user_id, target_id) WHERE NOT read;
DROP INDEX notifications_unread_idx;

CREATE INDEX replies_accepted_author_idx ON replies (author_id) WHERE accepted;
