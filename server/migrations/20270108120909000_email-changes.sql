-- Not unique, so that an unconfirmed request cannot reserve another person's address.
ALTER TABLE users ADD COLUMN pending_email text;

-- A mail job refers to its row by id. code_hash is null until that job generates the code.
ALTER TABLE one_time_codes
  ADD COLUMN id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ALTER COLUMN code_hash DROP NOT NULL;

-- Applies foldApostrophes in src/modules/users/emails.js. A row whose folded email belongs to
-- another account keeps its spelling, which sign-in matches first.
WITH candidates AS (
  SELECT DISTINCT ON (folded_email) id, folded_email
  FROM users, regexp_replace(email, '[\u2018\u2019\u02BC]', '''', 'g') AS folded_email
  WHERE folded_email <> email
  ORDER BY folded_email, created_at, id
)
UPDATE users u SET email = c.folded_email
FROM candidates c
WHERE c.id = u.id AND NOT EXISTS (SELECT FROM users WHERE email = c.folded_email);
