import type { Message, NewMessage } from '@crewfolk/contract/chat';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, runTransaction } from '../core/database';
import { consumeRateLimit } from '../core/rateLimits';
import { insertMessage, MESSAGE_COLUMNS } from './messages';
import { createNotConnectedError, loadThreadAccess } from './threads';

export async function sendMessage(
  { db, rateLimiters, viewerId }: UserContext,
  input: NewMessage,
): Promise<Message> {
  await consumeRateLimit(rateLimiters.messages, viewerId, 'You have sent a lot of messages.');
  return runTransaction(db, async (tx) => {
    // Whatever revokes access takes this lock too, so the checks below hold until commit.
    await executeSql(tx, 'SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [input.threadId]);
    const { canSend } = await loadThreadAccess(tx, viewerId, input.threadId);

    const storedMessage = await queryOptionalRow<Message>(
      tx,
      `SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.sender_id = $1 AND m.thread_id = $2 AND m.client_id = $3`,
      [viewerId, input.threadId, input.clientId],
    );
    if (storedMessage) return storedMessage;
    if (!canSend) throw createNotConnectedError();
    return insertMessage(tx, viewerId, input);
  });
}
