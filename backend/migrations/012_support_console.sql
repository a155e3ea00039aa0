-- The views and functions that support agents use in psql. docs/support.md shows each.

-- 28 days is the contract's PURGE_DELAY_DAYS.
CREATE FUNCTION get_purge_time(deletion_requested_at timestamptz) RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT deletion_requested_at + 28 * interval '24 hours'
$$;

CREATE VIEW waiting_tickets AS
SELECT u.handle, u.display_name, is_minor(u.dob) AS is_minor, get_purge_time(u.deletion_requested_at) AS purge_at,
  unanswered.waiting_since, unanswered.messages
FROM threads t
JOIN users u ON u.id = t.support_user_id
JOIN LATERAL (
  SELECT min(created_at) AS waiting_since,
    string_agg(coalesce(nullif(body, ''), '[attachment]'), E'\n' ORDER BY created_at) AS messages
  FROM messages
  WHERE thread_id = t.id AND created_at > coalesce(t.support_answered_at, '-infinity')
    AND sender_id IS NOT NULL AND deleted_at IS NULL
) unanswered ON unanswered.waiting_since IS NOT NULL
WHERE t.support_user_id IS NOT NULL
ORDER BY (is_minor(u.dob) OR u.deletion_requested_at IS NOT NULL) DESC, unanswered.waiting_since;

-- file_path is relative to MEDIA_DIR.
CREATE VIEW ticket_messages AS
SELECT u.handle, m.created_at, CASE WHEN m.sender_id IS NULL THEN 'support' ELSE 'user' END AS author, m.body,
  media.name AS file_name, left(media.id::text, 2) || '/' || media.id AS file_path, m.id
FROM threads t
JOIN users u ON u.id = t.support_user_id
JOIN messages m ON m.thread_id = t.id AND m.deleted_at IS NULL
LEFT JOIN media ON media.id = m.media_id
ORDER BY u.handle, m.created_at;

-- The purge of either party erases the report, so purge_at is the earlier of the two.
CREATE VIEW open_reports AS
SELECT r.id, r.created_at, urgency.involves_minor, urgency.purge_at, r.reason, r.details,
  reporter.handle AS reporter, reported.handle AS reported, reported.suspended_at IS NOT NULL AS is_suspended,
  (SELECT count(*) FROM reports WHERE reported_user_id = reported.id) AS report_count,
  r.target_type, r.target_id, jsonb_pretty(r.snapshot) AS snapshot,
  (SELECT string_agg(label || ': ' || build_media_url(media_id), E'\n' ORDER BY label)
   FROM report_files WHERE report_id = r.id) AS files
FROM reports r
JOIN users reporter ON reporter.id = r.reporter_id
JOIN users reported ON reported.id = r.reported_user_id
CROSS JOIN LATERAL (
  SELECT is_minor(reporter.dob) OR is_minor(reported.dob) OR r.reason = 'child_safety' AS involves_minor,
    get_purge_time(least(reporter.deletion_requested_at, reported.deletion_requested_at)) AS purge_at
) urgency
WHERE r.status = 'open'
ORDER BY (urgency.involves_minor OR urgency.purge_at IS NOT NULL) DESC, r.created_at;

-- user_key is a handle, with or without its @, or a sign-in address.
CREATE FUNCTION get_user_id(user_key text) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
  normalized_key text := ltrim(lower(btrim(user_key)), '@');
  user_id uuid := coalesce(
    (SELECT id FROM users WHERE handle = normalized_key),
    (SELECT u.id FROM accounts a JOIN users u ON u.auth_id = a.id WHERE a.address = normalized_key));
BEGIN
  IF user_id IS NULL THEN
    RAISE EXCEPTION 'No user has the handle or address "%"', user_key;
  END IF;
  RETURN user_id;
END $$;

-- Returns the id of the user's support thread. The server calls it too.
CREATE FUNCTION ensure_support_thread(target_id uuid) RETURNS uuid LANGUAGE plpgsql AS $$
BEGIN
  WITH thread AS (
    INSERT INTO threads (type, support_user_id) VALUES ('support', target_id) ON CONFLICT DO NOTHING RETURNING id
  )
  INSERT INTO thread_participants (thread_id, user_id) SELECT id, target_id FROM thread;
  RETURN (SELECT id FROM threads WHERE support_user_id = target_id);
END $$;

CREATE FUNCTION close_ticket(user_key text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE threads SET support_answered_at = changed_at WHERE support_user_id = target_id;
END $$;

CREATE FUNCTION reply_to_ticket(user_key text, body text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  trimmed_body text := btrim(coalesce(body, ''), E' \t\r\n');
BEGIN
  IF char_length(trimmed_body) NOT BETWEEN 1 AND 4000 THEN
    RAISE EXCEPTION 'body must have 1 to 4000 characters, got %', char_length(trimmed_body);
  END IF;
  PERFORM insert_message(ensure_support_thread(get_user_id(user_key)), NULL, trimmed_body, gen_random_uuid()::text);
  PERFORM close_ticket(user_key);
END $$;

CREATE FUNCTION resolve_report(report_id uuid, note text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reports SET status = 'resolved', resolution = note, resolved_at = now()
  WHERE id = report_id AND status = 'open';
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No open report has the id %', report_id;
  END IF;
END $$;
