CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 60),
  cover_media_id uuid REFERENCES media,
  members_can_invite boolean NOT NULL DEFAULT false,
  members_can_upload boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A deleted group has no members or invitations. A scheduled job removes its other rows and its files.
  deleted_at timestamptz
);
CREATE INDEX ON groups (owner_id);
CREATE INDEX ON groups (cover_media_id) WHERE cover_media_id IS NOT NULL;
CREATE INDEX ON groups (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE TRIGGER release_media AFTER UPDATE OF cover_media_id OR DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION release_media('cover_media_id');

-- A group outlives a former owner, whose uploads cannot be deleted while a cover references one.
CREATE FUNCTION clear_uploaded_group_covers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET cover_media_id = NULL WHERE cover_media_id IN (SELECT id FROM media WHERE owner_id = OLD.id);
  RETURN OLD;
END $$;
CREATE TRIGGER clear_uploaded_group_covers BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION clear_uploaded_group_covers();

-- A group's active members are exactly the participants of its thread.
ALTER TABLE threads ADD group_id uuid UNIQUE REFERENCES groups ON DELETE CASCADE;

-- Everyone who has joined. A member's role follows from groups.owner_id.
CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'removed', 'left')),
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  -- When status last changed, which for an active member is when they joined.
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id, status, updated_at, group_id);
CREATE INDEX ON group_members (invited_by) WHERE invited_by IS NOT NULL;

-- One row per inviter, so that what members see of an invitee never depends on which row the invitee sees.
CREATE TABLE group_invitations (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_declined boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (group_id, invitee_id, inviter_id)
);
CREATE INDEX ON group_invitations (invitee_id, inviter_id);
CREATE INDEX ON group_invitations (inviter_id, group_id);

-- Someone under 18 sees an invitation only while they are connected with its sender.
CREATE FUNCTION hide_held_invitations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET is_hidden = true
  WHERE user_id = OLD.user_id AND actor_id = OLD.peer_id AND type = 'group_invite' AND NOT is_hidden
    AND (SELECT is_minor(dob) FROM users WHERE id = OLD.user_id);
  IF FOUND THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', OLD.user_id));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER hide_held_invitations AFTER DELETE ON connection_edges
  FOR EACH ROW EXECUTE FUNCTION hide_held_invitations();

CREATE TABLE ideas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  is_pinned boolean NOT NULL DEFAULT false,
  -- Ideas and tasks are listed by section, the highest first.
  section integer NOT NULL GENERATED ALWAYS AS (is_pinned::integer) STORED,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON ideas (group_id, section, created_at, id);
CREATE INDEX ON ideas (author_id);

-- A task belongs to the group: any member edits it, and it records no author.
CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) <= 120),
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  due_date date,
  status text NOT NULL DEFAULT 'todo' CHECK (status IN ('todo', 'doing', 'done')),
  section integer NOT NULL GENERATED ALWAYS AS (CASE status WHEN 'todo' THEN 2 WHEN 'doing' THEN 1 ELSE 0 END) STORED,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON tasks (group_id, section, created_at, id);
CREATE INDEX ON tasks (assignee_id, group_id) WHERE assignee_id IS NOT NULL;
