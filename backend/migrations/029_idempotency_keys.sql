-- The record that each clientId created. record_id has no foreign key, so that a retry cannot bring back a
-- record that was deleted meanwhile.
CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  scope text NOT NULL,
  client_id text NOT NULL,
  record_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, scope, client_id)
);
CREATE INDEX ON idempotency_keys (created_at);

-- Counts a poster's open listings without reading their closed ones.
CREATE INDEX ON listings (poster_id) WHERE status = 'open';
