-- The listing's title and kind when the enquiry was sent. A hire's credits copy these.
ALTER TABLE enquiries ADD listing_title text, ADD listing_kind text CHECK (listing_kind IN ('gig', 'service'));
UPDATE enquiries q SET listing_kind = l.kind,
  -- The enquiry's notification holds the title of that time.
  listing_title = coalesce(
    (SELECT subject FROM notifications
     WHERE (user_id, type, ref_id, actor_id) = (q.poster_id, 'enquiry', q.listing_id, q.enquirer_id)),
    l.title)
FROM listings l WHERE l.id = q.listing_id;
ALTER TABLE enquiries ALTER listing_title SET NOT NULL, ALTER listing_kind SET NOT NULL;

-- The two types share a toggle.
INSERT INTO muted_notification_types (user_id, type)
SELECT user_id, 'listing_filled' FROM muted_notification_types WHERE type = 'hire';
