export type GroupNotificationType = 'group_invite';

export type GroupEvents = Record<never, never>;
