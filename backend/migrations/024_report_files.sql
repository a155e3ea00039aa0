-- The server does not serve a report's copies. files lists them relative to MEDIA_DIR.
CREATE OR REPLACE VIEW open_reports AS
SELECT r.id, r.created_at, urgency.involves_minor, urgency.purge_at, r.reason, r.details,
  reporter.handle AS reporter, reported.handle AS reported, reported.suspended_at IS NOT NULL AS is_suspended,
  (SELECT count(*) FROM reports WHERE reported_user_id = reported.id) AS report_count,
  r.target_type, r.target_id, jsonb_pretty(r.snapshot) AS snapshot,
  (SELECT string_agg(label || ': ' || left(media_id::text, 2) || '/' || media_id, E'\n' ORDER BY label)
   FROM report_files WHERE report_id = r.id) AS files
FROM reports r
JOIN users reporter ON reporter.id = r.reporter_id
JOIN users reported ON reported.id = r.reported_user_id
CROSS JOIN LATERAL (
  SELECT is_minor(reporter.dob) OR is_minor(reported.dob) OR r.reason = 'child_safety' AS involves_minor,
    get_purge_time(least(reporter.deletion_requested_at, reported.deletion_requested_at)) AS purge_at
) urgency
WHERE r.status = 'open'
ORDER BY (urgency.involves_minor OR urgency.purge_at IS NOT NULL) DESC, r.created_at;
