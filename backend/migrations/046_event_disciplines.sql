ALTER TABLE events ADD disciplines text[] NOT NULL DEFAULT '{}';

-- An upcoming event stays under the disciplines that it is indexed under, until its host edits them.
UPDATE events e
SET disciplines = ARRAY(SELECT substr(term, 3) FROM unnest(tsvector_to_array(s.terms)) term WHERE term LIKE 'd:%')
FROM event_search s WHERE s.id = e.id;
