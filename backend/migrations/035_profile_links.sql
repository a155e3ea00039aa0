-- Whether /@handle shows the profile in a browser.
ALTER TABLE users ADD is_public boolean NOT NULL DEFAULT false;

-- A handle that a user gave up stays theirs for a time, so that their old links lead to nobody else.
CREATE TABLE reserved_handles (
  handle text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days'
);
CREATE INDEX ON reserved_handles (user_id);
