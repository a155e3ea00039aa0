import type { Relationship } from '@crewfolk/contract/people';
import { queryOptionalRow, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { USER_IS_VISIBLE } from './visibility';

// Scans the shorter of the two connection lists and probes the other, so one large list costs nothing.
// Edges are symmetric, so both lists are read by peer_id, which keeps the probes on the same index pages.
// OFFSET 0 keeps the planner from turning the probe into a join that reads both lists.
const MUTUAL_COUNT = `CASE WHEN u.id = $1 OR least(u.connection_count, viewer.connection_count) = 0 THEN 0 ELSE (
  SELECT count(*) FROM connection_edges scanned
  WHERE scanned.peer_id = CASE WHEN u.connection_count < viewer.connection_count THEN u.id ELSE $1 END
    AND EXISTS (
      SELECT FROM connection_edges probed
      WHERE probed.peer_id = CASE WHEN u.connection_count < viewer.connection_count THEN $1 ELSE u.id END
        AND probed.user_id = scanned.user_id
        AND (SELECT is_active FROM users WHERE id = probed.user_id)
      OFFSET 0)) END`;

/** SQL expression: the `Relationship` of the viewer `$1` to the `users` row `u`, as JSON. */
export const RELATIONSHIP_JSON = `(
  SELECT json_build_object(
    'following', EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = u.id OFFSET 0),
    'followsYou', EXISTS (SELECT FROM follows WHERE follower_id = u.id AND followee_id = $1 OFFSET 0),
    'connection', CASE
      WHEN active.status = 'accepted' THEN 'connected'
      WHEN active.requester_id = $1 THEN 'sent'
      WHEN active.requester_id = u.id THEN 'received'
      WHEN declined.can_request_at IS NOT NULL THEN 'waiting'
      ELSE 'none' END,
    'canRequestAt', CASE WHEN active.id IS NULL THEN declined.can_request_at::timestamptz(3) END,
    'sentNote', CASE WHEN active.status = 'pending' AND active.requester_id = $1 THEN active.note END,
    'threadId', CASE WHEN active.status = 'accepted' THEN (
      SELECT id FROM threads WHERE first_user_id = least($1, u.id) AND second_user_id = greatest($1, u.id)) END,
    'mutualCount', ${MUTUAL_COUNT})
  FROM users viewer
  LEFT JOIN connections active ON active.status IN ('pending', 'accepted')
    AND least(active.requester_id, active.addressee_id) = least($1, u.id)
    AND greatest(active.requester_id, active.addressee_id) = greatest($1, u.id)
  LEFT JOIN connections declined
    ON declined.addressee_id = u.id AND declined.requester_id = $1 AND declined.can_request_at > now()
  WHERE viewer.id = $1)`;

/** Returns `null` when the other user is not visible to the viewer. */
export async function findRelationship(
  db: Queryable,
  viewerId: string,
  otherId: string,
): Promise<Relationship | null> {
  const row = await queryOptionalRow<{ relationship: Relationship }>(
    db,
    `SELECT ${RELATIONSHIP_JSON} AS relationship FROM users u WHERE u.id = $2 AND ${USER_IS_VISIBLE}`,
    [viewerId, otherId],
  );
  return row?.relationship ?? null;
}

export async function loadRelationship(
  db: Queryable,
  viewerId: string,
  otherId: string,
): Promise<Relationship> {
  const relationship = await findRelationship(db, viewerId, otherId);
  if (!relationship) throw createNotFoundError('profile');
  return relationship;
}
