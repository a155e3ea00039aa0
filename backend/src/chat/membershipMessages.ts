import { MEMBERSHIP_CHANGE_TEXTS, type MembershipChange } from '@crewfolk/contract/chat';
import { executeSql, queryRow, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { messageCreatedTopic } from './topics';

/** Moves the thread to the top of each participant's list, with no unread count or notification. */
export async function insertMembershipMessage(
  tx: Transaction,
  threadId: string,
  userId: string,
  change: MembershipChange,
): Promise<void> {
  const { id, createdAt } = await queryRow<{ id: string; createdAt: string }>(
    tx,
    `INSERT INTO messages (thread_id, sender_id, membership_change, body, client_id, created_at, changed_at)
     SELECT id, $2, $3, $4, gen_random_uuid(), changed_at, changed_at FROM advance_thread_clock($1)
     RETURNING id, created_at AS "createdAt"`,
    [threadId, userId, change, MEMBERSHIP_CHANGE_TEXTS[change]],
  );
  await executeSql(tx, 'UPDATE thread_participants SET last_message_at = $2 WHERE thread_id = $1', [
    threadId,
    createdAt,
  ]);
  await publishEvent(tx, messageCreatedTopic, { threadId, messageId: id });
}
