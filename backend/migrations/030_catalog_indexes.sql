-- Replaces the time bands of listings and events with ordinary indexes. Dropping `band` drops its partial indexes.
DROP TABLE catalog_clock;
DROP FUNCTION get_catalog_band;
SELECT graphile_worker.complete_jobs(ARRAY(
  SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'advance_catalog_bands'));

-- A missing end is unbounded. With neither end the range is NULL, which overlaps nothing.
CREATE FUNCTION build_rate_range(rate_min integer, rate_max integer) RETURNS int4range LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN coalesce(rate_min, rate_max) IS NOT NULL THEN int4range(rate_min, rate_max, '[]') END
$$;

-- An entry repeats its author's profile number and the filtered columns, so that a search reads one table.
ALTER TABLE listing_search DROP band,
  ADD profile_number integer, ADD kind text, ADD is_remote boolean, ADD currency text, ADD rates int4range;
UPDATE listing_search entry
SET (profile_number, kind, is_remote, currency, rates) =
  (u.profile_number, l.kind, l.is_remote, l.currency, build_rate_range(l.rate_min, l.rate_max))
FROM listings l JOIN users u ON u.id = l.poster_id WHERE l.id = entry.id;
ALTER TABLE listing_search ALTER profile_number SET NOT NULL, ALTER kind SET NOT NULL,
  ALTER is_remote SET NOT NULL, ALTER currency SET NOT NULL;

CREATE INDEX ON listing_search USING gin (terms) WITH (fastupdate = off);
CREATE INDEX ON listing_search (sort_at, id);
CREATE INDEX ON listing_search (currency, sort_at, id);
CREATE INDEX ON listing_search USING gist (rates);
CREATE INDEX ON listing_search (profile_number);

ALTER TABLE event_search DROP band, ADD profile_number integer;
UPDATE event_search entry SET profile_number = u.profile_number
FROM events e JOIN users u ON u.id = e.host_id WHERE e.id = entry.id;
ALTER TABLE event_search ALTER profile_number SET NOT NULL;

CREATE INDEX ON event_search USING gin (terms) WITH (fastupdate = off);
CREATE INDEX ON event_search (sort_at, id);
CREATE INDEX ON event_search (profile_number);

ANALYZE listing_search, event_search;
