import type { GroupNotificationType } from '@crewfolk/contract/groups';
import type { NotificationPresenter } from '../Notifications/presenters';

export const GROUP_PRESENTERS = {} as Record<GroupNotificationType, NotificationPresenter>;
