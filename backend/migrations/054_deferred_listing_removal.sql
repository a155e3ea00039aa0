-- The listings that the current transaction removes when it commits. No row outlives its transaction.
CREATE TABLE pending_listing_removals (listing_id uuid PRIMARY KEY);

-- The work is deferred to the commit, so a transaction left open locks no thread.
CREATE OR REPLACE FUNCTION remove_listing(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM listings WHERE id = target_id) THEN
    RAISE EXCEPTION 'No listing has the id %', target_id;
  END IF;
  INSERT INTO pending_listing_removals VALUES (target_id) ON CONFLICT DO NOTHING;
END $$;

-- The first call handles all of the transaction's removals, so that their locks are taken in one order.
CREATE FUNCTION apply_listing_removals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  listing_ids uuid[] := ARRAY(SELECT listing_id FROM pending_listing_removals);
  thread_ids uuid[];
  listing listings;
BEGIN
  DELETE FROM pending_listing_removals;
  PERFORM FROM listings WHERE id = ANY(listing_ids) ORDER BY id FOR NO KEY UPDATE;
  thread_ids := ARRAY(SELECT ensure_support_thread(poster_id) FROM listings WHERE id = ANY(listing_ids) ORDER BY poster_id)
    || ARRAY(SELECT thread_id FROM messages WHERE listing_id = ANY(listing_ids));
  PERFORM FROM threads WHERE id = ANY(thread_ids) ORDER BY id FOR NO KEY UPDATE;

  FOR listing IN SELECT * FROM listings WHERE id = ANY(listing_ids) LOOP
    PERFORM delete_message(id) FROM messages WHERE listing_id = listing.id AND body = '' AND media_id IS NULL;
    -- The other messages stay, so apps reload their threads to drop the card.
    PERFORM publish_event('thread_changed', jsonb_build_object('threadId', thread_id, 'userId', user_id))
    FROM thread_participants WHERE thread_id IN (SELECT thread_id FROM messages WHERE listing_id = listing.id);
    UPDATE messages SET listing_id = NULL, changed_at = (advance_thread_clock(thread_id)).changed_at
    WHERE listing_id = listing.id;
    -- These outlive their enquiry, which a decline deletes.
    PERFORM hide_notification(id) FROM notifications
    WHERE actor_id = listing.poster_id AND type = 'listing_filled' AND ref_id = listing.id;
    DELETE FROM credits WHERE listing_id = listing.id;
    DELETE FROM listings WHERE id = listing.id;
    PERFORM send_removal_notice(listing.poster_id, format('listing “%s”', listing.title));
  END LOOP;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER apply_listing_removals AFTER INSERT ON pending_listing_removals
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION apply_listing_removals();
