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
  PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_participants (user_id, last_message_at, thread_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sender_id uuid REFERENCES users ON DELETE CASCADE,
  body text NOT NULL CHECK (char_length(body) <= 4000),
  client_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (sender_id, thread_id, client_id)
);
CREATE INDEX ON messages (thread_id, created_at);
CREATE INDEX ON messages (thread_id, changed_at);
