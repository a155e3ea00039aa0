import type { EventNotificationType } from '@crewfolk/contract/events';
import type { NotificationPresenter } from '../Notifications/presenters';

export const EVENT_PRESENTERS = {} as Record<EventNotificationType, NotificationPresenter>;
