-- Vocabulary counts change at commit, so an open transaction holds none of their rows. A word's count is
-- of documents, and a hashtag's is of active users.
DROP TRIGGER update_search_vocabulary ON profile_terms;
DROP TRIGGER update_search_vocabulary ON listing_search;
DROP TRIGGER update_search_vocabulary ON event_search;
DROP FUNCTION update_search_vocabulary;

-- With document_count in no index, a new count is a heap-only (HOT) update unless it changes the usage level.
DROP INDEX search_vocabulary_completions;
ALTER TABLE search_vocabulary SET (fillfactor = 80),
  ADD usage_level integer GENERATED ALWAYS AS (get_usage_level(document_count)) STORED;
CREATE INDEX search_vocabulary_completions ON search_vocabulary (usage_level, term);

-- The most used terms that start with `prefix`. It walks the usage levels from the top and reads at most
-- 50 terms, so a short prefix costs no more than a long one.
CREATE OR REPLACE FUNCTION list_completions(prefix text, max_count integer) RETURNS SETOF search_vocabulary
LANGUAGE sql STABLE AS $$
  SELECT * FROM (
    SELECT prefixed.* FROM generate_series(8, 0, -1) AS scanned_level
    CROSS JOIN LATERAL (
      SELECT * FROM search_vocabulary
      WHERE usage_level = scanned_level AND term >= prefix AND term < prefix || chr(1114111)
      ORDER BY term LIMIT 50
    ) prefixed
    LIMIT 50
  ) candidate
  ORDER BY document_count DESC, term LIMIT max_count
$$;

CREATE VIEW search_documents AS
SELECT profile_number, terms FROM profile_terms
UNION ALL SELECT profile_number, terms FROM listing_search
UNION ALL SELECT profile_number, terms FROM event_search;

CREATE FUNCTION list_word_terms(terms tsvector) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT term FROM unnest(tsvector_to_array(terms)) AS term WHERE is_vocabulary_term(term) AND term NOT LIKE '#%'
$$;

CREATE FUNCTION list_hashtag_terms(terms tsvector) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT term FROM unnest(tsvector_to_array(terms)) AS term WHERE term LIKE '#%'
$$;

-- What counted_hashtags should hold.
CREATE VIEW expected_hashtags AS
SELECT DISTINCT profile_number, term
FROM search_documents JOIN users USING (profile_number), list_hashtag_terms(terms) AS term WHERE is_active;

-- The hashtags in whose counts each user is included. A trigger, not a foreign key, removes a deleted user's rows.
CREATE TABLE counted_hashtags (
  profile_number integer,
  term text,
  PRIMARY KEY (profile_number, term)
);

-- The lock of replace_postings. Sharing it prevents deadlocks between transactions that change several documents.
CREATE FUNCTION lock_search_index() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('crewfolk_postings'))
$$;

CREATE FUNCTION add_vocabulary_count(counted_term text, delta bigint) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  new_count integer;
BEGIN
  PERFORM lock_search_index();
  INSERT INTO search_vocabulary AS v (term, document_count) VALUES (counted_term, delta)
  ON CONFLICT (term) DO UPDATE SET document_count = v.document_count + delta
  RETURNING document_count INTO new_count;
  IF new_count <= 0 THEN
    DELETE FROM search_vocabulary WHERE term = counted_term;
  END IF;
END $$;

CREATE FUNCTION recount_hashtags(target_number integer) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  expected_terms text[];
  change record;
BEGIN
  -- Taken before the read, which then sees every earlier commit.
  PERFORM lock_search_index();
  expected_terms := ARRAY(SELECT term FROM expected_hashtags WHERE profile_number = target_number);
  FOR change IN
    WITH removed AS (
      DELETE FROM counted_hashtags WHERE profile_number = target_number AND term <> ALL(expected_terms) RETURNING term
    ), added AS (
      INSERT INTO counted_hashtags SELECT target_number, unnest(expected_terms) ON CONFLICT DO NOTHING RETURNING term
    )
    SELECT term, -1 AS delta FROM removed UNION ALL SELECT term, 1 FROM added
  LOOP
    PERFORM add_vocabulary_count(change.term, change.delta);
  END LOOP;
END $$;

-- A row trigger for each table of search_documents.
CREATE FUNCTION update_vocabulary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_vocabulary_count(term, sum(delta)) FROM (
    SELECT *, 1 FROM list_word_terms(NEW.terms) UNION ALL SELECT *, -1 FROM list_word_terms(OLD.terms)
  ) change(term, delta)
  GROUP BY term HAVING sum(delta) <> 0;
  IF ARRAY(SELECT * FROM list_hashtag_terms(OLD.terms)) <> ARRAY(SELECT * FROM list_hashtag_terms(NEW.terms)) THEN
    PERFORM recount_hashtags(coalesce(NEW.profile_number, OLD.profile_number));
  END IF;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER update_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON profile_terms
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_vocabulary();
CREATE CONSTRAINT TRIGGER update_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON listing_search
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_vocabulary();
CREATE CONSTRAINT TRIGGER update_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON event_search
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_vocabulary();

CREATE FUNCTION recount_user_hashtags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_hashtags(NEW.profile_number);
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER recount_user_hashtags AFTER UPDATE ON users
  INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION recount_user_hashtags();

-- What each count lacks. Writers change a count and its documents together, so a delta stays right until it is added.
CREATE VIEW wrong_vocabulary_counts AS
SELECT term, sum(balance) AS delta FROM (
  SELECT term COLLATE "C", 1 AS balance FROM search_documents, list_word_terms(terms) AS term
  UNION ALL SELECT term, 1 FROM counted_hashtags
  UNION ALL SELECT term, -document_count FROM search_vocabulary
) entry
GROUP BY term HAVING sum(balance) <> 0;

-- The users who are missing from, or surplus in, the count of some hashtag.
CREATE VIEW wrong_hashtag_profiles AS
SELECT DISTINCT profile_number FROM (TABLE expected_hashtags UNION ALL TABLE counted_hashtags) entry
GROUP BY profile_number, term HAVING count(*) = 1;

INSERT INTO counted_hashtags TABLE expected_hashtags;
DELETE FROM search_vocabulary WHERE term LIKE '#%';
INSERT INTO search_vocabulary (term, document_count) SELECT term, count(*) FROM counted_hashtags GROUP BY term;
ANALYZE search_vocabulary, counted_hashtags;
