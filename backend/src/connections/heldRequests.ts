// A request from outside the audience that its addressee chose is held: only its sender sees it.
import {
  executeSql,
  queryOptionalRow,
  queryRows,
  runTransaction,
  type Queryable,
  type Transaction,
} from '../core/database';
import type { RequestParties } from '../core/hooks';
import { enqueueJob, type Job } from '../core/jobs';
import { publishEvent } from '../core/topics';
import { createNotification, type NotificationKey } from '../notifications/notifications';
import { findRelationship } from '../people/relationship';
import { lockUsers } from '../people/visibility';
import { relationshipTopic } from './changes';

const IS_HELD_FOR_USER = `$1 IN (requester_id, addressee_id) AND status = 'pending' AND is_held`;

/** SQL condition: a request is held. Both arguments are SQL expressions for user ids. */
export function buildIsHeldSql(requesterId: string, addresseeId: string): string {
  return `EXISTS (SELECT FROM connections WHERE addressee_id = ${addresseeId} AND requester_id = ${requesterId}
    AND status = 'pending' AND is_held OFFSET 0)`;
}

export function getRequestNotificationKey({ requesterId, addresseeId }: RequestParties): NotificationKey {
  return { userId: addresseeId, type: 'connection_request', refId: requesterId, actorId: requesterId };
}

export async function isRequestHeld(
  db: Queryable,
  { requesterId, addresseeId }: RequestParties,
): Promise<boolean> {
  return (await executeSql(db, `SELECT WHERE ${buildIsHeldSql('$1', '$2')}`, [requesterId, addresseeId])) > 0;
}

export async function isInAudience(
  db: Queryable,
  { requesterId, addresseeId }: RequestParties,
): Promise<boolean> {
  if (
    (await executeSql(db, `SELECT FROM users WHERE id = $1 AND request_audience = 'everyone'`, [
      addresseeId,
    ])) > 0
  )
    return true;
  const { following = false, mutualCount = 0 } = (await findRelationship(db, addresseeId, requesterId)) ?? {};
  return following || mutualCount > 0;
}

/** Shows the pair's held request, if there is one. The caller holds the pair's lock. */
export async function releaseRequest(tx: Transaction, parties: RequestParties): Promise<void> {
  const { requesterId, addresseeId } = parties;
  const request = await queryOptionalRow<{ subject: string | null }>(
    tx,
    `UPDATE connections SET is_held = false
     WHERE requester_id = $1 AND addressee_id = $2 AND status = 'pending' AND is_held RETURNING found_under AS subject`,
    [requesterId, addresseeId],
  );
  if (!request) return;
  await createNotification(tx, { ...getRequestNotificationKey(parties), ...request });
  await publishEvent(tx, relationshipTopic, { userId: addresseeId, otherId: requesterId });
}

export const releaseHeldRequestsJob: Job<{ userId: string }> = {
  name: 'release_held_requests',
  async run(context, { userId }, signal) {
    const requests = await queryRows<RequestParties>(
      context.db,
      `SELECT requester_id AS "requesterId", addressee_id AS "addresseeId" FROM connections WHERE ${IS_HELD_FOR_USER}`,
      [userId],
    );
    for (const parties of requests) {
      signal.throwIfAborted();
      await runTransaction(context.db, async (tx) => {
        await lockUsers(tx, [parties.requesterId, parties.addresseeId]);
        if (await isInAudience(tx, parties)) await releaseRequest(tx, parties);
      });
    }
  },
};

/** Checks the held requests from and to the user again, after their setting or their connections changed. */
export async function scheduleHeldRequestRelease(tx: Transaction, userId: string): Promise<void> {
  if ((await executeSql(tx, `SELECT FROM connections WHERE ${IS_HELD_FOR_USER} LIMIT 1`, [userId])) === 0)
    return;
  const { name } = releaseHeldRequestsJob;
  await enqueueJob(tx, name, { userId }, { key: `${name}:${userId}` });
}
