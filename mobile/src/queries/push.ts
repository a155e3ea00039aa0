import { subscribeToSocketEvent, useSocketEvent } from '@/api/socket';
import { sendWrite } from '@/api/writes';
import { reportUnexpectedError } from '@/services/errorReports';
import { getServices } from '@/services/services';
import type { Notification } from '@crewfolk/contract/notifications';
import { pushRoutes } from '@crewfolk/contract/push';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

async function registerDevice(): Promise<void> {
  const token = await getServices().push?.register();
  if (token) await sendWrite(pushRoutes.registerToken, { token, platform: Platform.OS });
}

/** Reports each notification once, whether the socket, the push service or both deliver it. */
function subscribeToNotifications(onReceive: (notification: Notification) => void): () => void {
  const receivedKeys = new Set<string>();

  function handleNotification(notification: Notification): void {
    // A repeated notification keeps its `id` and gets a new `createdAt`.
    const key = `${notification.id} ${notification.createdAt}`;
    if (receivedKeys.has(key)) return;
    receivedKeys.add(key);
    onReceive(notification);
  }

  const unsubscribeFromSocket = subscribeToSocketEvent('notification:new', handleNotification);
  const unsubscribeFromPush = getServices().push?.onReceive(handleNotification);
  return () => {
    unsubscribeFromSocket();
    unsubscribeFromPush?.();
  };
}

/** Registers the device, and passes each notification that arrives to `onReceive`. */
export function usePushNotifications(onReceive: (notification: Notification) => void): void {
  const { mutate, isError } = useMutation({ mutationFn: registerDevice, onError: reportUnexpectedError });
  useEffect(() => mutate(), [mutate]);
  useSocketEvent('connect', () => {
    if (isError) mutate();
  });
  useEffect(() => subscribeToNotifications(onReceive), [onReceive]);
}
