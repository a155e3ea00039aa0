import { queryRows, type Transaction } from '../core/database';
import type { Hooks, UserPair } from '../core/hooks';
import { publishEvent } from '../core/topics';
import { participantDeletedTopic, threadChangedTopic } from './topics';
import { recountUnreadMessages } from './unread';

/** In the groups that the pair shares, each user's messages stop counting as unread for the other. */
async function refreshSharedThreads(tx: Transaction, pair: UserPair): Promise<void> {
  const userIds = [pair.userId, pair.otherId];
  // The WHERE clause keeps it from reading every direct thread of either user.
  const sharedThreads = await queryRows<{ threadId: string }>(
    tx,
    `SELECT t.id AS "threadId" FROM threads t
     JOIN thread_participants blocker ON blocker.thread_id = t.id AND blocker.user_id = $1
     JOIN thread_participants blocked ON blocked.thread_id = t.id AND blocked.user_id = $2
     WHERE t.id = ANY(ARRAY(
       SELECT id FROM threads WHERE first_user_id = least($1, $2) AND second_user_id = greatest($1, $2)
       UNION ALL
       SELECT id FROM threads WHERE group_id = ANY(ARRAY(
         SELECT group_id FROM group_members WHERE user_id = $1 INTERSECT SELECT group_id FROM group_members WHERE user_id = $2))))
     ORDER BY t.id FOR NO KEY UPDATE OF t`,
    userIds,
  );
  for (const { threadId } of sharedThreads) {
    for (const userId of userIds) {
      await recountUnreadMessages(tx, threadId, userId);
      await publishEvent(tx, threadChangedTopic, { threadId, userId });
    }
  }
}

export const chatHooks: Hooks = {
  userBlocked: refreshSharedThreads,
  userUnblocked: refreshSharedThreads,
  deletionRequested: (tx, { userId }) => publishEvent(tx, participantDeletedTopic, { userId }),
};
