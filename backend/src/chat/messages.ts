import type { Message, NewMessage } from '@crewfolk/contract/chat';
import { queryOptionalRow, queryRow, type Transaction } from '../core/database';
import { publishEvent, type Topic } from '../core/events';
import { getUserRoom } from '../core/rooms';
import { buildNotBlockedSql } from '../people/visibility';

/** Selects a `Message` from the `messages` row `m`. */
export const MESSAGE_COLUMNS = `m.id, m.thread_id AS "threadId", m.sender_id AS "senderId", m.body,
  m.client_id AS "clientId", m.created_at AS "createdAt", m.changed_at AS "changedAt", m.deleted_at AS "deletedAt"`;

export const messageTopic: Topic<{ threadId: string; messageId: string }> = {
  name: 'message',
  getOrderingKey: ({ threadId }) => threadId,
  async deliver({ db, io }, { messageId }) {
    const row = await queryOptionalRow<Message & { recipientIds: string[] }>(
      db,
      `SELECT ${MESSAGE_COLUMNS}, ARRAY(
         SELECT p.user_id FROM thread_participants p
         WHERE p.thread_id = m.thread_id AND ${buildNotBlockedSql('p.user_id', 'm.sender_id')}) AS "recipientIds"
       FROM messages m WHERE m.id = $1`,
      [messageId],
    );
    if (!row) return;
    const { recipientIds, ...message } = row;
    for (const userId of recipientIds) io.to(getUserRoom(userId)).emit('message:new', message);
  },
};

/**
 * Stores and publishes a message without checking permissions. Its timestamp comes from the thread's row,
 * under that row's lock, so timestamps follow commit order and `since` never skips a message.
 */
export async function insertMessage(tx: Transaction, senderId: string, input: NewMessage): Promise<Message> {
  const message = await queryRow<Message>(
    tx,
    `WITH thread AS (
       UPDATE threads SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 ms')
       WHERE id = $1 RETURNING changed_at
     ), participants AS (
       UPDATE thread_participants SET last_message_at = thread.changed_at FROM thread WHERE thread_id = $1
     )
     INSERT INTO messages AS m (thread_id, sender_id, body, client_id, created_at, changed_at)
     SELECT $1, $2, $3, $4, changed_at, changed_at FROM thread
     RETURNING ${MESSAGE_COLUMNS}`,
    [input.threadId, senderId, input.body, input.clientId],
  );
  await publishEvent(tx, messageTopic, { threadId: message.threadId, messageId: message.id });
  return message;
}
