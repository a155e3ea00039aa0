CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) <= 120),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  time_zone text NOT NULL,
  venue text NOT NULL,
  city text NOT NULL,
  capacity integer NOT NULL CHECK (capacity > 0),
  booked_count integer NOT NULL DEFAULT 0 CHECK (booked_count BETWEEN 0 AND capacity),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
  -- Set by remove_event. Nobody can see a removed event, its host included.
  removed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON events (host_id, starts_at, id);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'cancelled')),
  -- The event's ends_at, repeated so that a user's upcoming bookings are found without reading past ones.
  event_ends_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (event_id, user_id)
);
CREATE INDEX ON bookings (event_id, created_at, id) WHERE status = 'booked';
CREATE INDEX ON bookings (user_id, event_ends_at);

CREATE FUNCTION copy_event_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bookings SET event_ends_at = NEW.ends_at WHERE event_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_event_end AFTER UPDATE OF ends_at ON events
  FOR EACH ROW WHEN (NEW.ends_at <> OLD.ends_at) EXECUTE FUNCTION copy_event_end();

-- A trigger maintains the count, so it stays right when bookings go by cascade.
CREATE FUNCTION update_booked_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := (NEW.status IS NOT DISTINCT FROM 'booked')::integer - (OLD.status IS NOT DISTINCT FROM 'booked')::integer;
BEGIN
  -- cancel_event resets the count once, because each rewrite of a row in one transaction is slower than the last.
  UPDATE events SET booked_count = booked_count + delta
  WHERE id = coalesce(NEW.event_id, OLD.event_id) AND status = 'scheduled' AND delta <> 0;
  RETURN NULL;
END $$;
CREATE TRIGGER update_booked_count AFTER INSERT OR UPDATE OF status OR DELETE ON bookings
  FOR EACH ROW EXECUTE FUNCTION update_booked_count();

-- One row per scheduled event that has not started; sort_at is its starts_at. See listing_search.
CREATE TABLE event_search (
  id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  band integer NOT NULL,
  sort_at timestamptz NOT NULL,
  terms tsvector NOT NULL
);
DO $$ BEGIN
  FOR band IN 0..7 LOOP
    EXECUTE format('CREATE INDEX ON event_search USING gin (terms) WITH (fastupdate = off) WHERE band = %s', band);
  END LOOP;
END $$;
CREATE TRIGGER update_search_vocabulary AFTER INSERT OR UPDATE OF terms OR DELETE ON event_search
  FOR EACH ROW EXECUTE FUNCTION update_search_vocabulary();

-- Alerts everyone who holds a seat. A repeat replaces the earlier notification and alerts again.
CREATE FUNCTION notify_attendees(target_id uuid, notification_type text, sender_id uuid) RETURNS void
LANGUAGE sql AS $$
  WITH notification AS (
    INSERT INTO notifications (user_id, type, ref_id, actor_id, subject)
    SELECT b.user_id, notification_type, e.id, sender_id, e.title
    FROM events e JOIN bookings b ON b.event_id = e.id AND b.status = 'booked' WHERE e.id = target_id
    ON CONFLICT (user_id, type, ref_id, actor_id) DO UPDATE
      SET subject = excluded.subject, is_read = false, is_hidden = false, created_at = now(), alerted_at = now()
    RETURNING id, user_id
  )
  -- count() makes a function that returns one value read every row.
  SELECT count(publish_event('notification_created', jsonb_build_object('userId', user_id, 'notificationId', id)))
  FROM notification
$$;

CREATE FUNCTION cancel_event(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET status = 'cancelled', booked_count = 0
  WHERE id = target_id AND status = 'scheduled' AND ends_at > now();
  IF NOT FOUND THEN
    RETURN;
  END IF;
  -- The notice has no actor, so it stays visible when the host's account is hidden.
  PERFORM notify_attendees(target_id, 'event_cancelled', NULL);
  UPDATE bookings SET status = 'cancelled' WHERE event_id = target_id AND status = 'booked';
  DELETE FROM event_search WHERE id = target_id;
END $$;

-- Without an actor, no foreign key would remove the notice, and the title in it, when the host is purged.
CREATE FUNCTION delete_cancellation_notice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE user_id = OLD.user_id AND type = 'event_cancelled' AND ref_id = OLD.event_id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_cancellation_notice AFTER DELETE ON bookings
  FOR EACH ROW EXECUTE FUNCTION delete_cancellation_notice();

-- A trigger, so that every way of losing a seat also retracts the notifications about it.
CREATE FUNCTION hide_booking_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  host_id uuid := (SELECT e.host_id FROM events e WHERE e.id = NEW.event_id);
BEGIN
  PERFORM hide_notification(host_id, 'booking', NEW.event_id, NEW.user_id);
  PERFORM hide_notification(NEW.user_id, 'event_changed', NEW.event_id, host_id);
  RETURN NULL;
END $$;
CREATE TRIGGER hide_booking_notifications AFTER UPDATE OF status ON bookings
  FOR EACH ROW WHEN (NEW.status = 'cancelled') EXECUTE FUNCTION hide_booking_notifications();

-- For support agents. Hides an event from everyone and cancels its bookings, with notice unless it has ended.
CREATE FUNCTION remove_event(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET removed_at = coalesce(removed_at, now()) WHERE id = target_id;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No event has the id %', target_id;
  END IF;
  PERFORM cancel_event(target_id);
  -- cancel_event skips an event that has ended, whose notifications must go too.
  UPDATE bookings SET status = 'cancelled' WHERE event_id = target_id AND status = 'booked';
END $$;
