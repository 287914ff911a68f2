CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_order integer NOT NULL
);
CREATE UNIQUE INDEX categories_name_key ON categories (lower(name));

-- The value order matters: ORDER BY state DESC, created_at DESC lists open queries first.
CREATE TYPE query_state AS ENUM ('removed', 'resolved', 'open');
CREATE TYPE content_state AS ENUM ('visible', 'removed');

CREATE TABLE queries (
  id uuid PRIMARY KEY,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  body text NOT NULL,
  category_id uuid REFERENCES categories,
  condition_tags jsonb NOT NULL DEFAULT '[]',
  care_setting care_setting NOT NULL,
  state query_state NOT NULL DEFAULT 'open',
  hidden_by_reports boolean NOT NULL DEFAULT false,
  is_visible boolean GENERATED ALWAYS AS (state <> 'removed' AND NOT hidden_by_reports) STORED,
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  -- Indexed instead of reply_count, so that only the first reply rewrites the index entries.
  is_unanswered boolean GENERATED ALWAYS AS (state = 'open' AND reply_count = 0) STORED,
  accepted_reply_id uuid,
  edited_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (state = 'removed' OR (state = 'resolved') = (accepted_reply_id IS NOT NULL))
);
CREATE INDEX queries_list_idx ON queries (state, created_at, id) WHERE is_visible;
CREATE INDEX queries_unanswered_idx ON queries (state, created_at, id) WHERE is_unanswered;
CREATE INDEX queries_unanswered_category_idx ON queries (category_id, state, created_at, id)
  WHERE is_unanswered;
CREATE INDEX queries_category_idx ON queries (category_id, state, created_at, id);
CREATE INDEX queries_author_idx ON queries (author_id, state, created_at, id);

CREATE VIEW visible_queries AS SELECT * FROM queries WHERE is_visible;

CREATE TABLE replies (
  id uuid PRIMARY KEY,
  query_id uuid NOT NULL REFERENCES queries,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  author_profession profession NOT NULL,
  body text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  accepted boolean NOT NULL DEFAULT false,
  state content_state NOT NULL DEFAULT 'visible',
  hidden_by_reports boolean NOT NULL DEFAULT false,
  is_visible boolean GENERATED ALWAYS AS (state = 'visible' AND NOT hidden_by_reports) STORED,
  edited_at timestamptz(3),
  -- Read under the query's row lock, so that created_at follows commit order within a query.
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (query_id, id)
);
CREATE UNIQUE INDEX replies_accepted_key ON replies (query_id) WHERE accepted;
CREATE INDEX replies_query_idx ON replies (query_id, created_at, id);
CREATE INDEX replies_author_idx ON replies (author_id, created_at, id);

ALTER TABLE queries ADD FOREIGN KEY (id, accepted_reply_id) REFERENCES replies (query_id, id);

CREATE VIEW visible_replies AS
  SELECT r.* FROM replies r JOIN visible_queries q ON q.id = r.query_id WHERE r.is_visible;

CREATE FUNCTION update_reply_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- OLD is null on insert and NEW is null on delete.
  delta integer := coalesce(NEW.is_visible::integer, 0) - coalesce(OLD.is_visible::integer, 0);
BEGIN
  UPDATE queries SET reply_count = reply_count + delta
  WHERE id = coalesce(NEW.query_id, OLD.query_id);
  RETURN NULL;
END $$;

CREATE TRIGGER replies_update_reply_count
  AFTER INSERT OR DELETE OR UPDATE OF state, hidden_by_reports ON replies
  FOR EACH ROW EXECUTE FUNCTION update_reply_count();

CREATE TABLE subscriptions (
  query_id uuid NOT NULL REFERENCES queries ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (query_id, user_id)
);
CREATE INDEX subscriptions_user_idx ON subscriptions (user_id);

CREATE TABLE endorsements (
  reply_id uuid NOT NULL REFERENCES replies ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (reply_id, user_id)
);
CREATE INDEX endorsements_user_idx ON endorsements (user_id);
