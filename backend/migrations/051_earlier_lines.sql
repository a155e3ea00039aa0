-- Lines that expired and were replaced. One can still be in a bio that Support is yet to check.
ALTER TABLE instagram_challenges ADD earlier_lines text[] NOT NULL DEFAULT '{}';

CREATE OR REPLACE FUNCTION confirm_instagram_handle(user_key text, seen_handle text, seen_line text) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  PERFORM FROM users WHERE id = target_id FOR NO KEY UPDATE;
  PERFORM FROM instagram_challenges
  WHERE user_id = target_id AND instagram_handle = lower(btrim(seen_handle, ' @'))
    AND EXISTS (SELECT FROM unnest(line || earlier_lines) given WHERE strpos(lower(seen_line), lower(given)) > 0);
  IF NOT FOUND THEN
    RAISE EXCEPTION 'User "%" has no current line "%" for the Instagram handle "%"', user_key, seen_line, seen_handle;
  END IF;
  PERFORM grant_instagram_handle(target_id);
END $$;
