CREATE TYPE code_theme AS ENUM (
  'prioritise_people', 'practise_effectively', 'preserve_safety', 'promote_professionalism_and_trust'
);

-- target_id has no foreign key, because a record outlives its post.
CREATE TABLE cpd_records (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  activity_date date NOT NULL,
  duration_minutes integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
  is_participatory boolean NOT NULL,
  learning text NOT NULL,
  benefit text,
  code_theme code_theme,
  target_type bookmark_target_type,
  target_id uuid,
  -- Stored, because the post's title can be edited between the copy and its erasure.
  is_title_copied boolean NOT NULL DEFAULT false,
  -- The API's CpdEvidence, as of the last write at which the post was available.
  evidence jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((target_type IS NULL) = (target_id IS NULL))
);
CREATE INDEX cpd_records_list_idx ON cpd_records (user_id, activity_date, created_at, id);
CREATE INDEX cpd_records_target_idx ON cpd_records (target_id, user_id) WHERE target_id IS NOT NULL;
