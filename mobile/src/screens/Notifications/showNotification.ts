import { navigationRef } from '@/navigation/actions';
import { isThreadVisible } from '@/queries/chat/readState';
import { showToast, useToastStore } from '@/store/toastStore';
import type { Notification } from '@crewfolk/contract/notifications';
import { NOTIFICATION_PRESENTERS } from './presenters';

/** Shows a notification that arrives while the app is open. */
export function showNotification(notification: Notification): void {
  const { type, refId, actor } = notification;
  const isAlreadyOnScreen =
    isThreadVisible(refId) || navigationRef.getCurrentRoute()?.name === 'Notifications';
  // A toast that answers the user's own action, such as one with Undo, is not replaced.
  if (isAlreadyOnScreen || useToastStore.getState().toast || !(type in NOTIFICATION_PRESENTERS)) return;

  const { getText, openTarget } = NOTIFICATION_PRESENTERS[type];
  const text = getText(notification);
  showToast(actor ? `${actor.displayName} ${text}` : text, [
    { label: 'View', onPress: () => openTarget(notification) },
  ]);
}
