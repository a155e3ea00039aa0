import Joi from 'joi';
import { timestampSchema, type Timestamp } from './dates';
import type { ErrorBody } from './errors';
import type { PersonSummary } from './people';
import { defineRoute, type IdInput, type Page, type PageInput } from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';
import { buildObjectSchema } from './validation';

export const MAX_MESSAGE_LENGTH = 4000;

export interface Message {
  id: string;
  threadId: string;
  senderId: string | null;
  body: string;
  clientId: string;
  createdAt: Timestamp;
  /** Strictly increasing within a thread; `since` is compared with it. */
  changedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface NewMessage {
  threadId: string;
  body: string;
  /** Chosen by the sender. Sending the same one again returns the stored message. */
  clientId: string;
}

export interface Thread {
  id: string;
  type: 'direct' | 'group' | 'support';
  participantIds: string[];
  lastMessageAt: Timestamp;
  lastMessage: Message | null;
  /** The other user of a direct thread, while they are visible to the viewer. */
  peer: PersonSummary | null;
  canSend: boolean;
}

export interface MessageListInput extends IdInput, PageInput {
  /** With `since`, lists later changes, oldest first. Without it, lists history, newest first. */
  since?: Timestamp;
}

export const newMessageSchema = buildObjectSchema<NewMessage>({
  threadId: idSchema.required(),
  body: buildTextSchema('A message', { maxLength: MAX_MESSAGE_LENGTH, isMultiline: true }).required(),
  clientId: Joi.string()
    .pattern(/^[ -~]{1,100}$/)
    .required(),
});

export const chatRoutes = {
  listThreads: defineRoute<PageInput, Page<Thread>>('get', '/threads', pageFields),
  openDirectThread: defineRoute<{ userId: string }, Thread>('post', '/threads/direct', {
    userId: idSchema.required(),
  }),
  getThread: defineRoute<IdInput, Thread>('get', '/threads/:id', idFields),
  listMessages: defineRoute<MessageListInput, Page<Message>>('get', '/threads/:id/messages', {
    ...idFields,
    ...pageFields,
    since: timestampSchema.empty(''),
  }),
};

export interface ChatEvents {
  'message:new': (message: Message) => void;
}

export type SendResult = Message | { error: ErrorBody };

export interface ChatCommands {
  'message:send': (message: NewMessage, acknowledge: (result: SendResult) => void) => void;
}
