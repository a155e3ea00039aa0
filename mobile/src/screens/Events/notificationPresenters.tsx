import type { NotificationPresenter } from '@/lib/notificationPresenter';
import { navigationRef } from '@/navigation/actions';
import type { EventNotificationType } from '@crewfolk/contract/events';
import type { Notification } from '@crewfolk/contract/notifications';

const openEvent = ({ refId }: Notification): void => navigationRef.navigate('Event', { eventId: refId });

export const EVENT_PRESENTERS: Record<EventNotificationType, NotificationPresenter> = {
  booking: {
    getText: ({ subject }) => `booked a seat at “${subject}”.`,
    openTarget: ({ refId }) => navigationRef.navigate('Attendees', { eventId: refId }),
  },
  event_changed: {
    getText: ({ subject }) => `changed the time or venue of “${subject}”.`,
    openTarget: openEvent,
  },
  event_cancelled: {
    icon: 'calendar-outline',
    getText: ({ subject }) => `Your booking for “${subject}” was cancelled.`,
    openTarget: openEvent,
  },
};
