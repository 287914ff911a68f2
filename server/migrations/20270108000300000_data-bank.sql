CREATE TABLE data_bank_entries (
  id uuid PRIMARY KEY REFERENCES queries,
  reply_id uuid NOT NULL UNIQUE REFERENCES replies,
  title text NOT NULL,
  query_body text NOT NULL,
  advice_body text NOT NULL,
  advice_author_profession profession NOT NULL,
  category_id uuid REFERENCES categories,
  hidden boolean NOT NULL DEFAULT false,
  -- Whether reply_id is in visible_replies. Triggers maintain it, so that a search needs no join.
  is_source_visible boolean NOT NULL DEFAULT true,
  accepted_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE VIEW available_entries AS
  SELECT * FROM data_bank_entries WHERE is_source_visible AND NOT hidden;

CREATE FUNCTION update_entry_source_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  entry_id uuid;
BEGIN
  IF TG_TABLE_NAME = 'replies' THEN
    entry_id := NEW.query_id;
  ELSE
    entry_id := NEW.id;
  END IF;
  UPDATE data_bank_entries e
  SET is_source_visible = EXISTS (SELECT FROM visible_replies r WHERE r.id = e.reply_id)
  WHERE e.id = entry_id;
  RETURN NULL;
END $$;

CREATE TRIGGER queries_update_entry AFTER UPDATE ON queries
  FOR EACH ROW WHEN (OLD.is_visible <> NEW.is_visible)
  EXECUTE FUNCTION update_entry_source_visibility();

CREATE TRIGGER replies_update_entry AFTER UPDATE ON replies
  FOR EACH ROW WHEN (NEW.accepted AND OLD.is_visible <> NEW.is_visible)
  EXECUTE FUNCTION update_entry_source_visibility();
