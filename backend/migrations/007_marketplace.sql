CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  poster_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('gig', 'service')),
  title text NOT NULL CHECK (char_length(title) <= 80),
  rate_min integer,
  rate_max integer CHECK (rate_min <= rate_max),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'hired')),
  created_at timestamptz NOT NULL DEFAULT now()
);

ALTER TABLE messages ADD listing_id uuid REFERENCES listings ON DELETE SET NULL;
CREATE INDEX ON messages (listing_id) WHERE listing_id IS NOT NULL;
