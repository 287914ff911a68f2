-- Removes case, accents, spacing and punctuation. Unlike fold_user_text, which serves search, it
-- removes all punctuation and keeps U+202D and U+202E, which reorder the displayed letters.
CREATE FUNCTION fold_name(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    lower(unaccent('unaccent', normalize(input, NFKD))),
    '[\s!-/:-@\[-`{-~\u00AD\u00B7\u02BB\u02BC\u0300-\u036F\u2000-\u202C\u202F-\u206F\uFEFF]', '', 'g'
  );

ALTER TABLE users
  ADD COLUMN registration_checked_at timestamptz(3),
  ADD COLUMN is_name_being_checked boolean NOT NULL GENERATED ALWAYS AS (
    status = 'verified' AND fold_name(name) <> fold_name(coalesce(verified_name, name))
  ) STORED;

-- applied_at is the earliest possible approval time of a user who has no applicant_approved event.
UPDATE users u
SET registration_checked_at = coalesce(
  (SELECT max(created_at) FROM audit_events WHERE target_id = u.id AND action = 'applicant_approved'),
  applied_at
)
WHERE status IN ('verified', 'suspended');

CREATE OR REPLACE VIEW author_profiles AS
  SELECT id, json_build_object(
    'id', id, 'name', name, 'profession', profession, 'specialty', specialty,
    'isVerified', status = 'verified' AND NOT is_name_being_checked,
    'isNameBeingChecked', is_name_being_checked
  ) AS profile
  FROM users;
