ALTER TABLE users ADD instagram_confirmed_at timestamptz;
CREATE INDEX ON users (instagram_handle) WHERE instagram_handle IS NOT NULL;
CREATE UNIQUE INDEX users_confirmed_instagram_handle ON users (instagram_handle) WHERE instagram_confirmed_at IS NOT NULL;

-- The line that a user was given to prove a handle, and the post that is being checked for it.
CREATE TABLE instagram_challenges (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  instagram_handle text NOT NULL,
  line text NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '1 day',
  post_url text,
  failure text
);
CREATE INDEX ON instagram_challenges (instagram_handle);

-- Handles that a user can list again only by confirming them.
CREATE TABLE revoked_instagram_handles (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  instagram_handle text,
  PRIMARY KEY (user_id, instagram_handle)
);

-- Serializes the claims and confirmations of one handle.
CREATE FUNCTION lock_instagram_handle(locked_handle text) RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('crewfolk_instagram_handle'), hashtext(locked_handle))
$$;

CREATE FUNCTION revoke_instagram_handle(target_id uuid, notification_type text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  revoked_handle text := (SELECT instagram_handle FROM users WHERE id = target_id FOR NO KEY UPDATE);
BEGIN
  IF revoked_handle IS NULL THEN
    RETURN;
  END IF;
  UPDATE users SET instagram_handle = NULL, instagram_confirmed_at = NULL WHERE id = target_id;
  INSERT INTO revoked_instagram_handles VALUES (target_id, revoked_handle) ON CONFLICT DO NOTHING;
  -- The exact term goes at once; the job rewrites the rest.
  UPDATE profile_terms SET terms = ts_delete(terms, 'i@' || revoked_handle)
  WHERE profile_number = (SELECT profile_number FROM users WHERE id = target_id);
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', target_id));
  PERFORM hide_notification(id) FROM notifications WHERE user_id = target_id AND type = 'instagram_disputed';
  PERFORM create_notification(target_id, notification_type, target_id, NULL, revoked_handle, '0');
  PERFORM publish_event('profile_changed', jsonb_build_object('userId', target_id));
END $$;

-- Gives the user the handle of their challenge, and takes it from everyone else.
CREATE FUNCTION grant_instagram_handle(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  granted_handle text := (SELECT instagram_handle FROM instagram_challenges WHERE user_id = target_id);
BEGIN
  PERFORM lock_instagram_handle(granted_handle);
  DELETE FROM instagram_challenges WHERE user_id = target_id;
  PERFORM revoke_instagram_handle(id, 'instagram_lost')
  FROM (SELECT id FROM users WHERE instagram_handle = granted_handle AND id <> target_id ORDER BY id FOR NO KEY UPDATE) other;
  UPDATE users SET instagram_handle = granted_handle, instagram_confirmed_at = now() WHERE id = target_id;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', target_id));
  PERFORM hide_notification(id) FROM notifications
  WHERE user_id = target_id AND type IN ('instagram_disputed', 'instagram_lost', 'instagram_removed');
  PERFORM publish_event('profile_changed', jsonb_build_object('userId', target_id));
END $$;

-- For support agents, who pass the account and the line as they saw them on Instagram.
CREATE FUNCTION confirm_instagram_handle(user_key text, seen_handle text, seen_line text) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  PERFORM FROM users WHERE id = target_id FOR NO KEY UPDATE;
  PERFORM FROM instagram_challenges
  WHERE user_id = target_id AND instagram_handle = lower(btrim(seen_handle, ' @'))
    AND strpos(lower(seen_line), lower(line)) > 0;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'User "%" has no current line "%" for the Instagram handle "%"', user_key, seen_line, seen_handle;
  END IF;
  PERFORM grant_instagram_handle(target_id);
END $$;

CREATE OR REPLACE FUNCTION remove_profile_field(user_key text, field_name text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  CASE lower(btrim(field_name))
    WHEN 'avatar' THEN UPDATE users SET avatar_media_id = NULL WHERE id = target_id;
    WHEN 'bio' THEN UPDATE users SET bio = '' WHERE id = target_id;
    WHEN 'city' THEN UPDATE users SET city = NULL WHERE id = target_id;
    WHEN 'display_name' THEN UPDATE users SET display_name = handle WHERE id = target_id;
    WHEN 'hashtags' THEN UPDATE users SET hashtags = '{}' WHERE id = target_id;
    WHEN 'instagram_handle' THEN PERFORM revoke_instagram_handle(target_id, 'instagram_removed');
    ELSE RAISE EXCEPTION 'field_name must be avatar, bio, city, display_name, hashtags or instagram_handle, got "%"', field_name;
  END CASE;
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', target_id));
END $$;
