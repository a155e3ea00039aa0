ALTER TABLE sign_in_codes ADD device_key text NOT NULL DEFAULT '';
