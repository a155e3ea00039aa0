-- Notifies every server of a change when the transaction commits. `ids` holds identifiers only.
CREATE FUNCTION publish_event(topic text, ids jsonb) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('crewfolk_events', jsonb_build_object('topic', topic, 'ids', ids)::text)
$$;

CREATE FUNCTION is_minor(dob date) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT dob > (now() AT TIME ZONE 'UTC')::date - interval '18 years'
$$;

-- A verified e-mail address or E.164 phone number. It gains a users row when onboarding finishes.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  handle text NOT NULL UNIQUE CHECK (handle ~ '^[a-z0-9_.]{3,30}$'),
  display_name text NOT NULL,
  dob date NOT NULL,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
  city text,
  disciplines text[] NOT NULL CHECK (cardinality(disciplines) > 0),
  hashtags text[] NOT NULL DEFAULT '{}' CHECK (cardinality(hashtags) <= 15),
  instagram_handle text,
  follower_count integer NOT NULL DEFAULT 0,
  connection_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz,
  suspended_at timestamptz,
  is_active boolean NOT NULL GENERATED ALWAYS AS (deletion_requested_at IS NULL AND suspended_at IS NULL) STORED
);

CREATE TABLE sign_in_codes (
  address_hash text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (address_hash);

-- The layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- A trigger, so that a session deleted in psql or by a cascade also closes its sockets.
CREATE FUNCTION publish_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event('session_ended', jsonb_build_object('sessionId', OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER publish_session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION publish_session_ended();
