import type { Notification } from '@crewfolk/contract/notifications';
import type { ReactNode } from 'react';
import type { IconName } from './iconName';

/** How one type of notification reads and behaves. */
export interface NotificationPresenter {
  /** The avatar of a type that has no actor. */
  icon?: IconName;
  /** The sentence that follows the actor's name, or stands alone when there is no actor. */
  getText: (notification: Notification) => string;
  openTarget: (notification: Notification) => void;
  renderActions?: (notification: Notification) => ReactNode;
}
