-- version counts the author's edits, as replies.version does.
ALTER TABLE queries ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE hub_items ADD COLUMN version integer NOT NULL DEFAULT 1;

CREATE OR REPLACE VIEW visible_queries AS SELECT * FROM queries WHERE is_visible;
CREATE OR REPLACE VIEW visible_hub_items AS SELECT * FROM hub_items WHERE is_visible;

-- An endorsement with created_at before edited_at refers to a previous version of the reply.
DELETE FROM endorsements e USING replies r WHERE r.id = e.reply_id AND e.created_at < r.edited_at;
