-- A post without a row has revision 1. A query and its entry have the same id, and so share a row.
-- The table is separate so that renaming a category or an author rewrites no wide, indexed rows.
-- post_id has no foreign key: a deleted post's id can be created again, and its revision must grow.
CREATE TABLE post_revisions (
  post_id uuid PRIMARY KEY,
  revision integer NOT NULL
) WITH (fillfactor = 80);

-- ORDER BY gives concurrent callers the same lock order.
CREATE FUNCTION increment_post_revisions(post_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO post_revisions (post_id, revision)
  SELECT DISTINCT id, 2 FROM unnest(post_ids) AS id ORDER BY id
  ON CONFLICT (post_id) DO UPDATE SET revision = post_revisions.revision + 1;
END $$;

-- post.changed goes to every socket when is_broadcast is true, and otherwise to the query's watchers.
CREATE FUNCTION record_post_change(post_id uuid, is_broadcast boolean) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM increment_post_revisions(ARRAY[post_id]);
  PERFORM publish_realtime_event(
    'post.changed', json_build_object('postId', post_id, 'isBroadcast', is_broadcast)
  );
END $$;

-- Broadcasts a removal, a restoration, an erasure after a removal, and a deletion (NEW is null).
CREATE FUNCTION record_query_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_post_change(OLD.id, (OLD.is_visible AND NEW.is_visible) IS NOT TRUE);
  RETURN NULL;
END $$;

CREATE TRIGGER queries_record_update AFTER UPDATE ON queries
  FOR EACH ROW WHEN (
    (OLD.title, OLD.body, OLD.category_id, OLD.condition_tags, OLD.care_setting, OLD.state,
      OLD.is_visible, OLD.reply_count)
    IS DISTINCT FROM
    (NEW.title, NEW.body, NEW.category_id, NEW.condition_tags, NEW.care_setting, NEW.state,
      NEW.is_visible, NEW.reply_count)
  ) EXECUTE FUNCTION record_query_change();

CREATE TRIGGER queries_record_delete AFTER DELETE ON queries
  FOR EACH ROW EXECUTE FUNCTION record_query_change();

CREATE FUNCTION record_reply_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_post_change(OLD.query_id, (OLD.is_visible AND NEW.is_visible) IS NOT TRUE);
  RETURN NULL;
END $$;

-- An insert needs no trigger, because it changes queries.reply_count.
CREATE TRIGGER replies_record_update AFTER UPDATE ON replies
  FOR EACH ROW WHEN (
    (OLD.body, OLD.accepted, OLD.is_visible) IS DISTINCT FROM (NEW.body, NEW.accepted, NEW.is_visible)
  ) EXECUTE FUNCTION record_reply_change();

CREATE TRIGGER replies_record_delete AFTER DELETE ON replies
  FOR EACH ROW EXECUTE FUNCTION record_reply_change();

CREATE FUNCTION record_endorsement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_post_change(query_id, false)
  FROM replies WHERE id = coalesce(NEW.reply_id, OLD.reply_id);
  RETURN NULL;
END $$;

CREATE TRIGGER endorsements_record_change AFTER INSERT OR UPDATE OR DELETE ON endorsements
  FOR EACH ROW EXECUTE FUNCTION record_endorsement_change();

CREATE FUNCTION broadcast_post_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_post_change(OLD.id, true);
  RETURN NULL;
END $$;

-- The text and is_source_visible change only with the query or the accepted reply.
CREATE TRIGGER data_bank_entries_record_update AFTER UPDATE ON data_bank_entries
  FOR EACH ROW WHEN ((OLD.category_id, OLD.hidden) IS DISTINCT FROM (NEW.category_id, NEW.hidden))
  EXECUTE FUNCTION broadcast_post_change();

CREATE TRIGGER hub_items_record_update AFTER UPDATE ON hub_items
  FOR EACH ROW WHEN (
    (OLD.title, OLD.type, OLD.therapeutic_area, OLD.summary, OLD.url, OLD.is_visible)
    IS DISTINCT FROM
    (NEW.title, NEW.type, NEW.therapeutic_area, NEW.summary, NEW.url, NEW.is_visible)
  ) EXECUTE FUNCTION broadcast_post_change();

CREATE TRIGGER hub_items_record_delete AFTER DELETE ON hub_items
  FOR EACH ROW EXECUTE FUNCTION broadcast_post_change();

-- An endorser's profession and status determine the endorsement counts.
CREATE FUNCTION record_author_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM increment_post_revisions(ARRAY(
    SELECT id FROM queries WHERE author_id = OLD.id
    UNION ALL SELECT id FROM hub_items WHERE author_id = OLD.id
    UNION ALL SELECT query_id FROM replies WHERE author_id = OLD.id
    UNION ALL SELECT r.query_id FROM endorsements e JOIN replies r ON r.id = e.reply_id
      WHERE e.user_id = OLD.id
  ));
  RETURN OLD;
END $$;

CREATE TRIGGER users_record_update AFTER UPDATE ON users
  FOR EACH ROW WHEN (
    (OLD.name, OLD.verified_name, OLD.profession, OLD.regulator, OLD.specialty, OLD.status)
    IS DISTINCT FROM
    (NEW.name, NEW.verified_name, NEW.profession, NEW.regulator, NEW.specialty, NEW.status)
  ) EXECUTE FUNCTION record_author_change();

-- BEFORE, because the foreign keys then set author_id to null.
CREATE TRIGGER users_record_delete BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION record_author_change();

CREATE FUNCTION record_category_rename() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM increment_post_revisions(ARRAY(
    SELECT id FROM queries WHERE category_id = OLD.id
    UNION ALL SELECT id FROM data_bank_entries WHERE category_id = OLD.id
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER categories_record_rename AFTER UPDATE ON categories
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION record_category_rename();

CREATE FUNCTION publish_categories_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event('categories.changed', '{}');
  RETURN NULL;
END $$;

CREATE TRIGGER categories_publish_changed AFTER INSERT OR UPDATE OR DELETE ON categories
  FOR EACH ROW EXECUTE FUNCTION publish_categories_changed();
