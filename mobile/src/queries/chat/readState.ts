import { useSocketEvent } from '@/api/socket';
import { sendWrite } from '@/api/writes';
import { reportUnexpectedError } from '@/services/errorReports';
import { chatRoutes, type Message, type Thread } from '@crewfolk/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../network';
import { useCurrentUser } from '../session/currentUser';

const visibleThreadIds = new Set<string>();

export function isThreadVisible(threadId: string): boolean {
  return visibleThreadIds.has(threadId);
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Marks the thread read up to the message `newestId`, while it is on screen and the app is in the foreground. */
export function useMarkThreadRead({ id, unreadCount }: Thread, newestId: string | undefined): void {
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppFocused;
  const shouldMarkRead = useIsOnline() && isVisible && unreadCount > 0;

  useEffect(() => {
    if (!isVisible) return;
    visibleThreadIds.add(id);
    return () => void visibleThreadIds.delete(id);
  }, [id, isVisible]);

  useEffect(() => {
    if (shouldMarkRead && newestId)
      sendWrite(chatRoutes.markRead, { id, newestId }).catch(reportUnexpectedError);
  }, [id, newestId, shouldMarkRead]);
}

/** Reports other people's messages that arrive while the thread is on screen. */
export function useIncomingMessages(threadId: string, onMessage: (message: Message) => void): void {
  const viewerId = useCurrentUser().id;
  useSocketEvent('message:new', (message) => {
    if (message.threadId === threadId && message.senderId !== viewerId && isThreadVisible(threadId))
      onMessage(message);
  });
}
