import type { AppContext } from '../core/context';
import { queryRows, type Transaction } from '../core/database';
import { publishEvent, type Topic } from '../core/topics';
import { relationshipTopic } from './changes';
import { closeRequest } from './transitions';

const PENDING_PEERS_QUERY = `SELECT addressee_id AS id FROM connections WHERE requester_id = $1 AND status = 'pending'
  UNION ALL SELECT requester_id FROM connections WHERE addressee_id = $1 AND status = 'pending'`;

/** A user was hidden or shown again. It fans out on delivery, so the change itself takes constant time. */
export const visibilityChangedTopic: Topic<{ userId: string }> = {
  name: 'visibility_changed',
  getOrderingKey: ({ userId }) => userId,
  async deliver(context, { userId }) {
    const peers = await queryRows<{ id: string }>(
      context.db,
      `${PENDING_PEERS_QUERY} UNION ALL SELECT peer_id FROM connection_edges WHERE user_id = $1`,
      [userId],
    );
    for (const peer of peers) await relationshipTopic.deliver(context, { userId: peer.id, otherId: userId });
  },
};

/** Withdraws the user's pending requests, sent and received, and tells their connections that they are gone. */
export async function withdrawDeletedUser(
  tx: Transaction,
  { userId }: { userId: string },
  context: AppContext,
): Promise<void> {
  for (const peer of await queryRows<{ id: string }>(tx, PENDING_PEERS_QUERY, [userId])) {
    const pair = { userId: peer.id, otherId: userId };
    await closeRequest(context, tx, pair, 'withdrawn');
    await publishEvent(tx, relationshipTopic, pair);
  }
  await publishEvent(tx, visibilityChangedTopic, { userId });
}
