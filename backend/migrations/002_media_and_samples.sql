CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- NULL for the image of an Instagram preview, which several users can share.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  has_thumbnail boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (owner_id);

CREATE FUNCTION enqueue_media_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_media_files', json_build_object('mediaId', OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_media_file_deletion AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION enqueue_media_file_deletion();

-- Foreign keys decide what "unused" means, so a new column that references media needs no change here.
CREATE FUNCTION delete_media_if_unused(media_id uuid) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  DELETE FROM media WHERE id = media_id;
EXCEPTION WHEN foreign_key_violation THEN
  NULL;
END $$;

-- The trigger's arguments name the table's columns that reference media.
CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM delete_media_if_unused((to_jsonb(OLD) ->> column_name)::uuid)
  FROM unnest(TG_ARGV) AS column_name
  WHERE to_jsonb(OLD) ->> column_name IS DISTINCT FROM to_jsonb(NEW) ->> column_name;
  RETURN NULL;
END $$;

CREATE FUNCTION build_media_url(media_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT '/media/' || media_id
$$;
CREATE FUNCTION build_thumbnail_url(media_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT '/media/' || media_id || '/thumbnail'
$$;

ALTER TABLE users ADD avatar_media_id uuid REFERENCES media;
CREATE INDEX ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
CREATE TRIGGER release_media AFTER UPDATE OF avatar_media_id ON users
  FOR EACH ROW EXECUTE FUNCTION release_media('avatar_media_id');

-- An expiring cache with one row per post, however many samples link to it.
CREATE TABLE instagram_previews (
  -- A shortcode, or 'share:' and a share token that is not resolved yet.
  post_key text PRIMARY KEY,
  url text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('post', 'reel')),
  status text NOT NULL DEFAULT 'unavailable' CHECK (status IN ('pending', 'ready', 'unavailable')),
  caption text,
  author_handle text,
  image_media_id uuid REFERENCES media,
  -- When a fetch was last enqueued, and when one last succeeded.
  requested_at timestamptz NOT NULL DEFAULT '-infinity',
  fetched_at timestamptz
);
CREATE INDEX ON instagram_previews (image_media_id) WHERE image_media_id IS NOT NULL;
CREATE INDEX ON instagram_previews (fetched_at) WHERE fetched_at IS NOT NULL;
CREATE TRIGGER release_media AFTER UPDATE OF image_media_id OR DELETE ON instagram_previews
  FOR EACH ROW EXECUTE FUNCTION release_media('image_media_id');

-- Resolved share links, so that pasting or searching for one again reaches its post.
CREATE TABLE instagram_share_links (
  share_key text PRIMARY KEY,
  post_key text NOT NULL REFERENCES instagram_previews ON DELETE CASCADE
);
CREATE INDEX ON instagram_share_links (post_key);

-- One row, shared by all servers.
CREATE TABLE instagram_circuit_breaker (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  paused_until timestamptz NOT NULL DEFAULT '-infinity',
  login_wall_keys text[] NOT NULL DEFAULT '{}'
);
INSERT INTO instagram_circuit_breaker DEFAULT VALUES;

CREATE TABLE work_samples (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'instagram_link', 'file')),
  media_id uuid UNIQUE REFERENCES media,
  cover_media_id uuid REFERENCES media,
  post_key text REFERENCES instagram_previews,
  post_url text,
  caption text,
  position integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (post_key, user_id),
  CHECK ((kind = 'instagram_link') = (post_key IS NOT NULL) AND (post_key IS NULL) = (media_id IS NOT NULL))
);
CREATE INDEX ON work_samples (user_id, position);
CREATE INDEX ON work_samples (cover_media_id) WHERE cover_media_id IS NOT NULL;
CREATE TRIGGER release_media AFTER UPDATE OF cover_media_id OR DELETE ON work_samples
  FOR EACH ROW EXECUTE FUNCTION release_media('media_id', 'cover_media_id');

CREATE FUNCTION release_preview() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for a transaction that is adding the same post; the DELETE then sees its sample.
  PERFORM FROM instagram_previews WHERE post_key = OLD.post_key FOR UPDATE;
  DELETE FROM instagram_previews
  WHERE post_key = OLD.post_key AND NOT EXISTS (SELECT FROM work_samples WHERE post_key = OLD.post_key);
  RETURN NULL;
END $$;
CREATE TRIGGER release_preview AFTER UPDATE OF post_key OR DELETE ON work_samples
  FOR EACH ROW WHEN (OLD.post_key IS NOT NULL) EXECUTE FUNCTION release_preview();
