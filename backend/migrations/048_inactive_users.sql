-- False while the follower is suspended or awaits their purge. The recount_follows job sets it in batches.
ALTER TABLE follows ADD is_counted boolean NOT NULL DEFAULT true;

CREATE OR REPLACE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := (NEW.is_counted IS TRUE)::integer - (OLD.is_counted IS TRUE)::integer;
BEGIN
  UPDATE users SET follower_count = follower_count + delta
  WHERE id = coalesce(NEW.followee_id, OLD.followee_id) AND delta <> 0;
  RETURN NULL;
END $$;
DROP TRIGGER update_follower_count ON follows;
CREATE TRIGGER update_follower_count AFTER INSERT OR UPDATE OF is_counted OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follower_count();

CREATE FUNCTION enqueue_follow_recount() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('recount_follows', json_build_object('userId', NEW.id))
  WHERE EXISTS (SELECT FROM follows WHERE follower_id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_follow_recount AFTER UPDATE ON users
  FOR EACH ROW WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION enqueue_follow_recount();

-- Frees the attendee's seats at events that have not ended: those of only_host_id, or of any host if it is NULL.
-- The notice is that of cancel_event, so it does not reveal a block.
CREATE FUNCTION cancel_user_bookings(attendee_id uuid, only_host_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  event record;
BEGIN
  -- The events are locked before their bookings, as everywhere else.
  FOR event IN
    SELECT e.id, e.title FROM bookings b JOIN events e ON e.id = b.event_id
    WHERE b.user_id = attendee_id AND b.event_ends_at > now() AND b.status = 'booked'
      AND e.host_id = coalesce(only_host_id, e.host_id)
    ORDER BY e.id FOR NO KEY UPDATE OF e
  LOOP
    UPDATE bookings SET status = 'cancelled' WHERE user_id = attendee_id AND event_id = event.id AND status = 'booked';
    IF FOUND THEN
      PERFORM create_notification(attendee_id, 'event_cancelled', event.id, NULL, event.title, '0');
    END IF;
  END LOOP;
END $$;

-- An event without bookings is only hidden, so it returns if the account is restored.
CREATE FUNCTION cancel_suspended_user_bookings(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- Waits for bookings in flight, so that the next statement counts them.
  PERFORM FROM events WHERE host_id = target_id AND ends_at > now() ORDER BY id FOR NO KEY UPDATE;
  PERFORM cancel_event(id) FROM events WHERE host_id = target_id AND ends_at > now() AND booked_count > 0;
  PERFORM cancel_user_bookings(target_id, NULL);
END $$;

CREATE OR REPLACE FUNCTION suspend_account(user_key text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  target_id uuid := get_user_id(user_key);
BEGIN
  UPDATE users SET suspended_at = coalesce(suspended_at, now()) WHERE id = target_id;
  DELETE FROM sessions WHERE account_id = (SELECT auth_id FROM users WHERE id = target_id);
  PERFORM cancel_suspended_user_bookings(target_id);
  PERFORM publish_visibility_change(target_id);
  -- Open chats reload, as after a deletion request, to drop the user's name and listing cards.
  PERFORM publish_event('participant_deleted', jsonb_build_object('userId', target_id));
END $$;

SELECT graphile_worker.add_job('recount_follows', json_build_object('userId', id))
FROM users WHERE NOT is_active AND EXISTS (SELECT FROM follows WHERE follower_id = users.id);
SELECT cancel_suspended_user_bookings(id) FROM users WHERE suspended_at IS NOT NULL;
