import type { MarkReadInput } from '@crewfolk/contract/chat';
import { MAX_BADGE_COUNT, type BadgeCount } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { lockThread } from './participants';
import { LISTED_THREADS, loadThreadAccess } from './threads';
import { threadReadTopic } from './topics';

/** The caller holds the thread's lock. */
export async function recountUnreadMessages(
  tx: Transaction,
  threadId: string,
  userId: string,
): Promise<void> {
  await executeSql(tx, 'SELECT recount_unread_messages(t, $2) FROM threads t WHERE t.id = $1', [
    threadId,
    userId,
  ]);
}

export function markThreadRead(
  { db, viewerId }: UserContext,
  { id, newestId }: MarkReadInput,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await loadThreadAccess(tx, viewerId, id);
    await lockThread(tx, id);
    await executeSql(
      tx,
      `UPDATE thread_participants p SET read_at = m.created_at FROM messages m
       WHERE p.user_id = $1 AND p.thread_id = $2 AND m.id = $3 AND m.thread_id = $2 AND m.created_at > p.read_at`,
      [viewerId, id, newestId],
    );
    await recountUnreadMessages(tx, id, viewerId);
    await publishEvent(tx, threadReadTopic, { threadId: id, userId: viewerId });
  });
}

export function countUnreadMessages({ db, viewerId }: UserContext): Promise<BadgeCount> {
  return queryRow(
    db,
    `SELECT least(coalesce(sum(unread_count), 0), ${MAX_BADGE_COUNT}) AS count
     FROM (SELECT p.unread_count FROM ${LISTED_THREADS} WHERE p.unread_count > 0 LIMIT ${MAX_BADGE_COUNT}) unread`,
    [viewerId],
  );
}
