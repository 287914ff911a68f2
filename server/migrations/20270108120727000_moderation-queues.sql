ALTER TABLE reports
  ADD is_urgent boolean GENERATED ALWAYS AS (reason IN ('patient_details', 'unsafe_advice')) STORED,
  -- Stays true when the reporter changes reason, so that a target's open reports alert once.
  ADD is_alert_sent boolean NOT NULL DEFAULT false;

-- One row for each target that has an open report.
CREATE VIEW report_cases AS
  SELECT target_type, target_id, target_author_id, bool_or(is_urgent) AS is_urgent,
    min(created_at) AS first_reported_at
  FROM reports WHERE state = 'open'
  GROUP BY target_type, target_id, target_author_id;

-- Values at the time of the action. They are null in the events of format version 1.
ALTER TABLE audit_events
  ADD author_id uuid,
  ADD query_id uuid,
  ADD report_reason text,
  ADD category_name text,
  ADD previous_category_name text;

CREATE INDEX users_moderators_idx ON users (id) WHERE role = 'moderator';
CREATE INDEX users_registration_checks_idx
  ON users ((NOT is_name_being_checked), registration_checked_at, id) WHERE status = 'verified';

-- Appends the registration as a member's card shows it, such as gmc7000006. CASE replaces a cast
-- from the enum to text, which is not immutable and so cannot be indexed.
CREATE FUNCTION build_member_search_text(
  search_text text, regulator regulator, regulator_name text, registration_number text
) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN search_text || ' ' || CASE regulator
    WHEN 'gmc' THEN 'gmc' WHEN 'nmc' THEN 'nmc' WHEN 'gphc' THEN 'gphc' WHEN 'hcpc' THEN 'hcpc'
    ELSE fold_user_text(coalesce(regulator_name, ''))
  END || lower(registration_number);

DROP INDEX users_search_idx;
CREATE INDEX users_search_idx ON users USING gin (
  build_member_search_text(search_text, regulator, regulator_name, registration_number) gin_trgm_ops
);

CREATE FUNCTION copy_entry_category() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE queries SET category_id = NEW.category_id WHERE id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER data_bank_entries_copy_category AFTER UPDATE OF category_id ON data_bank_entries
  FOR EACH ROW WHEN (OLD.category_id IS DISTINCT FROM NEW.category_id)
  EXECUTE FUNCTION copy_entry_category();

-- Clears the references to a category that no moderator can edit: those of removed queries, and
-- those of source queries whose entry was recategorised in format version 1.
CREATE FUNCTION release_category() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE data_bank_entries e SET category_id = NULL
  FROM queries q
  WHERE e.category_id = OLD.id AND NOT e.is_source_visible AND q.id = e.id AND q.state = 'removed';

  UPDATE queries SET category_id = NULL WHERE category_id = OLD.id AND state = 'removed';

  UPDATE queries q SET category_id = e.category_id
  FROM data_bank_entries e
  WHERE q.category_id = OLD.id AND e.id = q.id AND e.category_id <> OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER categories_release BEFORE DELETE ON categories
  FOR EACH ROW EXECUTE FUNCTION release_category();
