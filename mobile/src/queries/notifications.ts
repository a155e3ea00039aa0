import { cacheResponse } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { storeRelationships } from './connections/relationships';

export const notifications = new Resource({
  isLive: true,
  changesOn: ['notification:new', 'notifications:changed'],
});

export const useNotifications = notifications.definePagedQuery(notificationRoutes.list, {
  onResponse: ({ items }, requestedAt) =>
    storeRelationships(
      items.flatMap(({ actor }) => actor ?? []),
      requestedAt,
    ),
});
export const useUnreadNotificationCount = notifications.defineQuery(notificationRoutes.countUnread);
export const markNotificationsRead = notifications.defineMutation(notificationRoutes.markRead);

const settings = new Resource({ changesOn: ['notifications:changed'] });

export const useNotificationSettings = settings.defineQuery(notificationRoutes.getSettings);
export const setNotificationToggle = settings.defineMutation(notificationRoutes.setToggle, {
  onSuccess: (savedSettings) => cacheResponse(notificationRoutes.getSettings, {}, savedSettings),
});
