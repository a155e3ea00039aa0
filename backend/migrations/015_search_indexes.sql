-- Covering indexes, so that a card's thumbnail and a word's completions need no heap pages.
DROP INDEX work_samples_user_id_position_idx;
CREATE INDEX work_samples_thumbnails ON work_samples (user_id, position)
  INCLUDE (kind, media_id, cover_media_id, post_key);
CREATE UNIQUE INDEX instagram_previews_images ON instagram_previews (post_key) INCLUDE (image_media_id);

DROP INDEX search_vocabulary_get_usage_level_term_idx;
CREATE INDEX search_vocabulary_completions ON search_vocabulary (get_usage_level(document_count), term)
  INCLUDE (document_count);

-- Led by the requester, so a page of cards finds the viewer's cooldowns on one index page.
CREATE INDEX connections_cooldowns ON connections (requester_id, addressee_id, can_request_at)
  WHERE can_request_at IS NOT NULL;
