CREATE TABLE shortlists (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  -- When it was created or last saved to.
  used_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON shortlists (owner_id, used_at, id);
CREATE INDEX ON shortlists (group_id) WHERE group_id IS NOT NULL;

CREATE TABLE shortlist_people (
  shortlist_id uuid REFERENCES shortlists ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The shortlist's owner, repeated so that one probe says whether a card is saved.
  owner_id uuid NOT NULL,
  note text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (shortlist_id, user_id)
);
CREATE INDEX ON shortlist_people (owner_id, user_id);
CREATE INDEX ON shortlist_people (user_id);

-- The narrowest crafts that the profile shows, for its card. The analyser writes them.
ALTER TABLE users ADD craft_ids text[] NOT NULL DEFAULT '{}';
