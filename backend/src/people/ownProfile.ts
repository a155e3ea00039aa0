import type { UserContext } from '../core/context';
import { runTransaction, type Transaction } from '../core/database';
import { getUserRoom } from '../core/rooms';
import { publishEvent, type Topic } from '../core/topics';
import { lockUsers } from './visibility';

export const profileChangedTopic: Topic<{ userId: string }> = {
  name: 'profile_changed',
  getOrderingKey: ({ userId }) => userId,
  deliver({ io }, { userId }) {
    io.to(getUserRoom(userId)).emit('profile:changed');
  },
};

/** Runs a change to the viewer's profile or samples under their row lock, then updates search and their devices. */
export function changeOwnProfile<Result>(
  { db, runHook, viewerId }: UserContext,
  change: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    await lockUsers(tx, [viewerId]);
    const result = await change(tx);
    await runHook('profileChanged', tx, { userId: viewerId });
    await publishEvent(tx, profileChangedTopic, { userId: viewerId });
    return result;
  });
}
