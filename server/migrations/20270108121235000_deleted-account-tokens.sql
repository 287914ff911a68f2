-- The session token hashes of deleted accounts, with no user id. They distinguish a deletion from
-- an expired session, after which the app retains drafts.
CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
