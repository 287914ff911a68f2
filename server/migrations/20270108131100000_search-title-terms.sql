-- A GIN index stores no weights, so a match in titles and tags (weight A) needs its own index.
CREATE INDEX entry_documents_title_terms_idx ON entry_documents USING gin (ts_filter(terms, '{a}'))
  WITH (gin_pending_list_limit = 512);
CREATE INDEX query_documents_title_terms_idx ON query_documents USING gin (ts_filter(terms, '{a}'))
  WITH (gin_pending_list_limit = 512);

ANALYZE entry_documents, query_documents;
