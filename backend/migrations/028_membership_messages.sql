-- Set on a message that the server writes when its sender joins or leaves a group.
ALTER TABLE messages ADD membership_change text;
-- NOT VALID skips a scan of the table, in which the new column is NULL throughout.
ALTER TABLE messages ADD CHECK (membership_change IN ('joined', 'left', 'removed')) NOT VALID;

-- Membership messages never count as unread.
-- Also hides the thread's notification when nothing is unread. The caller holds the thread's lock.
CREATE OR REPLACE FUNCTION recount_unread_messages(thread threads, reader_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  remaining_count integer;
BEGIN
  UPDATE thread_participants p SET unread_count = (
    SELECT count(*) FROM (
      SELECT FROM messages m
      WHERE m.thread_id = thread.id AND m.created_at > p.read_at AND m.deleted_at IS NULL
        AND m.membership_change IS NULL
        AND m.sender_id IS DISTINCT FROM reader_id AND can_see_sender(thread.type, reader_id, m.sender_id)
      ORDER BY m.created_at LIMIT 100) unread)
  WHERE p.thread_id = thread.id AND p.user_id = reader_id
  RETURNING unread_count INTO remaining_count;
  IF remaining_count = 0 THEN
    PERFORM hide_thread_notification(thread.id, reader_id);
  END IF;
END $$;
