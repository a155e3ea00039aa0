CREATE TABLE muted_notification_types (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  PRIMARY KEY (user_id, type)
);

-- A muted notification is kept, as read, so that a request or an invitation can still be answered from it.
CREATE FUNCTION mark_muted_notification_read() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_read := EXISTS (SELECT FROM muted_notification_types WHERE user_id = NEW.user_id AND type = NEW.type);
  RETURN NEW;
END $$;
CREATE TRIGGER mark_muted_notification_read BEFORE INSERT OR UPDATE OF is_read ON notifications
  FOR EACH ROW WHEN (NOT NEW.is_read) EXECUTE FUNCTION mark_muted_notification_read();

-- Once this is set, some of the user's rows may be gone, so the deletion can no longer be cancelled.
ALTER TABLE users ADD purge_started_at timestamptz;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE FUNCTION skip_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RETURN NULL;
END $$;
-- Without this, a purge would rewrite the user's row once per follower, each time slower than the last.
CREATE TRIGGER skip_purged_user_counts BEFORE UPDATE OF follower_count, connection_count ON users
  FOR EACH ROW WHEN (OLD.purge_started_at IS NOT NULL) EXECUTE FUNCTION skip_row_change();

CREATE INDEX ON sessions (expires_at);

-- The clean-up checks each upload once. After that, release_media deletes it with its last reference.
ALTER TABLE media ADD is_usage_checked boolean NOT NULL DEFAULT false;
CREATE INDEX ON media (created_at) WHERE NOT is_usage_checked;

-- Erases up to max_count of the user's messages in one of their threads, and returns the ids. A group keeps
-- an empty placeholder for each. Unlike delete_message, it recounts unread messages once per batch.
CREATE FUNCTION erase_messages(target_id uuid, max_count integer) RETURNS SETOF uuid LANGUAGE plpgsql AS $$
DECLARE
  next_thread_id uuid := (SELECT thread_id FROM messages WHERE sender_id = target_id ORDER BY thread_id LIMIT 1);
  thread threads;
  message_ids uuid[];
BEGIN
  IF next_thread_id IS NULL THEN
    RETURN;
  END IF;
  thread := advance_thread_clock(next_thread_id);
  message_ids := ARRAY(SELECT id FROM messages WHERE sender_id = target_id AND thread_id = thread.id LIMIT max_count);

  IF thread.type = 'group' THEN
    -- Each message gets a changed_at of its own, so that catch-up pages skip none.
    UPDATE messages m
    SET sender_id = NULL, body = '', media_id = NULL, listing_id = NULL, client_id = m.id,
      deleted_at = thread.changed_at, changed_at = thread.changed_at + batch.ordinality * interval '1 ms'
    FROM unnest(message_ids) WITH ORDINALITY AS batch(id) WHERE m.id = batch.id;
    UPDATE threads SET changed_at = changed_at + cardinality(message_ids) * interval '1 ms' WHERE id = thread.id;
  ELSE
    DELETE FROM messages WHERE id = ANY(message_ids);
  END IF;

  PERFORM recount_unread_messages(thread, user_id)
  FROM thread_participants WHERE thread_id = thread.id AND unread_count > 0;
  RETURN QUERY SELECT unnest(message_ids);
END $$;
