import type { Relationship } from '@crewfolk/contract/people';
import type { IdInput } from '@crewfolk/contract/route';
import { secondsInDay } from 'date-fns/constants';
import type { UserContext } from '../core/context';
import { executeSql, type Transaction } from '../core/database';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import { createNotification, hideNotification, type NotificationKey } from '../notifications/notifications';
import { changeRelationship } from './changes';
import { releaseRequest } from './heldRequests';

export const FOLLOW_LIMIT = {
  name: 'follows',
  points: 400,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: 'You have followed a lot of people today.',
} satisfies RateLimit;

function getFollowNotificationKey(followerId: string, followeeId: string): NotificationKey {
  return { userId: followeeId, type: 'follow', refId: followerId, actorId: followerId };
}

export async function deleteFollow(tx: Transaction, followerId: string, followeeId: string): Promise<void> {
  await executeSql(tx, 'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [
    followerId,
    followeeId,
  ]);
  await hideNotification(tx, getFollowNotificationKey(followerId, followeeId));
}

export function followUser(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, async (tx, { following }) => {
    if (following) return;
    await enforceRateLimitInTransaction({ tx, config: context.config }, FOLLOW_LIMIT, context.viewerId);
    await executeSql(tx, 'INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)', [
      context.viewerId,
      id,
    ]);
    await createNotification(tx, getFollowNotificationKey(context.viewerId, id));
    await releaseRequest(tx, { requesterId: id, addresseeId: context.viewerId });
  });
}

export function unfollowUser(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, (tx) => deleteFollow(tx, context.viewerId, id));
}

export function removeFollower(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, (tx) => deleteFollow(tx, id, context.viewerId));
}
