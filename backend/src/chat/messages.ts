import type { Message, NewMessage } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';
import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRow, type Queryable, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildMessageColumns, VISIBLE_MESSAGES } from './columns';
import { loadThread } from './threads';

/** Stores and publishes a message without checking permissions. */
export function insertMessage(
  tx: Transaction,
  senderId: string,
  { threadId, body, clientId, listingId }: Omit<NewMessage, 'attachment'>,
): Promise<Message> {
  return queryRow(tx, `SELECT ${buildMessageColumns('$2')} FROM insert_message($1, $2, $3, $4, NULL, $5) m`, [
    threadId,
    senderId,
    body,
    clientId,
    listingId,
  ]);
}

/** Throws a 404 unless the viewer can see the message. */
async function loadMessage(db: Queryable, viewerId: string, messageId: string): Promise<Message> {
  const message = await queryOptionalRow<Message>(
    db,
    `SELECT ${buildMessageColumns('$1')} FROM ${VISIBLE_MESSAGES} WHERE p.user_id = $1 AND m.id = $2`,
    [viewerId, messageId],
  );
  if (!message) throw createNotFoundError('message');
  return message;
}

export async function deleteMessage(context: UserContext, { id }: IdInput): Promise<Message> {
  const { db, viewerId } = context;
  const { senderId, threadId, membershipChange } = await loadMessage(db, viewerId, id);
  if (membershipChange) {
    throw new ApiError(403, 'not_deletable', "The record of who joined or left can't be deleted.");
  }
  const { group } = await loadThread(context, threadId);
  if (senderId !== viewerId && group?.ownerId !== viewerId) {
    throw new ApiError(403, 'not_sender', 'You can only delete your own messages.');
  }
  await executeSql(db, 'SELECT delete_message($1)', [id]);
  return loadMessage(db, viewerId, id);
}
