import { useSocketEvent } from '@/api/socket';
import type { Message, Thread } from '@crewfolk/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useCurrentUser } from '../session/currentUser';
import { enqueueReadMark } from './readMarks';

const visibleThreadIds = new Set<string>();

export function isThreadVisible(threadId: string): boolean {
  return visibleThreadIds.has(threadId);
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Marks the thread read up to `newest`, while it is on screen and the app is in the foreground. */
export function useMarkThreadRead(
  { id, unreadCount, lastMessage }: Thread,
  newest: Message | undefined,
): void {
  const viewerId = useCurrentUser().id;
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppFocused;
  // `unreadCount` lags behind a received message until the thread is refetched, which can fail.
  const isUncounted = newest && newest.senderId !== viewerId && newest.id !== lastMessage?.id;
  const readMessageId = isVisible && (unreadCount > 0 || isUncounted) ? newest?.id : undefined;

  useEffect(() => {
    if (!isVisible) return;
    visibleThreadIds.add(id);
    return () => void visibleThreadIds.delete(id);
  }, [id, isVisible]);

  useEffect(() => {
    if (readMessageId) enqueueReadMark(id, readMessageId);
  }, [id, readMessageId]);
}

/** Reports other people's messages that arrive while the thread is on screen. */
export function useIncomingMessages(threadId: string, onMessage: (message: Message) => void): void {
  const viewerId = useCurrentUser().id;
  useSocketEvent('message:new', (message) => {
    if (message.threadId === threadId && message.senderId !== viewerId && isThreadVisible(threadId))
      onMessage(message);
  });
}
