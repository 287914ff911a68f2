-- `npm run migrate` fills the new tables after the last migration.
DROP TABLE term_postings, vocabulary;

-- terms comes from src/text/search/terms.js, never from PostgreSQL's parsers. toast_tuple_target
-- keeps it uncompressed, because ranking reads it once for each search term.
CREATE TABLE entry_documents (
  id uuid PRIMARY KEY REFERENCES data_bank_entries ON DELETE CASCADE,
  index_version integer NOT NULL,
  terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);

CREATE TABLE query_documents (
  id uuid PRIMARY KEY REFERENCES queries ON DELETE CASCADE,
  index_version integer NOT NULL,
  terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);

CREATE TABLE hub_item_documents (
  id uuid PRIMARY KEY REFERENCES hub_items ON DELETE CASCADE,
  index_version integer NOT NULL,
  terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);

-- Every search scans the pending list, and one write merges it, so it is limited to 512 kB.
CREATE INDEX entry_documents_terms_idx ON entry_documents USING gin (terms)
  WITH (gin_pending_list_limit = 512);
CREATE INDEX query_documents_terms_idx ON query_documents USING gin (terms)
  WITH (gin_pending_list_limit = 512);
CREATE INDEX hub_item_documents_terms_idx ON hub_item_documents USING gin (terms)
  WITH (gin_pending_list_limit = 512);

-- The default sample makes the planner overestimate a rare term and scan a whole date index.
ALTER TABLE entry_documents ALTER terms SET STATISTICS 500;
ALTER TABLE query_documents ALTER terms SET STATISTICS 500;
ALTER TABLE hub_item_documents ALTER terms SET STATISTICS 500;

-- The number of entry documents that hold each term, whether or not the entries are available.
CREATE TABLE vocabulary (
  term text COLLATE "C" PRIMARY KEY,
  entry_count integer NOT NULL
) WITH (fillfactor = 60);
CREATE INDEX vocabulary_trigram_idx ON vocabulary USING gin (term gin_trgm_ops)
  WITH (fastupdate = off) WHERE term ~ '^[a-z]+$';

-- TG_ARGV[0] is 1 for inserted documents and -1 for deleted ones. ORDER BY gives concurrent
-- transactions the same lock order.
CREATE FUNCTION count_entry_terms() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  unused_terms text[];
BEGIN
  WITH counts AS (
    INSERT INTO vocabulary (term, entry_count)
    SELECT term, count(*) * TG_ARGV[0]::integer
    FROM documents, unnest(tsvector_to_array(terms)) AS term GROUP BY term ORDER BY term
    ON CONFLICT (term) DO UPDATE SET entry_count = vocabulary.entry_count + excluded.entry_count
    RETURNING term, entry_count
  )
  SELECT array_agg(term) INTO unused_terms FROM counts WHERE entry_count = 0;
  DELETE FROM vocabulary WHERE term = ANY (unused_terms);
  RETURN NULL;
END $$;

CREATE TRIGGER entry_documents_add_terms AFTER INSERT ON entry_documents
  REFERENCING NEW TABLE AS documents FOR EACH STATEMENT EXECUTE FUNCTION count_entry_terms('1');

CREATE TRIGGER entry_documents_subtract_terms AFTER DELETE ON entry_documents
  REFERENCING OLD TABLE AS documents FOR EACH STATEMENT EXECUTE FUNCTION count_entry_terms('-1');

-- A bulk load with session_replication_role = replica must also maintain the counts.
ALTER TABLE entry_documents
  ENABLE ALWAYS TRIGGER entry_documents_add_terms,
  ENABLE ALWAYS TRIGGER entry_documents_subtract_terms;
