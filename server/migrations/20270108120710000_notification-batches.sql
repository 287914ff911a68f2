-- Notifications for a large audience wait here until a job inserts them. The job deletes the row
-- in the same transaction, so a repeated job notifies no recipient twice.
CREATE TABLE notification_batches (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notification json NOT NULL,
  recipient_ids uuid[] NOT NULL
);

-- EXTERNAL skips compression, which cannot shrink random UUIDs.
ALTER TABLE notification_batches ALTER recipient_ids SET STORAGE EXTERNAL;
