-- Covering, so that the storage quota's sum needs no heap pages.
DROP INDEX media_owner_id_idx;
CREATE INDEX ON media (owner_id) INCLUDE (size_bytes);

-- Stored pictures lack their reduced sizes; stored sound files and documents may hold a location. The copies
-- that reports keep, which have neither an owner nor a thumbnail, stay as they are.
ALTER TABLE media ADD needs_upgrade boolean NOT NULL DEFAULT false;
UPDATE media SET needs_upgrade = true
WHERE has_thumbnail OR (owner_id IS NOT NULL AND mime ~ '^(image|video|audio)/');
CREATE INDEX ON media (has_thumbnail) WHERE needs_upgrade;

SELECT graphile_worker.add_job(name)
FROM unnest(ARRAY['upgrade_media', 'delete_orphaned_files']) AS name
WHERE EXISTS (SELECT FROM media);
