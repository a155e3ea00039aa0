import type { Message } from '@crewfolk/contract/chat';
import { queryRows } from '../core/database';
import type { Topic } from '../core/events';
import { getUserRoom } from '../core/rooms';
import { buildMessageColumns, signAttachment, VISIBLE_MESSAGES } from './columns';

const RECIPIENTS_QUERY = `SELECT p.user_id AS "recipientId", ${buildMessageColumns('p.user_id')}
  FROM ${VISIBLE_MESSAGES} WHERE m.id = $1`;

function createMessageTopic(
  name: string,
  event: 'message:new' | 'message:deleted',
): Topic<{ threadId: string; messageId: string }> {
  return {
    name,
    getOrderingKey: ({ threadId }) => threadId,
    async deliver({ db, io, config }, { messageId }) {
      const rows = await queryRows<Message & { recipientId: string }>(db, RECIPIENTS_QUERY, [messageId]);
      for (const { recipientId, ...message } of rows) {
        io.to(getUserRoom(recipientId)).emit(event, signAttachment(config, recipientId, message));
      }
    },
  };
}

function createParticipantTopic(
  name: string,
  event: 'thread:read' | 'thread:changed' | 'thread:removed',
): Topic<{ threadId: string; userId: string }> {
  return {
    name,
    getOrderingKey: ({ threadId }) => threadId,
    deliver({ io }, { threadId, userId }) {
      io.to(getUserRoom(userId)).emit(event, { threadId });
    },
  };
}

export const threadReadTopic = createParticipantTopic('thread_read', 'thread:read');
export const threadChangedTopic = createParticipantTopic('thread_changed', 'thread:changed');
export const threadRemovedTopic = createParticipantTopic('thread_removed', 'thread:removed');

export const CHAT_TOPICS = [
  // Published by the SQL functions insert_message and delete_message.
  createMessageTopic('message_created', 'message:new'),
  createMessageTopic('message_deleted', 'message:deleted'),
  threadReadTopic,
  threadChangedTopic,
  threadRemovedTopic,
];
