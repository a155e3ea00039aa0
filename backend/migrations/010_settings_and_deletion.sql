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

CREATE INDEX ON sessions (expires_at);

-- The clean-up checks each upload once. After that, release_media deletes it with its last reference.
ALTER TABLE media ADD is_usage_checked boolean NOT NULL DEFAULT false;
CREATE INDEX ON media (created_at) WHERE NOT is_usage_checked;

-- For the purge. A group keeps an empty placeholder without a sender; any other thread keeps nothing.
CREATE FUNCTION erase_message(message_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM delete_message(message_id);
  DELETE FROM messages m USING threads t WHERE m.id = message_id AND t.id = m.thread_id AND t.type <> 'group';
  UPDATE messages SET sender_id = NULL, client_id = id WHERE id = message_id;
END $$;
