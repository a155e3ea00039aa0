import { usePagedQuery, type PagedQuery } from '@/api/queries';
import { invalidateRoutes } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { notificationRoutes, type Notification } from '@crewfolk/contract/notifications';
import { storeRelationships } from './relationships/cache';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(
    notificationRoutes.list,
    {},
    {
      onResponse: ({ items }, requestedAt) =>
        storeRelationships(
          items.flatMap(({ actor }) => actor ?? []),
          requestedAt,
        ),
    },
  );
}

export function refetchNotifications(): void {
  invalidateRoutes([notificationRoutes.list, notificationRoutes.countUnread]);
}

export function useNotificationUpdates(): void {
  useSocketEvent('notification:new', refetchNotifications);
  useSocketEvent('notifications:changed', refetchNotifications);
}
