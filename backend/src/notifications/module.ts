import { notificationRoutes } from '@crewfolk/contract/notifications';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { hideNotificationsBetween, markNotificationsRead } from './notifications';
import { countUnreadNotifications, listNotifications } from './queries';
import { loadNotificationSettings, setNotificationToggle } from './settings';
import { notificationCreatedTopic, notificationsChangedTopic } from './topics';

export const notificationsModule: Module = {
  routes: [
    implementRoute(notificationRoutes.list, listNotifications),
    implementRoute(notificationRoutes.countUnread, countUnreadNotifications),
    implementRoute(notificationRoutes.markRead, (context, { newestId }) =>
      markNotificationsRead(context, newestId),
    ),
    implementRoute(notificationRoutes.getSettings, loadNotificationSettings),
    implementRoute(notificationRoutes.setToggle, setNotificationToggle),
  ],
  topics: [notificationCreatedTopic, notificationsChangedTopic],
  hooks: { userBlocked: hideNotificationsBetween },
};
