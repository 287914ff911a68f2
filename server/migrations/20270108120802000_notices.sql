-- The values are in order of severity, so max(kind) is an entry's most severe notice.
CREATE TYPE notice_kind AS ENUM ('correction', 'superseded', 'withdrawn');
CREATE TYPE notice_author_role AS ENUM ('adviser', 'moderator');

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  entry_id uuid NOT NULL REFERENCES data_bank_entries,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  author_role notice_author_role NOT NULL,
  kind notice_kind NOT NULL,
  -- Null once erased. The row remains, so that a retry with its id cannot insert it again.
  body text,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX notices_entry_idx ON notices (entry_id, created_at);
CREATE INDEX notices_withdrawn_idx ON notices (entry_id)
  WHERE kind = 'withdrawn' AND body IS NOT NULL;
CREATE INDEX notices_author_idx ON notices (author_id);

CREATE VIEW visible_notices AS SELECT * FROM notices WHERE body IS NOT NULL;

-- status is the API's AdviceStatus.
CREATE VIEW accepted_advice AS
  SELECT e.id AS entry_id, e.reply_id, q.author_id AS asker_id, r.author_id AS adviser_id,
    CASE
      WHEN q.state = 'removed' OR r.state = 'removed' THEN 'removed'
      WHEN e.hidden OR NOT e.is_source_visible THEN 'hidden'
      ELSE coalesce((SELECT max(kind)::text FROM visible_notices WHERE entry_id = e.id), 'current')
    END AS status
  FROM data_bank_entries e JOIN queries q ON q.id = e.id JOIN replies r ON r.id = e.reply_id;

CREATE FUNCTION record_notice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_post_change(NEW.entry_id, true);
  RETURN NULL;
END $$;

-- UPDATE covers erasure, and the foreign key that sets author_id to null.
CREATE TRIGGER notices_record_change AFTER INSERT OR UPDATE ON notices
  FOR EACH ROW EXECUTE FUNCTION record_notice_change();

CREATE FUNCTION record_notice_author_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM increment_post_revisions(ARRAY(SELECT entry_id FROM notices WHERE author_id = OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER users_record_notice_author_update AFTER UPDATE ON users
  FOR EACH ROW WHEN (
    (OLD.name, OLD.verified_name, OLD.profession, OLD.regulator, OLD.specialty, OLD.status)
    IS DISTINCT FROM
    (NEW.name, NEW.verified_name, NEW.profession, NEW.regulator, NEW.specialty, NEW.status)
  ) EXECUTE FUNCTION record_notice_author_change();

ALTER TYPE notification_kind ADD VALUE 'advice_notice';
ALTER TYPE notification_kind ADD VALUE 'moderation_alert';
ALTER TABLE notifications ADD COLUMN reason text, ADD COLUMN notice_id uuid;

-- Selects the recipients of advice_notice.
CREATE INDEX bookmarks_target_idx ON bookmarks (target_id);
