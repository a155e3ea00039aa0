import Joi from 'joi';
import { clientIdSchema } from './clientId';
import { timestampSchema, type Timestamp } from './dates';
import type { ErrorBody } from './errors';
import type { ListingSummary } from './marketplace';
import { mediaUrlSchema, type AttachmentPreview, type UploadedMedia } from './media';
import type { PersonSummary } from './people';
import {
  defineRoute,
  type BadgeCount,
  type IdInput,
  type NoContent,
  type NoInput,
  type Page,
  type PageInput,
} from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';
import { buildObjectSchema, reportInvalid } from './validation';

export const MAX_MESSAGE_LENGTH = 4000;

/** Each text follows the member's name. */
export const MEMBERSHIP_CHANGE_TEXTS = {
  joined: 'joined the group',
  left: 'left the group',
  removed: 'was removed from the group',
} as const;

export type MembershipChange = keyof typeof MEMBERSHIP_CHANGE_TEXTS;

/** Its URLs are signed for the user who received them. */
export type Attachment = UploadedMedia & AttachmentPreview;

export interface Message {
  id: string;
  threadId: string;
  senderId: string | null;
  /** `null` for Crewfolk support, and for a user who is deleted or hidden from the viewer. */
  sender: PersonSummary | null;
  body: string;
  attachment: Attachment | null;
  listingId: string | null;
  /** Also `null` when the listing is hidden from the viewer. */
  listing: ListingSummary | null;
  /** Set on a message that the server wrote because `sender` joined or left the group. */
  membershipChange: MembershipChange | null;
  clientId: string;
  createdAt: Timestamp;
  /** Strictly increasing within a thread; `since` is compared with it. */
  changedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface NewMessage {
  threadId: string;
  /** May be empty when there is an attachment or a listing. */
  body: string;
  /** A file that the sender uploaded for this thread. */
  attachment?: Pick<UploadedMedia, 'url'>;
  listingId?: string;
  /** Chosen by the sender. Sending the same one again returns the stored message. */
  clientId: string;
}

export interface Thread {
  id: string;
  type: 'direct' | 'group' | 'support';
  groupId: string | null;
  group: { id: string; name: string; coverUrl: string | null; ownerId: string } | null;
  participantIds: string[];
  lastMessageAt: Timestamp;
  lastMessage: Message | null;
  /** At most `MAX_BADGE_COUNT`. */
  unreadCount: number;
  /** The other user of a direct thread, while they are visible to the viewer. */
  peer: PersonSummary | null;
  /** The other user's name if the viewer blocked them. The blocked user sees a deleted account. */
  blockedPeerName: string | null;
  canSend: boolean;
}

export interface MessageListInput extends IdInput, PageInput {
  /** With `since`, lists later changes, oldest first. Without it, lists history, newest first. */
  since?: Timestamp;
}

export interface MarkReadInput extends IdInput {
  /** The newest message that the user has seen. Any later one stays unread. */
  newestId: string;
}

export const newMessageSchema = buildObjectSchema<NewMessage>({
  threadId: idSchema.required(),
  body: buildTextSchema('A message', {
    maxLength: MAX_MESSAGE_LENGTH,
    minLength: 0,
    isMultiline: true,
  }).default(''),
  attachment: Joi.object({ url: mediaUrlSchema.required() }).empty(null),
  listingId: idSchema.empty(null),
  clientId: clientIdSchema.required(),
}).custom((message: NewMessage, helpers) =>
  message.body || message.attachment || message.listingId
    ? message
    : reportInvalid(helpers, 'Write a message first.'),
);

export const chatRoutes = {
  /** Lists the user's threads, except an empty support thread, most recently active first. */
  listThreads: defineRoute<PageInput, Page<Thread>>('get', '/threads', pageFields),
  countUnread: defineRoute<NoInput, BadgeCount>('get', '/threads/unread/count', {}),
  openDirectThread: defineRoute<{ userId: string }, Thread>('post', '/threads/direct', {
    userId: idSchema.required(),
  }),
  getThread: defineRoute<IdInput, Thread>('get', '/threads/:id', idFields),
  listMessages: defineRoute<MessageListInput, Page<Message>>('get', '/threads/:id/messages', {
    ...idFields,
    ...pageFields,
    since: timestampSchema.empty(''),
  }),
  /** Lists the messages that have an attachment, newest first. */
  listFiles: defineRoute<IdInput & PageInput, Page<Message>>('get', '/threads/:id/files', {
    ...idFields,
    ...pageFields,
  }),
  markRead: defineRoute<MarkReadInput, NoContent>('post', '/threads/:id/read', {
    ...idFields,
    newestId: idSchema.required(),
  }),
  deleteMessage: defineRoute<IdInput, Message>('delete', '/messages/:id', idFields),
};

export interface ThreadEvent {
  threadId: string;
}

export interface ChatEvents {
  'message:new': (message: Message) => void;
  'message:deleted': (message: Message) => void;
  /** The user read the thread, on this device or another. */
  'thread:read': (event: ThreadEvent) => void;
  /** The user joined the thread, or a block or an account deletion changed its history for them. */
  'thread:changed': (event: ThreadEvent) => void;
  /** The user is no longer a participant. */
  'thread:removed': (event: ThreadEvent) => void;
}

export type SendResult = Message | { error: ErrorBody };

export interface ChatCommands {
  'message:send': (message: NewMessage, acknowledge: (result: SendResult) => void) => void;
}
