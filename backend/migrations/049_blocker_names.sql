-- The blocker as the blocked user last saw them. If the two block each other, the other's Blocked users list shows
-- this, and so reveals no later change.
ALTER TABLE blocks ADD blocker_name text, ADD blocker_handle text;
UPDATE blocks SET (blocker_name, blocker_handle) = (SELECT display_name, handle FROM users WHERE id = blocker_id);
