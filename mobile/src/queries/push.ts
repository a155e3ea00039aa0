import { callApi } from '@/api/client';
import { subscribeToSocketEvent, useSocketEvent } from '@/api/socket';
import { reportUnexpectedError } from '@/lib/errors';
import { navigationRef } from '@/navigation/actions';
import { NOTIFICATION_PRESENTERS } from '@/screens/Notifications/presenters';
import { getServices } from '@/services/services';
import { showToast, useToastStore } from '@/store/toastStore';
import type { Notification } from '@crewfolk/contract/notifications';
import { pushRoutes } from '@crewfolk/contract/push';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { isThreadVisible } from './chatReadState';

async function registerDevice(): Promise<void> {
  const token = await getServices().push?.register();
  if (token) await callApi(pushRoutes.registerToken, { token, platform: Platform.OS });
}

function showNotification(notification: Notification): void {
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

/** Shows each notification once, whether the socket, the push service or both deliver it. */
function subscribeToNotifications(): () => void {
  const receivedKeys = new Set<string>();
  function handleNotification(notification: Notification): void {
    // A repeated notification keeps its `id` and gets a new `createdAt`.
    const key = `${notification.id} ${notification.createdAt}`;
    if (receivedKeys.has(key)) return;
    receivedKeys.add(key);
    showNotification(notification);
  }

  const unsubscribeFromSocket = subscribeToSocketEvent('notification:new', handleNotification);
  const unsubscribeFromPush = getServices().push?.onReceive(handleNotification);
  return () => {
    unsubscribeFromSocket();
    unsubscribeFromPush?.();
  };
}

/** Registers the device, and shows each notification that arrives as a toast. */
export function usePushNotifications(): void {
  const { mutate, isError } = useMutation({ mutationFn: registerDevice, onError: reportUnexpectedError });
  useEffect(() => mutate(), [mutate]);
  useSocketEvent('connect', () => {
    if (isError) mutate();
  });
  useEffect(() => subscribeToNotifications(), []);
}
