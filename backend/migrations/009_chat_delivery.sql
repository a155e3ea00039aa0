-- Chat's writes are functions, so that a send takes one round trip and psql follows the same rules as the server.

CREATE FUNCTION has_block_between(user_id uuid, other_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((user_id, other_id), (other_id, user_id)));
END $$;

-- A block hides messages and files in groups only; a direct thread keeps its history.
CREATE FUNCTION can_see_sender(thread_type text, viewer_id uuid, sender_id uuid) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT thread_type <> 'group' OR NOT has_block_between(viewer_id, sender_id)
$$;

CREATE FUNCTION is_thread_writable(thread threads) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN thread.type <> 'direct' OR EXISTS (
    SELECT FROM connection_edges e
    WHERE e.user_id = thread.first_user_id AND e.peer_id = thread.second_user_id
      AND (SELECT is_active FROM users WHERE id = e.user_id)
      AND (SELECT is_active FROM users WHERE id = e.peer_id));
END $$;

-- Returns the error code that stops the user from posting to the thread, or NULL. Uploads and sends both use it.
CREATE FUNCTION find_posting_error(thread threads, sender_id uuid, has_attachment boolean) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM thread_participants WHERE thread_id = thread.id AND user_id = sender_id) THEN
    RETURN 'not_participant';
  ELSIF NOT is_thread_writable(thread) THEN
    RETURN 'not_connected';
  ELSIF has_attachment AND EXISTS (
    SELECT FROM groups WHERE id = thread.group_id AND NOT members_can_upload AND owner_id <> sender_id
  ) THEN
    RETURN 'uploads_disabled';
  END IF;
  RETURN NULL;
END $$;

-- A user has one notification per thread, which alerts again only after it was read.
-- The caller holds the thread's lock.
CREATE FUNCTION notify_recipient(thread threads, recipient_id uuid, sender_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  notification_type text := CASE thread.type WHEN 'support' THEN 'support_reply' ELSE 'message' END;
  notification notifications;
  was_unread boolean;
  group_name text;
BEGIN
  SELECT * INTO notification FROM notifications
  WHERE user_id = recipient_id AND type = notification_type AND ref_id = thread.id;
  was_unread := FOUND AND NOT notification.is_read AND NOT notification.is_hidden;
  IF was_unread AND notification.actor_id IS NOT DISTINCT FROM sender_id THEN
    RETURN;
  END IF;

  SELECT name INTO group_name FROM groups WHERE id = thread.group_id;
  IF notification.id IS NULL THEN
    INSERT INTO notifications (user_id, type, ref_id, actor_id, subject)
    VALUES (recipient_id, notification_type, thread.id, sender_id, group_name) RETURNING * INTO notification;
  ELSE
    UPDATE notifications
    SET actor_id = sender_id, subject = group_name, is_read = false, is_hidden = false, created_at = now()
    WHERE id = notification.id;
  END IF;

  IF was_unread THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  ELSE
    PERFORM publish_event(
      'notification_created', jsonb_build_object('userId', recipient_id, 'notificationId', notification.id));
  END IF;
END $$;

CREATE FUNCTION hide_thread_notification(thread_id uuid, recipient_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET is_hidden = true
  WHERE user_id = recipient_id AND type IN ('message', 'support_reply') AND ref_id = thread_id AND NOT is_hidden;
  IF FOUND THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  END IF;
END $$;

-- Also hides the thread's notification when nothing is unread. The caller holds the thread's lock.
CREATE FUNCTION recount_unread_messages(thread threads, reader_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  remaining_count integer;
BEGIN
  UPDATE thread_participants p SET unread_count = (
    SELECT count(*) FROM (
      SELECT FROM messages m
      WHERE m.thread_id = thread.id AND m.created_at > p.read_at AND m.deleted_at IS NULL
        AND m.sender_id IS DISTINCT FROM reader_id AND can_see_sender(thread.type, reader_id, m.sender_id)
      ORDER BY m.created_at LIMIT 100) unread)
  WHERE p.thread_id = thread.id AND p.user_id = reader_id
  RETURNING unread_count INTO remaining_count;
  IF remaining_count = 0 THEN
    PERFORM hide_thread_notification(thread.id, reader_id);
  END IF;
END $$;

-- Locks the thread and gives it a later changed_at. Changes are stamped with that value, so their
-- timestamps follow commit order and `since` skips none.
CREATE FUNCTION advance_thread_clock(thread_id uuid) RETURNS threads LANGUAGE plpgsql AS $$
DECLARE
  thread threads;
BEGIN
  UPDATE threads SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 ms')
  WHERE id = thread_id RETURNING * INTO STRICT thread;
  RETURN thread;
END $$;

-- Stores and publishes a message without checking permissions.
CREATE FUNCTION insert_message(
  thread_id uuid, sender_id uuid, body text, client_id text, media_id uuid DEFAULT NULL, listing_id uuid DEFAULT NULL
) RETURNS messages LANGUAGE plpgsql AS $$
DECLARE
  thread threads := advance_thread_clock(thread_id);
  message messages;
  recipient_id uuid;
BEGIN
  INSERT INTO messages (thread_id, sender_id, body, client_id, media_id, listing_id, created_at, changed_at)
  VALUES (thread_id, sender_id, body, client_id, media_id, listing_id, thread.changed_at, thread.changed_at)
  RETURNING * INTO message;
  PERFORM publish_event('message_created', jsonb_build_object('threadId', thread.id, 'messageId', message.id));

  -- A message from the outbox can follow others that its sender has not read yet.
  UPDATE thread_participants p
  SET last_message_at = message.created_at,
    read_at = CASE WHEN unread_count = 0 THEN message.created_at ELSE read_at END
  WHERE p.thread_id = thread.id AND p.user_id = sender_id;

  FOR recipient_id IN
    UPDATE thread_participants p SET last_message_at = message.created_at, unread_count = least(unread_count + 1, 100)
    WHERE p.thread_id = thread.id AND p.user_id IS DISTINCT FROM sender_id
      AND can_see_sender(thread.type, p.user_id, sender_id)
    RETURNING p.user_id
  LOOP
    PERFORM notify_recipient(thread, recipient_id, sender_id);
  END LOOP;
  RETURN message;
END $$;

-- Inserts a user's message or returns an error code. A repeated client_id returns the stored message.
CREATE FUNCTION send_message(
  thread_id uuid, sender_id uuid, body text, client_id text, media_id uuid, listing_id uuid,
  OUT message messages, OUT error_code text
) LANGUAGE plpgsql AS $$
#variable_conflict use_variable
DECLARE
  thread threads;
BEGIN
  -- Whatever revokes access takes this lock too, so the checks below hold until commit.
  SELECT * INTO thread FROM threads t WHERE t.id = thread_id FOR NO KEY UPDATE;
  error_code := find_posting_error(thread, sender_id, media_id IS NOT NULL);
  IF error_code = 'not_participant' THEN
    RETURN;
  END IF;

  SELECT * INTO message FROM messages m
  WHERE m.sender_id = sender_id AND m.thread_id = thread_id AND m.client_id = client_id;
  IF FOUND THEN
    -- A retry succeeds even if the sender has lost the permission to post since the first attempt.
    error_code := NULL;
    RETURN;
  END IF;

  IF error_code IS NOT NULL THEN
    RETURN;
  ELSIF media_id IS NOT NULL AND NOT is_own_attachment(media_id, sender_id, thread) THEN
    error_code := 'invalid_attachment';
  ELSIF listing_id IS NOT NULL AND NOT can_see_listing(sender_id, listing_id) THEN
    error_code := 'invalid_listing';
  ELSE
    message := insert_message(thread_id, sender_id, body, client_id, media_id, listing_id);
  END IF;
END $$;

CREATE FUNCTION is_own_attachment(media_id uuid, user_id uuid, thread threads) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT EXISTS (SELECT FROM media WHERE id = media_id AND owner_id = user_id AND thread_id = thread.id)
$$;

CREATE FUNCTION can_see_listing(viewer_id uuid, listing_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM listings l JOIN users poster ON poster.id = l.poster_id
    WHERE l.id = listing_id AND poster.is_active AND NOT has_block_between(viewer_id, poster.id));
END $$;

-- Blanks and publishes a message without checking permissions. The row stays, so catch-up carries the deletion.
CREATE FUNCTION delete_message(id uuid) RETURNS void LANGUAGE plpgsql AS $$
#variable_conflict use_variable
DECLARE
  thread_id uuid := (SELECT m.thread_id FROM messages m WHERE m.id = id AND m.deleted_at IS NULL);
  thread threads;
BEGIN
  IF thread_id IS NULL THEN
    RETURN;
  END IF;
  thread := advance_thread_clock(thread_id);
  UPDATE messages m
  SET body = '', media_id = NULL, listing_id = NULL, deleted_at = thread.changed_at, changed_at = thread.changed_at
  WHERE m.id = id;
  PERFORM publish_event('message_deleted', jsonb_build_object('threadId', thread_id, 'messageId', id));
  PERFORM recount_unread_messages(thread, p.user_id)
  FROM thread_participants p WHERE p.thread_id = thread_id AND p.unread_count > 0;
END $$;

-- A token belongs to the session that registered it, so signing out removes it.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL
);
CREATE INDEX ON push_tokens (session_id);
CREATE INDEX ON push_tokens (user_id);
