-- The version of the analyser that wrote a row's terms. A job rewrites the rows of earlier versions.
ALTER TABLE profile_terms ADD analyser_version integer NOT NULL DEFAULT 0;
ALTER TABLE listing_search ADD analyser_version integer NOT NULL DEFAULT 0;
ALTER TABLE event_search ADD analyser_version integer NOT NULL DEFAULT 0;
CREATE INDEX ON profile_terms (analyser_version);
CREATE INDEX ON listing_search (analyser_version);
CREATE INDEX ON event_search (analyser_version);

-- What posting_chunks should hold.
CREATE VIEW expected_postings AS
SELECT term COLLATE "C", profile_number
FROM users LEFT JOIN profile_terms USING (profile_number),
  unnest(tsvector_to_array(terms) || list_popularity_terms(is_active, follower_count)) AS term;

-- Postings that are missing, surplus or repeated. Reading it takes no lock.
CREATE VIEW wrong_postings AS
SELECT term, profile_number FROM (
  SELECT *, 1 AS balance FROM expected_postings
  UNION ALL
  SELECT term, unnest(profile_numbers), -1 FROM posting_chunks
) posting
GROUP BY term, profile_number HAVING sum(balance) <> 0;

-- Makes the profile's postings of these terms right, and logs the change for the servers' caches.
CREATE FUNCTION repair_postings(repaired_number integer, wrong_terms text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM replace_postings(repaired_number, wrong_terms, '{}');
  -- The call above looks only in the chunk where the number belongs.
  UPDATE posting_chunks SET profile_numbers = array_remove(profile_numbers, repaired_number)
  WHERE term = ANY(wrong_terms) AND repaired_number = ANY(profile_numbers);
  PERFORM replace_postings(repaired_number, '{}', ARRAY(
    SELECT term COLLATE "default" FROM expected_postings WHERE profile_number = repaired_number AND term = ANY(wrong_terms)));
END $$;
