import type { Message } from '@crewfolk/contract/chat';
import { queryRows } from '../core/database';
import { getUserRoom, isUserConnected } from '../core/rooms';
import type { Topic } from '../core/topics';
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

export const messageCreatedTopic = createMessageTopic('message_created', 'message:new');
export const threadReadTopic = createParticipantTopic('thread_read', 'thread:read');
export const threadChangedTopic = createParticipantTopic('thread_changed', 'thread:changed');
export const threadRemovedTopic = createParticipantTopic('thread_removed', 'thread:removed');

/** Makes the other participants reload the user's threads, in which the user is now "Deleted user". */
export const participantDeletedTopic: Topic<{ userId: string }> = {
  name: 'participant_deleted',
  getOrderingKey: ({ userId }) => userId,
  async deliver({ db, io }, { userId }) {
    const others = await queryRows<{ threadId: string; otherId: string }>(
      db,
      `SELECT thread_id AS "threadId", other.user_id AS "otherId"
       FROM thread_participants own JOIN thread_participants other USING (thread_id)
       WHERE own.user_id = $1 AND other.user_id <> $1`,
      [userId],
    );
    for (const { threadId, otherId } of others) {
      if (isUserConnected(io, otherId)) io.to(getUserRoom(otherId)).emit('thread:changed', { threadId });
    }
  },
};

export const CHAT_TOPICS = [
  // Published by the SQL functions insert_message and delete_message.
  messageCreatedTopic,
  createMessageTopic('message_deleted', 'message:deleted'),
  threadReadTopic,
  threadChangedTopic,
  threadRemovedTopic,
  participantDeletedTopic,
];
