import { isDeepStrictEqual } from 'node:util';
import type { Relationship } from '@crewfolk/contract/people';
import type { UserContext } from '../core/context';
import { runTransaction, type Transaction } from '../core/database';
import type { UserPair } from '../core/hooks';
import { getUserRoom, isUserConnected } from '../core/rooms';
import { publishEvent, type Topic } from '../core/topics';
import { findRelationship, loadRelationship } from '../people/relationship';
import { lockVisiblePair } from '../people/visibility';

/** Sends `userId` their current relationship to `otherId`. */
export const relationshipTopic: Topic<UserPair> = {
  name: 'relationship',
  getOrderingKey: ({ userId }) => userId,
  async deliver({ db, io }, { userId, otherId }) {
    if (!isUserConnected(io, userId)) return;
    const relationship = await findRelationship(db, userId, otherId);
    io.to(getUserRoom(userId)).emit('relationship:changed', { userId: otherId, relationship });
  },
};

export async function publishRelationship(tx: Transaction, { userId, otherId }: UserPair): Promise<void> {
  await publishEvent(tx, relationshipTopic, { userId, otherId });
  await publishEvent(tx, relationshipTopic, { userId: otherId, otherId: userId });
}

/** Runs `change` with the pair locked, tells each user if it changed what they see, and returns the result. */
export function changeRelationship(
  { db, viewerId }: UserContext,
  otherId: string,
  change: (tx: Transaction, current: Relationship) => Promise<void>,
): Promise<Relationship> {
  return runTransaction(db, async (tx) => {
    await lockVisiblePair(tx, viewerId, otherId);
    const before = await loadRelationship(tx, viewerId, otherId);
    const theirsBefore = await loadRelationship(tx, otherId, viewerId);
    await change(tx, before);
    const after = await loadRelationship(tx, viewerId, otherId);
    if (!isDeepStrictEqual(before, after))
      await publishEvent(tx, relationshipTopic, { userId: viewerId, otherId });
    if (!isDeepStrictEqual(theirsBefore, await loadRelationship(tx, otherId, viewerId)))
      await publishEvent(tx, relationshipTopic, { userId: otherId, otherId: viewerId });
    return after;
  });
}
