import { executeSql, queryRows, runTransaction, type Database } from '../core/database';
import type { Job } from '../core/jobs';
import { NIL_UUID } from '../core/pagination';
import { lockUsers } from '../people/visibility';

// Small, because a batch locks each followee and can move them in the search index.
export const FOLLOW_BATCH_SIZE = 25;

/** Updates the follows after `previousId`. Returns the last followee's id, or `undefined` if there were none. */
function recountBatch(db: Database, userId: string, previousId: string): Promise<string | undefined> {
  return runTransaction(db, async (tx) => {
    const followees = await queryRows<{ id: string }>(
      tx,
      `SELECT followee_id AS id FROM follows WHERE follower_id = $1 AND followee_id > $2
       ORDER BY followee_id LIMIT ${FOLLOW_BATCH_SIZE}`,
      [userId, previousId],
    );
    const followeeIds = followees.map(({ id }) => id);
    await lockUsers(tx, [userId, ...followeeIds]);
    await executeSql(
      tx,
      `UPDATE follows SET is_counted = (SELECT is_active FROM users WHERE id = $1)
       WHERE follower_id = $1 AND followee_id = ANY($2)`,
      [userId, followeeIds],
    );
    return followeeIds.at(-1);
  });
}

/** Makes the user count as a follower only while they are active. A trigger enqueues it when that changes. */
export const recountFollowsJob: Job<{ userId: string }> = {
  name: 'recount_follows',
  async run({ db }, { userId }, signal) {
    let lastId: string | undefined = NIL_UUID;
    while (lastId) {
      signal.throwIfAborted();
      lastId = await recountBatch(db, userId, lastId);
    }
  },
};
