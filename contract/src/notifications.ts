import Joi from 'joi';
import type { Timestamp } from './dates';
import type { EventNotificationType } from './events';
import type { GroupNotificationType } from './groups';
import type { MarketplaceNotificationType } from './marketplace';
import type { RelatedPerson } from './people';
import {
  defineRoute,
  type BadgeCount,
  type NoContent,
  type NoInput,
  type Page,
  type PageInput,
} from './route';
import { idSchema, pageFields } from './schemas';

export type NotificationType =
  | 'follow'
  | 'connection_request'
  | 'connection_accepted'
  | 'message'
  | 'support_reply'
  | 'instagram_disputed'
  | 'instagram_lost'
  | 'instagram_removed'
  | GroupNotificationType
  | MarketplaceNotificationType
  | EventNotificationType;

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  /** The id of what the notification opens. For follows and connections it is the actor's id. */
  refId: string;
  read: boolean;
  createdAt: Timestamp;
  /** Who caused it; `null` for a notice from Crewfolk itself. */
  actor: RelatedPerson | null;
  /** What it is about, such as the context of a connection request. */
  subject: string | null;
}

/**
 * The types that each toggle mutes. Support replies and changed or cancelled events are in no category,
 * because missing one could leave a safety question unanswered or send someone to the wrong venue.
 * Nor are changes to the user's own membership of a group, which nothing else reports.
 */
export const NOTIFICATION_TYPES_BY_CATEGORY = {
  messages: ['message'],
  connections: ['connection_request', 'connection_accepted'],
  follows: ['follow'],
  invites: ['group_invite'],
  tasks: ['task_assigned'],
  enquiries: ['enquiry', 'hire', 'listing_filled'],
  bookings: ['booking'],
} satisfies Record<string, NotificationType[]>;

export type NotificationCategory = keyof typeof NOTIFICATION_TYPES_BY_CATEGORY;
export const NOTIFICATION_CATEGORIES = Object.keys(NOTIFICATION_TYPES_BY_CATEGORY) as NotificationCategory[];

export interface NotificationSettings {
  /** Their notifications are still listed, but arrive as read and raise no alert. */
  mutedCategories: NotificationCategory[];
}

export interface NotificationToggle {
  category: NotificationCategory;
  enabled: boolean;
}

export const notificationRoutes = {
  list: defineRoute<PageInput, Page<Notification>>('get', '/notifications', pageFields),
  countUnread: defineRoute<NoInput, BadgeCount>('get', '/notifications/unread/count', {}),
  /** Marks `newestId` and everything older as read, so one that arrives meanwhile stays unread. */
  markRead: defineRoute<{ newestId: string }, NoContent>('post', '/notifications/read', {
    newestId: idSchema.required(),
  }),
  getSettings: defineRoute<NoInput, NotificationSettings>('get', '/me/notification-settings', {}),
  setToggle: defineRoute<NotificationToggle, NotificationSettings>(
    'put',
    '/me/notification-settings/:category',
    {
      category: Joi.string()
        .valid(...NOTIFICATION_CATEGORIES)
        .required(),
      enabled: Joi.boolean().required(),
    },
  ),
};

export interface NotificationEvents {
  'notification:new': (notification: Notification) => void;
  /** The list or the unread count changed in a way that must not alert the user. */
  'notifications:changed': () => void;
}
