CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('direct', 'group', 'support')),
  -- The two users of a direct thread, lower id first.
  first_user_id uuid REFERENCES users ON DELETE SET NULL,
  second_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The latest changed_at of its messages. It advances under this row's lock, in commit order.
  changed_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id)
);
CREATE INDEX ON threads (second_user_id);

CREATE TABLE thread_participants (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept per participant, so that one index orders a user's threads.
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Messages created up to this time are read.
  read_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- Capped at 100, the contract's MAX_BADGE_COUNT.
  unread_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_participants (user_id, last_message_at, thread_id);
CREATE INDEX ON thread_participants (user_id) WHERE unread_count > 0;

-- Set for an attachment, which only that thread's participants can download.
ALTER TABLE media ADD thread_id uuid REFERENCES threads ON DELETE CASCADE;
CREATE INDEX ON media (thread_id) WHERE thread_id IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- NULL is Crewfolk support in a support thread, and a deleted user in any other.
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  body text NOT NULL CHECK (char_length(body) <= 4000),
  media_id uuid REFERENCES media,
  client_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (sender_id, thread_id, client_id)
);
CREATE INDEX ON messages (thread_id, created_at);
CREATE INDEX ON messages (thread_id, changed_at);
CREATE INDEX ON messages (thread_id, created_at) WHERE media_id IS NOT NULL;
CREATE INDEX ON messages (media_id) WHERE media_id IS NOT NULL;
CREATE TRIGGER release_media AFTER UPDATE OF media_id OR DELETE ON messages
  FOR EACH ROW WHEN (OLD.media_id IS NOT NULL) EXECUTE FUNCTION release_media('media_id');
