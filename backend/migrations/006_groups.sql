CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 60),
  cover_media_id uuid REFERENCES media,
  members_can_invite boolean NOT NULL DEFAULT false,
  members_can_upload boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);
CREATE INDEX ON groups (owner_id);

-- A group's active members are exactly the participants of its thread.
ALTER TABLE threads ADD group_id uuid UNIQUE REFERENCES groups ON DELETE CASCADE;
