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
  accepted_at timestamptz(3) NOT NULL DEFAULT now(),
  entry_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- Lexemes come from src/search/tokenizer.js, never from PostgreSQL's parsers.
  title_keywords tsvector NOT NULL,
  keywords tsvector NOT NULL
);
-- Searches filter on these two columns, so a long row moves its bodies out of line first.
ALTER TABLE data_bank_entries
  ALTER title_keywords SET STORAGE MAIN, ALTER keywords SET STORAGE MAIN;
-- With the default sample of keywords, the planner takes a common short prefix for a rare one.
ALTER TABLE data_bank_entries ALTER keywords SET STATISTICS 500;

-- With fastupdate, every search would also scan a list of pending insertions.
CREATE INDEX data_bank_entries_title_keywords_idx ON data_bank_entries USING gin (title_keywords)
  WITH (fastupdate = off);
CREATE INDEX data_bank_entries_keywords_idx ON data_bank_entries USING gin (keywords)
  WITH (fastupdate = off);
CREATE INDEX data_bank_entries_list_idx ON data_bank_entries (accepted_at, entry_number);
CREATE INDEX data_bank_entries_category_idx
  ON data_bank_entries (category_id, accepted_at, entry_number);
CREATE INDEX data_bank_entries_hidden_idx ON data_bank_entries (accepted_at, id) WHERE hidden;

-- What a moderator can hide, unhide or move to another category.
CREATE VIEW curatable_entries AS SELECT * FROM data_bank_entries WHERE is_source_visible;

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

-- The distinct keywords of all entries, available or not: the candidates for a respelling.
CREATE TABLE vocabulary (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX vocabulary_trigram_idx ON vocabulary USING gin (word gin_trgm_ops)
  WITH (fastupdate = off);

-- The inverted index of related advice. A row lists the entries of one block of entry numbers that
-- hold the term, which takes far less space and fewer page reads than a row for each entry.
CREATE TABLE term_postings (
  term text COLLATE "C" NOT NULL,
  block_number integer NOT NULL,
  entry_numbers integer[] NOT NULL,
  -- weights[i] belongs to entry_numbers[i].
  weights smallint[] NOT NULL,
  PRIMARY KEY (term, block_number)
) WITH (toast_tuple_target = 8160);
CREATE INDEX term_postings_block_idx ON term_postings (block_number);
