-- Writers hold the search index's lock one at a time, so each now changes all of its terms in one statement.
CREATE FUNCTION split_posting_chunk(chunk posting_chunks) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  half_length integer := get_max_chunk_length() / 2;
  numbers integer[] := ARRAY(SELECT unnest(chunk.profile_numbers) ORDER BY 1);
BEGIN
  UPDATE posting_chunks SET profile_numbers = numbers[:half_length]
  WHERE term = chunk.term AND chunk_start = chunk.chunk_start;
  INSERT INTO posting_chunks VALUES (chunk.term, numbers[half_length + 1], numbers[half_length + 1:]);
END $$;

CREATE OR REPLACE FUNCTION replace_postings(changed_number integer, old_terms text[], new_terms text[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  retained_change_count CONSTANT integer := 10000;
  added text[] := ARRAY(SELECT unnest(new_terms) EXCEPT SELECT unnest(old_terms));
  removed text[] := ARRAY(SELECT unnest(old_terms) EXCEPT SELECT unnest(new_terms));
  changed_chunk posting_chunks;
  last_sequence_number bigint;
BEGIN
  IF added = '{}' AND removed = '{}' THEN
    RETURN;
  END IF;
  -- One writer at a time, so sequence numbers follow commit order. The calling triggers are deferred: a
  -- transaction takes this lock after all its others, and holds it only while it commits.
  PERFORM lock_search_index();

  FOR changed_chunk IN
    INSERT INTO posting_chunks AS chunk
    SELECT changed_term,
      (SELECT coalesce(max(chunk_start), 0) FROM posting_chunks WHERE term = changed_term AND chunk_start <= changed_number),
      CASE WHEN changed_term = ANY(added) THEN ARRAY[changed_number] ELSE '{}' END
    FROM unnest(added || removed) AS changed_term
    ON CONFLICT (term, chunk_start) DO UPDATE
    SET profile_numbers = array_remove(chunk.profile_numbers, changed_number) || excluded.profile_numbers
    RETURNING *
  LOOP
    IF changed_chunk.profile_numbers = '{}' THEN
      DELETE FROM posting_chunks WHERE term = changed_chunk.term AND chunk_start = changed_chunk.chunk_start;
    ELSIF cardinality(changed_chunk.profile_numbers) > get_max_chunk_length() THEN
      PERFORM split_posting_chunk(changed_chunk);
    END IF;
  END LOOP;

  INSERT INTO posting_changes (profile_number, added_terms, removed_terms) VALUES (changed_number, added, removed)
  RETURNING sequence_number INTO last_sequence_number;
  DELETE FROM posting_changes WHERE sequence_number <= last_sequence_number - retained_change_count;
END $$;

DROP FUNCTION add_posting, remove_posting, find_chunk_start;

-- `deltas` maps terms to numbers. NULL, the aggregate of no rows, takes no lock.
CREATE FUNCTION add_vocabulary_counts(deltas jsonb) RETURNS void LANGUAGE plpgsql STRICT AS $$
DECLARE
  counted record;
BEGIN
  PERFORM lock_search_index();
  FOR counted IN
    INSERT INTO search_vocabulary AS v (term, document_count) SELECT key, value::integer FROM jsonb_each(deltas)
    ON CONFLICT (term) DO UPDATE SET document_count = v.document_count + excluded.document_count
    RETURNING term, document_count
  LOOP
    IF counted.document_count <= 0 THEN
      DELETE FROM search_vocabulary WHERE term = counted.term;
    END IF;
  END LOOP;
END $$;

CREATE OR REPLACE FUNCTION recount_hashtags(target_number integer) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  expected_terms text[];
  deltas jsonb;
BEGIN
  -- Taken before the read, which then sees every earlier commit.
  PERFORM lock_search_index();
  expected_terms := ARRAY(SELECT term FROM expected_hashtags WHERE profile_number = target_number);
  WITH removed AS (
    DELETE FROM counted_hashtags WHERE profile_number = target_number AND term <> ALL(expected_terms) RETURNING term
  ), added AS (
    INSERT INTO counted_hashtags SELECT target_number, unnest(expected_terms) ON CONFLICT DO NOTHING RETURNING term
  )
  SELECT jsonb_object_agg(term, delta) INTO deltas
  FROM (SELECT term, -1 FROM removed UNION ALL SELECT term, 1 FROM added) change(term, delta);
  PERFORM add_vocabulary_counts(deltas);
END $$;

CREATE OR REPLACE FUNCTION update_vocabulary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_vocabulary_counts(jsonb_object_agg(term, delta)) FROM (
    SELECT term, sum(delta) AS delta FROM (
      SELECT *, 1 FROM list_word_terms(NEW.terms) UNION ALL SELECT *, -1 FROM list_word_terms(OLD.terms)
    ) change(term, delta)
    GROUP BY term HAVING sum(delta) <> 0
  ) net_change;
  IF ARRAY(SELECT * FROM list_hashtag_terms(OLD.terms)) <> ARRAY(SELECT * FROM list_hashtag_terms(NEW.terms)) THEN
    PERFORM recount_hashtags(coalesce(NEW.profile_number, OLD.profile_number));
  END IF;
  RETURN NULL;
END $$;

DROP FUNCTION add_vocabulary_count;
