import { getUserRoom, isUserConnected } from '../core/rooms';
import type { Topic } from '../core/topics';
import { findNotification } from './queries';

export const notificationCreatedTopic: Topic<{ userId: string; notificationId: string }> = {
  name: 'notification_created',
  getOrderingKey: ({ userId }) => userId,
  async deliver({ db, io }, { userId, notificationId }) {
    if (!isUserConnected(io, userId)) return;
    const notification = await findNotification(db, userId, notificationId);
    if (!notification) return;
    // A trigger stores a notification of a muted type as read, whether the server or SQL created it.
    if (notification.read) io.to(getUserRoom(userId)).emit('notifications:changed');
    else io.to(getUserRoom(userId)).emit('notification:new', notification);
  },
};

export const notificationsChangedTopic: Topic<{ userId: string }> = {
  name: 'notifications_changed',
  getOrderingKey: ({ userId }) => userId,
  deliver({ io }, { userId }) {
    io.to(getUserRoom(userId)).emit('notifications:changed');
  },
};
