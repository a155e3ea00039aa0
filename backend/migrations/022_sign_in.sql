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
  calling_code text;
  national_number text;
  valid_lengths int4range;
  owner_handle text;
BEGIN
  IF clean_address !~ '^(\+[1-9][0-9]{6,15}|[^\s@<>:,;]+@[^\s@<>:,;.]+(\.[^\s@<>:,;.]+)+)$'
    OR clean_address ~ '^\.|\.[.@]|[]["()\\]' THEN
    RAISE EXCEPTION 'new_address must be an e-mail address or a phone number with its + and country code, got "%"', new_address;
  END IF;

  IF clean_address NOT LIKE '%@%' THEN
    -- The shortest and longest mobile number of each calling code, from libphonenumber's metadata.
    SELECT code, substr(clean_address, length(code) + 2), int4range(min_length, max_length, '[]')
    INTO calling_code, national_number, valid_lengths
    FROM (VALUES
      (4, 5, '290'), (4, 7, '683 690'), (5, 5, '247 500 682'), (5, 7, '677'), (5, 9, '27'), (6, 6, '298 299 672 681 687'),
      (6, 7, '688'), (6, 9, '376 508'), (6, 10, '358'),
      (7, 7, '238 239 246 248 269 291 297 501 592 597 673 674 676 678 679 680 691 692 960'),
      (7, 8, '241 372 507 599 961'), (7, 9, '220 231 243 252 354 423'), (7, 10, '95 685'), (7, 13, '43'),
      (8, 8, '45 47 53 65 216 222 223 226 227 228 230 232 235 236 253 257 266 267 268 350 356 357 370 371'),
      (8, 8, '373 374 378 382 383 386 389 502 503 504 505 506 509 591 598 670 675 686 689 852 853 965 968 973'),
      (8, 8, '974 975 976 993'), (8, 9, '359 377 385 387 855'), (8, 10, '64 381'),
      (9, 9, '32 33 34 36 40 41 46 48 51 56 61 66 84 93 94 211 212 213 218 221 224 233 237 240'),
      (9, 9, '242 244 245 249 250 251 254 255 256 258 260 261 262 263 264 265 351 352 353 355 375 380 420 421'),
      (9, 9, '590 593 594 595 596 886 962 963 966 967 970 971 972 992 994 995 996 998'), (9, 10, '39 60 82 856'),
      (9, 11, '31'), (9, 12, '62'), (10, 10, '1 7 20 30 44 52 57 58 63 81 90 91 92 98 225 229 234 850 880 964 977'),
      (10, 11, '49 54 55'), (11, 11, '86')
    ) plan (min_length, max_length, codes), unnest(string_to_array(codes, ' ')) code
    WHERE starts_with(clean_address, '+' || code);
    -- A leading 0 is a trunk prefix, which E.164 omits, except in Côte d'Ivoire, Benin, Gabon and Congo.
    IF calling_code NOT IN ('225', '229', '241', '242') THEN
      national_number := ltrim(national_number, '0');
    END IF;
    clean_address := '+' || calling_code || national_number;
    -- An Indian landline number is as long as a mobile one.
    IF calling_code IS NULL OR NOT valid_lengths @> length(national_number) OR clean_address ~ '^\+91[1-5]' THEN
      RAISE EXCEPTION 'new_address must be a mobile number with a known country code and that country''s number of digits, got "%"', new_address;
    END IF;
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
