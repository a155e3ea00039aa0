CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  poster_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('gig', 'service')),
  title text NOT NULL CHECK (char_length(title) <= 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
  disciplines text[] NOT NULL DEFAULT '{}',
  hashtags text[] NOT NULL DEFAULT '{}' CHECK (cardinality(hashtags) <= 15),
  city text,
  is_remote boolean NOT NULL DEFAULT false,
  rate_min integer,
  rate_max integer CHECK (rate_min <= rate_max),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'hired')),
  hired_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON listings (poster_id, created_at, id);
CREATE INDEX ON listings (hired_user_id) WHERE hired_user_id IS NOT NULL;

ALTER TABLE messages ADD listing_id uuid REFERENCES listings ON DELETE SET NULL;
CREATE INDEX ON messages (listing_id) WHERE listing_id IS NOT NULL;

CREATE TABLE enquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  enquirer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The listing's poster, repeated so that one index orders all enquiries that a user received.
  poster_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- True until the two are connected. The note then moves to their chat.
  is_waiting boolean NOT NULL DEFAULT true,
  note text CHECK (char_length(note) <= 200),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (listing_id, enquirer_id)
);
CREATE INDEX ON enquiries (listing_id, created_at, id);
CREATE INDEX ON enquiries (enquirer_id, created_at, id);
CREATE INDEX ON enquiries (poster_id, created_at, id);
CREATE INDEX ON enquiries (enquirer_id, poster_id, created_at);

-- A hire gives each party one row. It copies the title, so it outlives the listing and the other party.
CREATE TABLE credits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  partner_id uuid REFERENCES users ON DELETE SET NULL,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('gig', 'service')),
  role text NOT NULL CHECK (role IN ('freelancer', 'hirer')),
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (listing_id, user_id)
);
CREATE INDEX ON credits (user_id, created_at, id);
CREATE INDEX ON credits (partner_id);

-- The time from which the search bands of listings and events are measured. An hourly job advances it.
CREATE TABLE catalog_clock (reference_at timestamptz NOT NULL);
INSERT INTO catalog_clock VALUES (date_trunc('hour', now(), 'UTC'));

-- Bands follow the result order (newest listing first, soonest event first), and each reaches four times
-- as far as the previous. A common term fills a page from a small early band, however many rows follow.
CREATE FUNCTION get_catalog_band(distance interval) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT width_bucket(distance, '{1h, 4h, 16h, 64h, 256h, 1024h, 4096h}'::interval[])
$$;

-- One row per open listing; sort_at is its created_at.
CREATE TABLE listing_search (
  id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  band integer NOT NULL,
  sort_at timestamptz NOT NULL,
  terms tsvector NOT NULL
);
-- Partial indexes rather than partitions, so that a row changing band does not fire the vocabulary trigger.
DO $$ BEGIN
  FOR band IN 0..7 LOOP
    EXECUTE format('CREATE INDEX ON listing_search USING gin (terms) WITH (fastupdate = off) WHERE band = %s', band);
  END LOOP;
END $$;
CREATE TRIGGER update_search_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON listing_search
  FOR EACH ROW EXECUTE FUNCTION update_search_vocabulary();

CREATE FUNCTION unindex_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM listing_search WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER unindex_listing AFTER UPDATE OF status ON listings
  FOR EACH ROW WHEN (NEW.status <> 'open') EXECUTE FUNCTION unindex_listing();

-- Hides the notification with this key. The triggers on enquiries and bookings call it.
CREATE FUNCTION hide_notification(recipient_id uuid, notification_type text, target_id uuid, sender_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET is_hidden = true
  WHERE (user_id, type, ref_id, actor_id) = (recipient_id, notification_type, target_id, sender_id) AND NOT is_hidden;
  IF FOUND THEN
    PERFORM publish_event('notifications_changed', jsonb_build_object('userId', recipient_id));
  END IF;
END $$;

-- A trigger, so that the notifications also go when an enquiry is deleted by a cascade.
CREATE FUNCTION hide_enquiry_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM hide_notification(OLD.poster_id, 'enquiry', OLD.listing_id, OLD.enquirer_id);
  PERFORM hide_notification(OLD.enquirer_id, 'hire', OLD.listing_id, OLD.poster_id);
  RETURN NULL;
END $$;
CREATE TRIGGER hide_enquiry_notifications AFTER DELETE ON enquiries
  FOR EACH ROW EXECUTE FUNCTION hide_enquiry_notifications();

-- For support agents. Deletes a listing with its enquiries, credits and chat cards.
CREATE FUNCTION remove_listing(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM listings WHERE id = target_id FOR UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No listing has the id %', target_id;
  END IF;
  PERFORM delete_message(id) FROM messages WHERE listing_id = target_id AND body = '' AND media_id IS NULL;
  -- The other messages stay, so apps reload their threads to drop the card.
  PERFORM publish_event('thread_changed', jsonb_build_object('threadId', thread_id, 'userId', user_id))
  FROM thread_participants WHERE thread_id IN (SELECT thread_id FROM messages WHERE listing_id = target_id);
  UPDATE messages SET listing_id = NULL, changed_at = (advance_thread_clock(thread_id)).changed_at
  WHERE listing_id = target_id;
  DELETE FROM credits WHERE listing_id = target_id;
  DELETE FROM listings WHERE id = target_id;
END $$;
