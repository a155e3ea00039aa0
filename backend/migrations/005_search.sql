-- The folded words of the name and handle, for filtering a user's own lists.
ALTER TABLE users ADD search_name text NOT NULL DEFAULT '';

CREATE FUNCTION get_popularity(follower_count integer) RETURNS smallint LANGUAGE sql IMMUTABLE AS $$
  SELECT floor(log(2, follower_count + 1))::smallint
$$;

-- Bands follow the result order (popularity descending, then id) and grow geometrically. A common term
-- fills a page from a small early band, and a rare one passes through all of them cheaply. Users
-- without followers are split by id, so a new community gets the same effect.
CREATE FUNCTION get_search_band(popularity smallint, user_id uuid) RETURNS smallint LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN popularity > 0 THEN least(greatest((16 - popularity) / 2, 0), 6)
    WHEN user_id < '00100000-0000-0000-0000-000000000000' THEN 7
    WHEN user_id < '00800000-0000-0000-0000-000000000000' THEN 8
    WHEN user_id < '04000000-0000-0000-0000-000000000000' THEN 9
    WHEN user_id < '20000000-0000-0000-0000-000000000000' THEN 10
    ELSE 11
  END::smallint
$$;

-- One row per user. The analyser writes `terms` in the transaction that changes the profile.
CREATE TABLE user_search (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  band smallint NOT NULL,
  popularity smallint NOT NULL,
  terms tsvector NOT NULL,
  PRIMARY KEY (user_id, band)
) PARTITION BY LIST (band);

DO $$ BEGIN
  FOR band IN 0..11 LOOP
    EXECUTE format('CREATE TABLE user_search_%s PARTITION OF user_search FOR VALUES IN (%s)', band, band);
  END LOOP;
END $$;
CREATE INDEX user_search_terms ON user_search USING gin (terms) WITH (fastupdate = off);

CREATE FUNCTION update_search_popularity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A row changes band as a DELETE and an INSERT. Its terms stay, so the vocabulary trigger is told to skip it.
  PERFORM set_config('crewfolk.is_changing_band', 'on', true);
  UPDATE user_search
  SET popularity = get_popularity(NEW.follower_count), band = get_search_band(get_popularity(NEW.follower_count), NEW.id)
  WHERE user_id = NEW.id;
  PERFORM set_config('crewfolk.is_changing_band', 'off', true);
  RETURN NULL;
END $$;
CREATE TRIGGER update_search_popularity AFTER UPDATE OF follower_count ON users FOR EACH ROW
  WHEN (get_popularity(OLD.follower_count) <> get_popularity(NEW.follower_count))
  EXECUTE FUNCTION update_search_popularity();

-- How many documents use each word, hashtag, craft and location. analyser/terms.ts explains the prefixes.
CREATE TABLE search_vocabulary (
  term text COLLATE "C" PRIMARY KEY,
  document_count integer NOT NULL
);

CREATE FUNCTION is_vocabulary_term(term text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT term LIKE ANY('{w:%,l:%,#%,c:%,in:%,x:%,xl:%}')
$$;

CREATE FUNCTION get_stem(word text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce((ts_lexize('pg_catalog.english_stem', word))[1], word)
$$;

-- The word and each of its one-letter deletions. Two words one edit apart share one of these.
CREATE FUNCTION list_deletions(word text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  deletions text[] := ARRAY[word];
BEGIN
  FOR letter_index IN 1..char_length(word) LOOP
    deletions := deletions || overlay(word PLACING '' FROM letter_index FOR 1);
  END LOOP;
  RETURN deletions;
END $$;

CREATE INDEX ON search_vocabulary (get_stem(substr(term, 3))) WHERE term LIKE 'w:%';
CREATE INDEX search_vocabulary_deletions ON search_vocabulary USING gin (list_deletions(substr(term, 3)))
  WITH (fastupdate = off) WHERE term LIKE 'w:%';

CREATE FUNCTION get_usage_level(document_count integer) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT width_bucket(document_count, '{3, 10, 30, 100, 300, 1000, 3000, 10000}'::integer[])
$$;
CREATE INDEX ON search_vocabulary (get_usage_level(document_count), term);

-- The most used terms that start with `prefix`. It walks the usage levels from the top and reads at most
-- 50 terms, so a short prefix costs no more than a long one.
CREATE FUNCTION list_completions(prefix text, max_count integer) RETURNS SETOF search_vocabulary
LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    SELECT prefixed.* FROM generate_series(8, 0, -1) AS usage_level
    CROSS JOIN LATERAL (
      SELECT * FROM search_vocabulary
      WHERE get_usage_level(document_count) = usage_level AND term >= prefix AND term < prefix || chr(1114111)
      ORDER BY term LIMIT 50
    ) prefixed
    LIMIT 50
  ) candidate
  ORDER BY document_count DESC, term LIMIT max_count
$$;

-- A row trigger for any table that has a `terms` column.
CREATE FUNCTION update_search_vocabulary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_vocabulary AS v (term, document_count)
  SELECT term, sum(delta) FROM (
    SELECT unnest(tsvector_to_array(NEW.terms)), 1 UNION ALL SELECT unnest(tsvector_to_array(OLD.terms)), -1
  ) change(term, delta)
  WHERE is_vocabulary_term(term) GROUP BY term HAVING sum(delta) <> 0
  ORDER BY term -- A fixed lock order prevents deadlocks between edits.
  ON CONFLICT (term) DO UPDATE SET document_count = v.document_count + excluded.document_count;

  DELETE FROM search_vocabulary WHERE term = ANY(tsvector_to_array(OLD.terms)) AND document_count <= 0;
  RETURN NULL;
END $$;
CREATE TRIGGER update_search_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON user_search
  FOR EACH ROW WHEN (current_setting('crewfolk.is_changing_band', true) IS DISTINCT FROM 'on')
  EXECUTE FUNCTION update_search_vocabulary();
