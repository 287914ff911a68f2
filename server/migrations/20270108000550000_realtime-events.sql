-- Triggers publish these events, so that every write is covered, cascades and operator commands
-- included. PostgreSQL delivers them on commit, and merges identical ones within a transaction.
CREATE FUNCTION publish_realtime_event(event_type text, data json) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('realtime_events', json_build_object('type', event_type, 'data', data)::text)
$$;

CREATE FUNCTION publish_notification_created() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event(
    'notification.created', json_build_object('userId', NEW.user_id, 'notificationId', NEW.id)
  );
  RETURN NULL;
END $$;

CREATE TRIGGER notifications_publish_created AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION publish_notification_created();

CREATE FUNCTION publish_unread_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event('unread.count', json_build_object('userId', NEW.user_id));
  RETURN NULL;
END $$;

CREATE TRIGGER notifications_publish_unread_count AFTER UPDATE OF read ON notifications
  FOR EACH ROW EXECUTE FUNCTION publish_unread_count();

CREATE FUNCTION publish_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event(
    'session.ended', json_build_object('userId', OLD.user_id, 'sessionId', OLD.id)
  );
  RETURN NULL;
END $$;

CREATE TRIGGER sessions_publish_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION publish_session_ended();

CREATE FUNCTION publish_user_unverified() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_realtime_event('user.unverified', json_build_object('userId', OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER users_publish_unverified AFTER UPDATE OF status ON users
  FOR EACH ROW WHEN (OLD.status = 'verified' AND NEW.status <> 'verified')
  EXECUTE FUNCTION publish_user_unverified();
