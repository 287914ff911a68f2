-- No foreign keys: deleting an account or a target must not change the log.
CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX audit_events_list_idx ON audit_events (created_at, id);
CREATE INDEX audit_events_target_idx ON audit_events (target_id);
CREATE INDEX audit_events_moderator_idx ON audit_events (moderator_id);

-- A moderator's reason is free text that can name the user, so it is deleted with their account.
CREATE TABLE audit_reasons (
  audit_event_id uuid PRIMARY KEY REFERENCES audit_events,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL
);
CREATE INDEX audit_reasons_user_idx ON audit_reasons (user_id);

CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();

CREATE TRIGGER audit_reasons_append_only BEFORE UPDATE OR TRUNCATE ON audit_reasons
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();
