-- The functions with which support agents change content and accounts. remove_listing and remove_event are
-- defined beside their tables. Steps that need the server's code, such as search indexing, run as jobs.

CREATE FUNCTION remove_message(message_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM delete_message(id) FROM messages WHERE id = message_id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No message has the id %', message_id;
  END IF;
END $$;

CREATE FUNCTION remove_work_sample(sample_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  owner_id uuid;
BEGIN
  DELETE FROM work_samples WHERE id = sample_id RETURNING user_id INTO owner_id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No work sample has the id %', sample_id;
  END IF;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', owner_id));
END $$;

CREATE FUNCTION remove_profile_field(user_key text, field_name text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  CASE lower(btrim(field_name))
    WHEN 'avatar' THEN UPDATE users SET avatar_media_id = NULL WHERE id = target_id;
    WHEN 'bio' THEN UPDATE users SET bio = '' WHERE id = target_id;
    WHEN 'city' THEN UPDATE users SET city = NULL WHERE id = target_id;
    WHEN 'display_name' THEN UPDATE users SET display_name = handle WHERE id = target_id;
    WHEN 'hashtags' THEN UPDATE users SET hashtags = '{}' WHERE id = target_id;
    WHEN 'instagram_handle' THEN UPDATE users SET instagram_handle = NULL WHERE id = target_id;
    ELSE RAISE EXCEPTION 'field_name must be avatar, bio, city, display_name, hashtags or instagram_handle, got "%"', field_name;
  END CASE;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', target_id));
END $$;

-- Tells the apps of the user's connections and pending requests that the user was hidden or shown.
CREATE FUNCTION publish_visibility_change(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event('visibility_changed', jsonb_build_object('userId', target_id));
END $$;

CREATE FUNCTION suspend_account(user_key text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE users SET suspended_at = coalesce(suspended_at, now()) WHERE id = target_id;
  DELETE FROM sessions WHERE account_id = (SELECT auth_id FROM users WHERE id = target_id);
  PERFORM publish_visibility_change(target_id);
  -- Open chats reload, as after a deletion request, to drop the user's name and listing cards.
  PERFORM publish_event('participant_deleted', jsonb_build_object('userId', target_id));
END $$;

CREATE FUNCTION restore_account(user_key text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE users SET suspended_at = NULL WHERE id = target_id AND suspended_at IS NOT NULL;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'The account "%" is not suspended', user_key;
  END IF;
  PERFORM publish_visibility_change(target_id);
END $$;

-- For a user who cannot ask in the app, because they are suspended.
CREATE FUNCTION request_account_deletion(user_key text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('request_account_deletion', json_build_object('userId', get_user_id(user_key)));
END $$;

-- iso_date is text, because a cast would read 03/04/2005 by the session's DateStyle.
CREATE FUNCTION correct_date_of_birth(user_key text, iso_date text) RETURNS void LANGUAGE plpgsql AS $$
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

  -- Someone under 18 sees an invitation only from a connection.
  UPDATE notifications n SET is_hidden = true
  WHERE is_minor(iso_date::date) AND n.user_id = target_id AND n.type = 'group_invite'
    AND NOT EXISTS (SELECT FROM connection_edges e WHERE e.user_id = target_id AND e.peer_id = n.actor_id);
  PERFORM publish_event('notifications_changed', jsonb_build_object('userId', target_id));
END $$;
