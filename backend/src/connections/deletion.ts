import type { AppContext } from '../core/context';
import { queryRows, type Transaction } from '../core/database';
import { publishEvent } from '../core/events';
import { relationshipTopic } from './changes';
import { closeRequest } from './transitions';

/** Withdraws the user's pending requests, both ways, and tells their connections that they are gone. */
export async function withdrawDeletedUser(
  tx: Transaction,
  { userId }: { userId: string },
  context: AppContext,
): Promise<void> {
  const peers = await queryRows<{ id: string; isPending: boolean }>(
    tx,
    `SELECT CASE requester_id WHEN $1 THEN addressee_id ELSE requester_id END AS id, status = 'pending' AS "isPending"
     FROM connections WHERE $1 IN (requester_id, addressee_id) AND status IN ('pending', 'accepted')`,
    [userId],
  );
  for (const peer of peers) {
    const pair = { userId: peer.id, otherId: userId };
    if (peer.isPending) await closeRequest(context, tx, pair, 'withdrawn');
    await publishEvent(tx, relationshipTopic, pair);
  }
}
