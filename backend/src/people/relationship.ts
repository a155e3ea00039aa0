import type { Relationship } from '@crewfolk/contract/people';
import { queryOptionalRow, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { USER_IS_VISIBLE } from './visibility';

const MAX_SHORT_LIST_LENGTH = 300;
const VIEWER_CONNECTION_COUNT = '(SELECT connection_count FROM users WHERE id = $1)';

// The viewer's list is hashed once per statement, which makes this the cheaper way for two short lists.
// IS TRUE keeps the planner from turning the IN into a join, which would run once per row.
const MUTUAL_COUNT_BY_HASH = `
  SELECT count(*) FILTER (WHERE (SELECT is_active FROM users WHERE id = user_id)) FROM connection_edges
  WHERE peer_id = u.id AND (user_id IN (SELECT user_id FROM connection_edges WHERE peer_id = $1)) IS TRUE`;

// Scans the shorter list and probes the other, so one long list costs nothing. OFFSET 0 keeps the planner
// from turning the probe into a join that reads both lists.
const MUTUAL_COUNT_BY_PROBE = `
  SELECT count(*) FILTER (WHERE (SELECT is_active FROM users WHERE id = user_id)) FROM connection_edges scanned
  WHERE peer_id = CASE WHEN u.connection_count < ${VIEWER_CONNECTION_COUNT} THEN u.id ELSE $1 END
    AND EXISTS (
      SELECT FROM connection_edges
      WHERE peer_id = CASE scanned.peer_id WHEN u.id THEN $1 ELSE u.id END AND user_id = scanned.user_id OFFSET 0)`;

const MUTUAL_COUNT = `CASE
  WHEN u.id = $1 OR least(u.connection_count, ${VIEWER_CONNECTION_COUNT}) = 0 THEN 0
  WHEN greatest(u.connection_count, ${VIEWER_CONNECTION_COUNT}) <= ${MAX_SHORT_LIST_LENGTH} THEN (${MUTUAL_COUNT_BY_HASH})
  ELSE (${MUTUAL_COUNT_BY_PROBE}) END`;

/** SQL expression: the `Relationship` of the viewer `$1` to the `users` row `u`, as JSON. */
export const RELATIONSHIP_JSON = `(
  SELECT json_build_object(
    'following', EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = u.id OFFSET 0),
    'followsYou', EXISTS (SELECT FROM follows WHERE follower_id = u.id AND followee_id = $1 OFFSET 0),
    'connection', CASE
      WHEN active.status = 'accepted' THEN 'connected'
      WHEN active.requester_id = $1 THEN 'sent'
      WHEN active.requester_id = u.id AND NOT active.is_held THEN 'received'
      WHEN declined.can_request_at IS NOT NULL THEN 'waiting'
      ELSE 'none' END,
    'canRequestAt', CASE WHEN active.id IS NULL OR active.is_held THEN declined.can_request_at::timestamptz(3) END,
    'sentNote', CASE WHEN active.status = 'pending' AND active.requester_id = $1 THEN active.note END,
    'threadId', CASE WHEN active.status = 'accepted' THEN (
      SELECT id FROM threads WHERE first_user_id = least($1, u.id) AND second_user_id = greatest($1, u.id)) END,
    'isSaved', EXISTS (SELECT FROM shortlist_people WHERE owner_id = $1 AND user_id = u.id OFFSET 0),
    'mutualCount', ${MUTUAL_COUNT})
  FROM (VALUES (1)) single_row
  LEFT JOIN connections active ON active.status IN ('pending', 'accepted')
    AND least(active.requester_id, active.addressee_id) = least($1, u.id)
    AND greatest(active.requester_id, active.addressee_id) = greatest($1, u.id)
  LEFT JOIN connections declined
    ON declined.addressee_id = u.id AND declined.requester_id = $1 AND declined.can_request_at > now())`;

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
