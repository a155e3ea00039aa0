import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction } from '../core/database';
import { publishEvent } from '../core/events';
import { findRelationship } from '../people/relationship';
import { lockPair } from '../people/visibility';
import { publishRelationship, relationshipTopic } from './changes';
import { deleteFollow } from './follows';
import { closeConnection, closeRequest } from './transitions';

/** Does not require visibility: someone who blocks first must not be able to prevent being blocked. */
export function blockUser(context: UserContext, { id }: IdInput): Promise<void> {
  const { db, runHook, viewerId } = context;
  const pair = { userId: viewerId, otherId: id };
  return runTransaction(db, async (tx) => {
    await lockPair(tx, viewerId, id);
    const theirRelationship = await findRelationship(tx, id, viewerId);
    const insertedCount = await executeSql(
      tx,
      'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [viewerId, id],
    );
    if (insertedCount === 0) return;

    await closeRequest(context, tx, pair, 'withdrawn');
    await closeConnection(tx, pair);
    await deleteFollow(tx, viewerId, id);
    await deleteFollow(tx, id, viewerId);
    await runHook('userBlocked', tx, pair);

    // A stranger has no state to update, so an event would only reveal the block.
    const { connection = 'none', following, followsYou } = theirRelationship ?? {};
    if (connection !== 'none' || following || followsYou) await publishRelationship(tx, pair);
    else await publishEvent(tx, relationshipTopic, pair);
  });
}

export function unblockUser({ db, viewerId }: UserContext, { id }: IdInput): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockPair(tx, viewerId, id);
    await executeSql(tx, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [viewerId, id]);
    await publishEvent(tx, relationshipTopic, { userId: viewerId, otherId: id });
  });
}
