-- One definition each of the block check, of creating and hiding a notification, and of a minor's invitations.
-- The server, the triggers and psql all call these.

-- A set-returning SQL function, so the planner inlines it as two index probes.
CREATE FUNCTION list_blocks_between(user_id uuid, other_id uuid) RETURNS SETOF blocks LANGUAGE sql STABLE AS $$
  SELECT * FROM blocks WHERE blocker_id = user_id AND blocked_id = other_id
  UNION ALL
  SELECT * FROM blocks WHERE blocker_id = other_id AND blocked_id = user_id
$$;

CREATE OR REPLACE FUNCTION has_block_between(user_id uuid, other_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM list_blocks_between(user_id, other_id));
END $$;

-- Whether the sender has alerted the recipient more than three times in an hour with this type.
CREATE FUNCTION exceeds_alert_limit(recipient_id uuid, notification_type text, sender_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  -- OFFSET 0 keeps the planner off the index on (user_id, type), which holds a row for every follower.
  RETURN EXISTS (
    SELECT FROM (SELECT type, alerted_at FROM notifications WHERE actor_id = sender_id AND user_id = recipient_id OFFSET 0) n
    WHERE type = notification_type AND alerted_at > now() - interval '1 hour' OFFSET 3);
END $$;

-- Creates the notification, or shows the one with the same key again. A repeat within quiet_period does not
-- alert again. With a quiet_period of zero, it always alerts.
CREATE FUNCTION create_notification(
  recipient_id uuid, notification_type text, target_id uuid, sender_id uuid, new_subject text, quiet_period interval
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  quiet_since timestamptz := now() - quiet_period;
  -- These need no answer, so a quiet repeat keeps its position and read state.
  is_informational boolean := notification_type IN ('follow', 'booking');
  notification notifications;
BEGIN
  INSERT INTO notifications AS n (user_id, type, ref_id, actor_id, subject)
  VALUES (recipient_id, notification_type, target_id, sender_id, new_subject)
  ON CONFLICT (user_id, type, ref_id, actor_id) DO UPDATE
  SET subject = new_subject, is_hidden = false,
    is_read = n.is_read AND is_informational AND n.alerted_at > quiet_since,
    created_at = CASE WHEN is_informational AND n.alerted_at > quiet_since THEN n.created_at ELSE now() END,
    alerted_at = CASE WHEN n.alerted_at > quiet_since THEN n.alerted_at ELSE now() END
  RETURNING * INTO notification;

  IF quiet_period = '0'
    OR (notification.alerted_at = now() AND NOT exceeds_alert_limit(recipient_id, notification_type, sender_id))
  THEN
    PERFORM publish_event(
      'notification_created', jsonb_build_object('userId', recipient_id, 'notificationId', notification.id));
  ELSE
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  END IF;
END $$;

CREATE OR REPLACE FUNCTION notify_attendees(target_id uuid, notification_type text, sender_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM create_notification(b.user_id, notification_type, e.id, sender_id, e.title, '0')
  FROM events e JOIN bookings b ON b.event_id = e.id AND b.status = 'booked' WHERE e.id = target_id;
END $$;

-- A user has one notification per thread, which alerts again only after it was read.
-- The caller holds the thread's lock.
CREATE OR REPLACE FUNCTION notify_recipient(thread threads, recipient_id uuid, sender_id uuid) RETURNS void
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
  UPDATE notifications SET actor_id = sender_id, subject = group_name, created_at = now()
  WHERE id = notification.id AND actor_id IS DISTINCT FROM sender_id;
  IF was_unread THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  ELSE
    PERFORM create_notification(recipient_id, notification_type, thread.id, sender_id, group_name, '0');
  END IF;
END $$;

CREATE FUNCTION hide_notification(notification_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  recipient_id uuid;
BEGIN
  UPDATE notifications SET is_hidden = true WHERE id = notification_id AND NOT is_hidden
  RETURNING user_id INTO recipient_id;
  IF FOUND THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  END IF;
END $$;

CREATE OR REPLACE FUNCTION hide_notification(recipient_id uuid, notification_type text, target_id uuid, sender_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hide_notification(id) FROM notifications
  WHERE (user_id, type, ref_id, actor_id) = (recipient_id, notification_type, target_id, sender_id);
END $$;

CREATE OR REPLACE FUNCTION hide_thread_notification(thread_id uuid, recipient_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hide_notification(id) FROM notifications
  WHERE user_id = recipient_id AND type IN ('message', 'support_reply') AND ref_id = thread_id AND NOT is_hidden;
END $$;

-- Someone under 18 sees an invitation only while they are connected with its sender.
CREATE FUNCTION is_invitation_held(invitee_id uuid, inviter_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT is_minor(dob) FROM users WHERE id = invitee_id)
    AND NOT EXISTS (SELECT FROM connection_edges WHERE user_id = invitee_id AND peer_id = inviter_id);
END $$;

DROP FUNCTION hide_held_invitations CASCADE;
CREATE FUNCTION hide_held_invitations(invitee_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hide_notification(id) FROM notifications
  WHERE user_id = invitee_id AND type = 'group_invite' AND NOT is_hidden AND is_invitation_held(user_id, actor_id);
END $$;

CREATE FUNCTION hide_invitations_on_disconnect() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hide_held_invitations(OLD.user_id);
  RETURN NULL;
END $$;
CREATE TRIGGER hide_invitations_on_disconnect AFTER DELETE ON connection_edges
  FOR EACH ROW EXECUTE FUNCTION hide_invitations_on_disconnect();

CREATE OR REPLACE FUNCTION correct_date_of_birth(user_key text, iso_date text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  IF btrim(coalesce(iso_date, '')) !~ '^(19|20)\d\d-\d\d-\d\d$' THEN
    RAISE EXCEPTION 'iso_date must be YYYY-MM-DD, from 1900 on, got "%"', iso_date;
  END IF;
  IF iso_date::date > (now() AT TIME ZONE 'UTC')::date - interval '13 years' THEN
    RAISE EXCEPTION 'A user born on % is under 13', iso_date
      USING HINT = 'If the date is right, call suspend_account and then request_account_deletion.';
  END IF;
  UPDATE users SET dob = iso_date::date WHERE id = target_id;
  PERFORM hide_held_invitations(target_id);
END $$;
