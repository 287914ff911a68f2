-- Timestamps have millisecond precision, like JavaScript's Date, so that cursors round-trip.

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TYPE profession AS ENUM ('doctor', 'nurse', 'pharmacist', 'allied_health', 'other');
CREATE TYPE regulator AS ENUM ('gmc', 'nmc', 'gphc', 'hcpc', 'other');
CREATE TYPE care_setting AS ENUM ('primary', 'secondary', 'both');
CREATE TYPE user_status AS ENUM ('pending', 'verified', 'rejected', 'suspended');
CREATE TYPE user_role AS ENUM ('member', 'moderator');

-- Removes what people type inconsistently in a name or a number: case, accents, spaces,
-- punctuation and invisible characters.
CREATE FUNCTION fold_user_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    lower(unaccent('unaccent', normalize(input, NFKD))),
    '[\s''.,\u200B-\u200F\u202A-\u202E\u2060\uFEFF-]', '', 'g'
  );

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  verified_name text,
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text NOT NULL,
  profession profession NOT NULL,
  regulator regulator NOT NULL,
  regulator_name text,
  registration_number text NOT NULL,
  care_setting care_setting NOT NULL,
  specialty text NOT NULL,
  status user_status NOT NULL DEFAULT 'pending',
  role user_role NOT NULL DEFAULT 'member',
  reject_reason text,
  suspension_reason text,
  application_version integer NOT NULL DEFAULT 1,
  push_replies boolean NOT NULL DEFAULT true,
  push_accepted boolean NOT NULL DEFAULT true,
  disclaimer_accepted_at timestamptz(3) NOT NULL DEFAULT now(),
  applied_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  search_text text GENERATED ALWAYS AS (
    fold_user_text(name) || ' ' || fold_user_text(coalesce(nullif(verified_name, name), ''))
      || ' ' || fold_user_text(email) || ' ' || lower(registration_number)
  ) STORED
);

-- The regulator 'other' covers several registers, whose numbers can coincide.
CREATE UNIQUE INDEX users_registration_key ON users (regulator, registration_number)
  WHERE status IN ('verified', 'suspended') AND regulator <> 'other';
CREATE INDEX users_registration_number_idx ON users (registration_number);
CREATE INDEX users_pending_idx ON users (applied_at, id) WHERE status = 'pending';
CREATE INDEX users_created_at_idx ON users (created_at, id);
CREATE INDEX users_search_idx ON users USING gin (search_text gin_trgm_ops);

-- All that remains of an account that was deleted while suspended.
CREATE TABLE suspended_registrations (
  regulator regulator NOT NULL,
  registration_number text NOT NULL,
  PRIMARY KEY (regulator, registration_number)
);

-- Everything that members may see of another member.
CREATE VIEW author_profiles AS
  SELECT id, json_build_object(
    'id', id, 'name', name, 'profession', profession, 'specialty', specialty,
    'isVerified', status = 'verified'
  ) AS profile
  FROM users;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id);
