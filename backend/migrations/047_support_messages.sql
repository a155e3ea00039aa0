CREATE FUNCTION send_support_message(target_id uuid, body text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM insert_message(ensure_support_thread(target_id), NULL, body, gen_random_uuid()::text);
END $$;

CREATE OR REPLACE VIEW waiting_tickets AS
SELECT u.handle, u.display_name, is_minor(u.dob) AS is_minor, get_purge_time(u.deletion_requested_at) AS purge_at,
  ticket.waiting_since, ticket.messages, ticket.last_message_id
FROM (
  SELECT t.support_user_id AS user_id, unanswered.waiting_since, unanswered.messages, unanswered.last_message_id
  FROM threads t
  JOIN LATERAL (
    SELECT min(created_at) AS waiting_since,
      string_agg(coalesce(nullif(body, ''), '[attachment]'), E'\n' ORDER BY created_at) AS messages,
      (array_agg(id ORDER BY created_at DESC))[1] AS last_message_id
    FROM messages
    WHERE thread_id = t.id AND created_at > coalesce(t.support_answered_at, '-infinity')
      AND sender_id IS NOT NULL AND deleted_at IS NULL
  ) unanswered ON unanswered.waiting_since IS NOT NULL
  WHERE t.support_user_id IS NOT NULL
  UNION ALL
  SELECT id, created_at,
    format('[unconfirmed date of birth: %s, given after one under 13]', to_char(claimed_dob, 'YYYY-MM-DD')), NULL
  FROM users WHERE dob IS NULL AND is_active
) ticket
JOIN users u ON u.id = ticket.user_id
ORDER BY (is_minor(u.dob) OR u.deletion_requested_at IS NOT NULL) DESC, ticket.waiting_since;

DROP FUNCTION close_ticket(text), reply_to_ticket(text, text);

-- last_message_id is the newest message that the agent has read. Later ones keep waiting.
CREATE FUNCTION close_ticket(user_key text, last_message_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE threads t SET support_answered_at = greatest(t.support_answered_at, m.created_at)
  FROM messages m WHERE m.id = last_message_id AND m.thread_id = t.id AND t.support_user_id = target_id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'The support thread of "%" has no message with the id %', user_key, last_message_id;
  END IF;
END $$;

-- Without last_message_id, the ticket keeps waiting.
CREATE FUNCTION reply_to_ticket(user_key text, body text, last_message_id uuid DEFAULT NULL) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  trimmed_body text := btrim(coalesce(body, ''), E' \t\r\n');
BEGIN
  IF char_length(trimmed_body) NOT BETWEEN 1 AND 4000 THEN
    RAISE EXCEPTION 'body must have 1 to 4000 characters, got %', char_length(trimmed_body);
  END IF;
  PERFORM send_support_message(get_user_id(user_key), trimmed_body);
  IF last_message_id IS NOT NULL THEN
    PERFORM close_ticket(user_key, last_message_id);
  END IF;
END $$;

-- content_name continues "We removed your", such as 'listing “Drummer”'.
CREATE FUNCTION send_removal_notice(owner_id uuid, content_name text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM send_support_message(
    owner_id, format('We removed your %s. Reply here if you have questions or think this is a mistake.', content_name));
END $$;

CREATE OR REPLACE FUNCTION remove_listing(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  listing listings;
BEGIN
  SELECT * INTO listing FROM listings WHERE id = target_id FOR UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No listing has the id %', target_id;
  END IF;
  PERFORM delete_message(id) FROM messages WHERE listing_id = target_id AND body = '' AND media_id IS NULL;
  -- The other messages stay, so apps reload their threads to drop the card.
  PERFORM publish_event('thread_changed', jsonb_build_object('threadId', thread_id, 'userId', user_id))
  FROM thread_participants WHERE thread_id IN (SELECT thread_id FROM messages WHERE listing_id = target_id);
  UPDATE messages SET listing_id = NULL, changed_at = (advance_thread_clock(thread_id)).changed_at
  WHERE listing_id = target_id;
  -- These outlive their enquiry, which a decline deletes.
  PERFORM hide_notification(id) FROM notifications
  WHERE actor_id = listing.poster_id AND type = 'listing_filled' AND ref_id = target_id;
  DELETE FROM credits WHERE listing_id = target_id;
  DELETE FROM listings WHERE id = target_id;
  PERFORM send_removal_notice(listing.poster_id, format('listing “%s”', listing.title));
END $$;

CREATE OR REPLACE FUNCTION remove_event(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  event events;
BEGIN
  SELECT * INTO event FROM events WHERE id = target_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No event has the id %', target_id;
  END IF;
  IF event.removed_at IS NOT NULL THEN
    RETURN;
  END IF;
  UPDATE events SET removed_at = now() WHERE id = target_id;
  PERFORM cancel_event(target_id);
  -- cancel_event skips an event that has ended, whose notifications must go too.
  UPDATE bookings SET status = 'cancelled' WHERE event_id = target_id AND status = 'booked';
  PERFORM send_removal_notice(event.host_id, format('event “%s”', event.title));
END $$;

CREATE OR REPLACE FUNCTION remove_work_sample(sample_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  sample work_samples;
BEGIN
  DELETE FROM work_samples WHERE id = sample_id RETURNING * INTO sample;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No work sample has the id %', sample_id;
  END IF;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', sample.user_id));
  PERFORM send_removal_notice(sample.user_id, concat('work sample', ' “' || nullif(sample.caption, '') || '”'));
END $$;

CREATE OR REPLACE FUNCTION remove_profile_field(user_key text, field_name text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
  field text := lower(btrim(field_name));
BEGIN
  CASE field
    WHEN 'avatar' THEN UPDATE users SET avatar_media_id = NULL WHERE id = target_id;
    WHEN 'bio' THEN UPDATE users SET bio = '' WHERE id = target_id;
    WHEN 'city' THEN UPDATE users SET city = NULL WHERE id = target_id;
    WHEN 'display_name' THEN UPDATE users SET display_name = handle WHERE id = target_id;
    WHEN 'hashtags' THEN UPDATE users SET hashtags = '{}' WHERE id = target_id;
    WHEN 'instagram_handle' THEN PERFORM revoke_instagram_handle(target_id, 'instagram_removed');
    ELSE RAISE EXCEPTION 'field_name must be avatar, bio, city, display_name, hashtags or instagram_handle, got "%"', field_name;
  END CASE;
  -- revoke_instagram_handle sends its own notification.
  IF field <> 'instagram_handle' THEN
    PERFORM send_removal_notice(target_id, CASE field WHEN 'avatar' THEN 'profile photo' ELSE replace(field, '_', ' ') END);
  END IF;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', target_id));
END $$;
