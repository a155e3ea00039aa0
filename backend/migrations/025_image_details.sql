-- thumb_hash is NULL for a picture that has only its `thumbnail` size so far; a job writes the others.
ALTER TABLE media
  ADD width integer,
  ADD height integer,
  ADD thumb_hash text,
  ADD background_color text,
  ADD poster_media_id uuid REFERENCES media;

-- Covering, so that a card's tiles need no heap pages.
CREATE UNIQUE INDEX media_thumb_hashes ON media (id) INCLUDE (thumb_hash) WHERE thumb_hash IS NOT NULL;

CREATE INDEX ON media (poster_media_id) WHERE poster_media_id IS NOT NULL;
CREATE TRIGGER release_media AFTER DELETE ON media
  FOR EACH ROW WHEN (OLD.poster_media_id IS NOT NULL) EXECUTE FUNCTION release_media('poster_media_id');

CREATE FUNCTION build_image_url(media_id uuid, size text) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT '/media/' || media_id || '/' || size
$$;
