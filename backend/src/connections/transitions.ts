// State changes of a pair's connection. Every caller holds the pair's lock.
import { insertMessage } from '../chat/messages';
import { ensureDirectThread } from '../chat/threads';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRow, type Transaction } from '../core/database';
import type { RequestParties, UserPair } from '../core/hooks';
import { createNotification, hideNotification, markNotificationRead } from '../notifications/notifications';
import { getRequestNotificationKey, isInAudience, scheduleHeldRequestRelease } from './heldRequests';

interface NewRequest extends RequestParties {
  note: string | null;
  foundUnder: string | null;
}

const DECLINE_COOLDOWN = '7 days';

/** Matches the pair's pending or accepted row through its unique index. `$1` and `$2` are the two user ids. */
const IS_ACTIVE_ROW = `status IN ('pending', 'accepted')
  AND least(requester_id, addressee_id) = least($1::uuid, $2::uuid)
  AND greatest(requester_id, addressee_id) = greatest($1::uuid, $2::uuid)`;

export async function openRequest(tx: Transaction, request: NewRequest): Promise<void> {
  const isHeld = !(await isInAudience(tx, request));
  await executeSql(
    tx,
    'INSERT INTO connections (requester_id, addressee_id, note, found_under, is_held) VALUES ($1, $2, $3, $4, $5)',
    [request.requesterId, request.addresseeId, request.note, request.foundUnder, isHeld],
  );
  if (!isHeld)
    await createNotification(tx, { ...getRequestNotificationKey(request), subject: request.foundUnder });
}

export async function updateRequestNote(
  tx: Transaction,
  { userId, otherId }: UserPair,
  note: string | null,
): Promise<void> {
  await executeSql(tx, `UPDATE connections SET note = $3 WHERE ${IS_ACTIVE_ROW}`, [userId, otherId, note]);
}

/** Accepts the pending request. Its note, then `replyNote` from a crossed request, start the chat. */
export async function establishConnection(
  { runHook }: AppContext,
  tx: Transaction,
  parties: RequestParties,
  replyNote: string | null = null,
): Promise<void> {
  const { requesterId, addresseeId } = parties;
  const userIds = [requesterId, addresseeId];

  const { id, note } = await queryRow<{ id: string; note: string | null }>(
    tx,
    `SELECT id, note FROM connections WHERE ${IS_ACTIVE_ROW}`,
    userIds,
  );
  // The note moves to the chat, where its sender can delete it.
  await executeSql(
    tx,
    `UPDATE connections SET status = 'accepted', responded_at = now(), note = NULL, is_held = false WHERE id = $1`,
    [id],
  );
  await executeSql(tx, 'INSERT INTO connection_edges (user_id, peer_id) VALUES ($1, $2), ($2, $1)', userIds);
  // The requester may have declined the addressee earlier; connecting supersedes that cooldown.
  await executeSql(
    tx,
    'UPDATE connections SET can_request_at = NULL WHERE addressee_id = $1 AND requester_id = $2 AND can_request_at > now()',
    userIds,
  );

  const threadId = await ensureDirectThread(tx, { userId: requesterId, otherId: addresseeId });
  const clientId = `note:${id}`;
  if (note) await insertMessage(tx, requesterId, { threadId, clientId, body: note });
  if (replyNote) await insertMessage(tx, addresseeId, { threadId, clientId, body: replyNote });
  for (const userId of userIds) await scheduleHeldRequestRelease(tx, userId);
  await runHook('connectionAccepted', tx, { ...parties, threadId });

  await markNotificationRead(tx, getRequestNotificationKey(parties));
  await createNotification(tx, {
    userId: requesterId,
    type: 'connection_accepted',
    refId: addresseeId,
    actorId: addresseeId,
    quietPeriod: '0',
  });
}

/** Closes the pair's pending request, if there is one. A decline starts the requester's cooldown. */
export async function closeRequest(
  { runHook }: AppContext,
  tx: Transaction,
  { userId, otherId }: UserPair,
  status: 'declined' | 'withdrawn',
): Promise<void> {
  const parties = await queryOptionalRow<RequestParties>(
    tx,
    `UPDATE connections SET status = $3, responded_at = now(), note = NULL, can_request_at = now() + $4::interval
     WHERE ${IS_ACTIVE_ROW} AND status = 'pending'
     RETURNING requester_id AS "requesterId", addressee_id AS "addresseeId"`,
    [userId, otherId, status, status === 'declined' ? DECLINE_COOLDOWN : null],
  );
  if (!parties) return;
  await hideNotification(tx, getRequestNotificationKey(parties));
  await runHook('requestClosed', tx, parties);
}

/** Ends the pair's connection, if there is one. Their thread stays, read-only. */
export async function closeConnection(tx: Transaction, { userId, otherId }: UserPair): Promise<void> {
  const userIds = [userId, otherId];
  // Waits for a message that is being sent, so none commits after the connection has ended.
  await executeSql(
    tx,
    `SELECT FROM threads WHERE first_user_id = least($1::uuid, $2::uuid) AND second_user_id = greatest($1::uuid, $2::uuid)
     FOR NO KEY UPDATE`,
    userIds,
  );
  await executeSql(
    tx,
    `UPDATE connections SET status = 'ended' WHERE ${IS_ACTIVE_ROW} AND status = 'accepted'`,
    userIds,
  );
  await executeSql(
    tx,
    'DELETE FROM connection_edges WHERE (user_id, peer_id) IN (($1, $2), ($2, $1))',
    userIds,
  );
}
