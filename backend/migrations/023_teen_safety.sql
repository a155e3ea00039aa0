-- Mailboxes that gave a date of birth under 13 and have not joined since. The date is not stored.
CREATE TABLE age_refusals (
  mailbox_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON age_refusals (expires_at);

-- A date given after such a refusal is only claimed: dob stays NULL until support confirms or corrects it.
ALTER TABLE users
  ALTER dob DROP NOT NULL,
  ADD claimed_dob date,
  ADD CHECK (dob IS NOT NULL OR claimed_dob IS NOT NULL);
CREATE INDEX ON users (created_at) WHERE dob IS NULL;

-- An unknown age counts as under 18, so every teen protection applies to it.
CREATE OR REPLACE FUNCTION is_minor(dob date) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT coalesce(dob > (now() AT TIME ZONE 'UTC')::date - interval '18 years', true)
$$;

CREATE FUNCTION confirm_date_of_birth(user_key text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE users SET dob = claimed_dob WHERE id = target_id AND dob IS NULL;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'The date of birth of "%" is not awaiting confirmation', user_key;
  END IF;
END $$;

CREATE OR REPLACE VIEW waiting_tickets AS
SELECT u.handle, u.display_name, is_minor(u.dob) AS is_minor, get_purge_time(u.deletion_requested_at) AS purge_at,
  ticket.waiting_since, ticket.messages
FROM (
  SELECT t.support_user_id AS user_id, unanswered.waiting_since, unanswered.messages
  FROM threads t
  JOIN LATERAL (
    SELECT min(created_at) AS waiting_since,
      string_agg(coalesce(nullif(body, ''), '[attachment]'), E'\n' ORDER BY created_at) AS messages
    FROM messages
    WHERE thread_id = t.id AND created_at > coalesce(t.support_answered_at, '-infinity')
      AND sender_id IS NOT NULL AND deleted_at IS NULL
  ) unanswered ON unanswered.waiting_since IS NOT NULL
  WHERE t.support_user_id IS NOT NULL
  UNION ALL
  SELECT id, created_at,
    format('[unconfirmed date of birth: %s, given after one under 13]', to_char(claimed_dob, 'YYYY-MM-DD'))
  FROM users WHERE dob IS NULL AND is_active
) ticket
JOIN users u ON u.id = ticket.user_id
ORDER BY (is_minor(u.dob) OR u.deletion_requested_at IS NOT NULL) DESC, ticket.waiting_since;

-- The rules for names are the server's code, so a job applies them to the stored ones.
SELECT graphile_worker.add_job('repair_profiles', priority => -1) WHERE EXISTS (SELECT FROM users);
