ALTER TABLE sign_in_codes
  ADD length smallint NOT NULL DEFAULT 6,
  -- A keyed hash of the client that requested the code.
  ADD client_hash text NOT NULL DEFAULT '';

-- An address without its +tag and, at Gmail, without its dots. A phone number is returned unchanged.
-- Mail reads an ideographic full stop in a domain as a dot.
CREATE FUNCTION get_mailbox(address text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN address ~ '@(gmail|googlemail)[.。]com$' THEN replace(substring(address FROM '^[^+@]*'), '.', '') || '@gmail.com'
    ELSE regexp_replace(replace(address, '。', '.'), '^([^+@]+)\+[^@]*@', '\1@')
  END
$$;
-- Not unique, because aliases that have already joined keep their accounts.
CREATE INDEX ON accounts (get_mailbox(address));

-- Locks the address's mailbox until the transaction ends, and returns it.
CREATE FUNCTION lock_mailbox(address text) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('mailbox'), hashtext(get_mailbox(address)));
  RETURN get_mailbox(address);
END $$;

-- For support agents. It ends the user's sessions, since the old address may be in other hands.
CREATE FUNCTION change_sign_in_address(user_key text, new_address text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
  target_account_id uuid := (SELECT auth_id FROM users WHERE id = target_id);
  -- Invisible characters arrive with text that is copied from a chat or a contact card.
  typed_address text := lower(btrim(normalize(
    regexp_replace(coalesce(new_address, ''), '[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]', '', 'g'), NFKC), E' \t\r\n'));
  clean_address text := CASE WHEN typed_address LIKE '%@%' THEN typed_address ELSE translate(typed_address, ' ()-.', '') END;
  owner_handle text;
BEGIN
  IF clean_address !~ '^(\+[1-9][0-9]{7,14}|[^\s@<>:,;]+@[^\s@<>:,;.]+(\.[^\s@<>:,;.]+)+)$' THEN
    RAISE EXCEPTION 'new_address must be an e-mail address or a phone number with its + and country code, got "%"', new_address;
  END IF;
  PERFORM lock_mailbox(clean_address);
  SELECT u.handle INTO owner_handle FROM accounts a JOIN users u ON u.auth_id = a.id
  WHERE get_mailbox(a.address) = get_mailbox(clean_address) AND u.id <> target_id;
  IF FOUND THEN
    RAISE EXCEPTION 'The user "%" already signs in with "%" or an alias of it', owner_handle, clean_address;
  END IF;

  -- Someone who has tried the new address has an account there without a profile.
  DELETE FROM accounts WHERE address = clean_address AND id <> target_account_id;
  UPDATE accounts SET address = clean_address WHERE id = target_account_id;
  DELETE FROM sessions WHERE account_id = target_account_id;
END $$;
