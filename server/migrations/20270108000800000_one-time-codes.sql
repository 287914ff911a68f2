CREATE TYPE one_time_code_purpose AS ENUM ('email_confirmation', 'password_reset');

CREATE TABLE one_time_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose one_time_code_purpose NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
