CREATE TYPE hub_item_type AS ENUM ('research', 'guideline', 'clinical_study', 'other');

CREATE TABLE hub_items (
  id uuid PRIMARY KEY,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  type hub_item_type NOT NULL,
  therapeutic_area text NOT NULL,
  summary text NOT NULL,
  url text,
  state content_state NOT NULL DEFAULT 'visible',
  hidden_by_reports boolean NOT NULL DEFAULT false,
  is_visible boolean GENERATED ALWAYS AS (state = 'visible' AND NOT hidden_by_reports) STORED,
  edited_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX hub_items_list_idx ON hub_items (created_at, id) WHERE is_visible;
CREATE INDEX hub_items_area_idx ON hub_items (therapeutic_area, created_at, id) WHERE is_visible;
CREATE INDEX hub_items_type_idx ON hub_items (type, created_at, id) WHERE is_visible;
CREATE INDEX hub_items_author_idx ON hub_items (author_id, created_at, id);

CREATE VIEW visible_hub_items AS SELECT * FROM hub_items WHERE is_visible;

CREATE TYPE bookmark_target_type AS ENUM ('query', 'databank', 'hub');

-- target_id has no foreign key, because a bookmark outlives its target.
CREATE TABLE bookmarks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type bookmark_target_type NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, target_type, target_id)
);
CREATE INDEX bookmarks_list_idx ON bookmarks (user_id, created_at, id);
