CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, created_at, follower_id);
CREATE INDEX ON follows (follower_id, created_at, followee_id);

-- Triggers maintain the counters, so they stay right when rows go by cascade.
CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET follower_count = follower_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.followee_id, OLD.followee_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_follower_count AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follower_count();

-- One row per request. Closed rows stay, because they count toward the daily limit.
CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn', 'ended')),
  note text CHECK (char_length(note) <= 200),
  found_under text,
  created_at timestamptz NOT NULL DEFAULT now(),
  responded_at timestamptz,
  -- Set by a decline: the requester cannot send another request before this time.
  can_request_at timestamptz,
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
  WHERE status IN ('pending', 'accepted');
CREATE INDEX ON connections (requester_id, created_at);
CREATE INDEX ON connections (addressee_id, requester_id, can_request_at);
CREATE INDEX ON connections (requester_id, created_at, addressee_id) WHERE status = 'pending';
CREATE INDEX ON connections (addressee_id, created_at, requester_id) WHERE status = 'pending';

-- Each accepted connection in both directions, so that lists and mutual counts are index scans.
CREATE TABLE connection_edges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  peer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (peer_id, user_id)
);
CREATE INDEX ON connection_edges (user_id, created_at, peer_id);

CREATE FUNCTION update_connection_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET connection_count = connection_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_connection_count AFTER INSERT OR DELETE ON connection_edges
  FOR EACH ROW EXECUTE FUNCTION update_connection_count();

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocked_id, blocker_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  ref_id uuid NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  subject text,
  is_read boolean NOT NULL DEFAULT false,
  -- A retracted notification is hidden, not deleted, so that repeating it sends no second alert.
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  alerted_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (user_id, type, ref_id, actor_id)
);
CREATE INDEX ON notifications (user_id, created_at, id) WHERE NOT is_hidden;
CREATE INDEX ON notifications (user_id, created_at) WHERE NOT is_hidden AND NOT is_read;
CREATE INDEX ON notifications (actor_id, user_id);
