import { callApi } from '@/api/client';
import { useIsOnline } from '@/api/network';
import { reportUnexpectedError } from '@/lib/errors';
import { chatRoutes, type Thread } from '@crewfolk/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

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
      callApi(chatRoutes.markRead, { id, newestId }).catch(reportUnexpectedError);
  }, [id, newestId, shouldMarkRead]);
}
