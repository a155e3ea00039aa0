import { executeSql, queryRow, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { threadChangedTopic, threadRemovedTopic } from './topics';

/** Waits for a message that is being sent, and blocks the next one until the transaction ends. */
export async function lockThread(tx: Transaction, threadId: string): Promise<void> {
  await executeSql(tx, 'SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [threadId]);
}

/** Returns the id of the new thread, which has no participants yet. */
export async function createGroupThread(tx: Transaction, groupId: string): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    tx,
    `INSERT INTO threads (type, group_id) VALUES ('group', $1) RETURNING id`,
    [groupId],
  );
  return id;
}

/** A new participant sees the history, and none of it counts as unread. */
export async function addParticipant(tx: Transaction, threadId: string, userId: string): Promise<void> {
  await lockThread(tx, threadId);
  const insertedCount = await executeSql(
    tx,
    `INSERT INTO thread_participants (thread_id, user_id, read_at)
     SELECT id, $2, changed_at FROM threads WHERE id = $1 ON CONFLICT DO NOTHING`,
    [threadId, userId],
  );
  if (insertedCount > 0) await publishEvent(tx, threadChangedTopic, { threadId, userId });
}

export async function removeParticipant(tx: Transaction, threadId: string, userId: string): Promise<void> {
  const ids = [threadId, userId];
  await lockThread(tx, threadId);
  const deletedCount = await executeSql(
    tx,
    'DELETE FROM thread_participants WHERE thread_id = $1 AND user_id = $2',
    ids,
  );
  if (deletedCount === 0) return;
  await executeSql(tx, 'SELECT hide_thread_notification($1, $2)', ids);
  await publishEvent(tx, threadRemovedTopic, { threadId, userId });
}
