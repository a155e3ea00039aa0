ALTER TABLE instagram_previews
  ADD mentioned_handles text[] NOT NULL DEFAULT '{}',
  -- Why the last attempt gave no preview.
  ADD failure text CHECK (failure IN ('gone', 'refused', 'paused')),
  -- Set while only a search or a chat has asked for the post.
  ADD expires_at timestamptz;
CREATE INDEX ON instagram_previews (expires_at) WHERE expires_at IS NOT NULL;

-- The fetch queues whose links were refused since the last fetch that was not.
ALTER TABLE instagram_circuit_breaker ADD refused_queue_names text[] NOT NULL DEFAULT '{}';
ALTER TABLE instagram_circuit_breaker RENAME login_wall_keys TO refused_post_keys;
