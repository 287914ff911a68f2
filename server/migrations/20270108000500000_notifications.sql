CREATE TYPE notification_kind AS ENUM ('reply', 'accepted', 'verification', 'report_outcome');

-- Rows hold no names or titles, and outlive their targets: reads join what is still visible.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind notification_kind NOT NULL,
  outcome text,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  reply_id uuid,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX notifications_list_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT read;

CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform device_platform NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
