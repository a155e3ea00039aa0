ALTER TABLE threads
  ADD support_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The user's messages after this time are waiting for an agent.
  ADD support_answered_at timestamptz(3);
CREATE UNIQUE INDEX ON threads (support_user_id) WHERE support_user_id IS NOT NULL;

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The reported user, or the author of the reported message, listing or event.
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('user', 'message', 'listing', 'event')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  details text CHECK (char_length(details) <= 1000),
  -- The target as it was when reported, so that editing or deleting it destroys no evidence.
  snapshot jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  resolution text,
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
-- A retry adds no second report, but new details or changed content do.
CREATE UNIQUE INDEX ON reports (reporter_id, target_id, reason, md5(details), md5(snapshot::text))
  NULLS NOT DISTINCT WHERE status = 'open';

-- Copies of the target's files. Each is a media row without an owner, whose URL only agents see.
CREATE TABLE report_files (
  media_id uuid PRIMARY KEY REFERENCES media,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  label text NOT NULL
);
CREATE INDEX ON report_files (report_id);
CREATE TRIGGER release_media AFTER DELETE ON report_files
  FOR EACH ROW EXECUTE FUNCTION release_media('media_id');
