import { clearImageCache, evictListItem, evictRoutes } from '@/api/offlineCache';
import { usePagedQuery, type PagedQuery } from '@/api/queries';
import { getQueryKey, invalidateRoutes, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { reportUnexpectedError } from '@/lib/errors';
import { removeOutboxEntries } from '@/store/outboxStore';
import { chatRoutes, type Thread, type ThreadEvent } from '@crewfolk/contract/chat';
import type { Page } from '@crewfolk/contract/route';
import { refetchThreadSummary, refreshRecentHistories, reloadHistory, storeMessage } from './chatMessages';
import { useOutboxSender } from './chatOutbox';

/** Lets a listed thread open, and take messages, offline even if it was never opened before. */
function seedThreads({ items }: Page<Thread>, requestedAt: number): void {
  for (const thread of items) {
    const queryKey = getQueryKey(chatRoutes.getThread, { id: thread.id });
    if (!queryClient.getQueryState(queryKey))
      queryClient.setQueryData(queryKey, thread, { updatedAt: requestedAt });
  }
}

export function useThreads(): PagedQuery<Thread> {
  return usePagedQuery(chatRoutes.listThreads, {}, { onResponse: seedThreads });
}

function reloadThread({ threadId }: ThreadEvent): void {
  reloadHistory(threadId);
  refetchThreadSummary(threadId);
}

/** Discards everything that the device holds of a thread that the user can no longer access. */
export function dropThread({ threadId }: ThreadEvent): void {
  removeOutboxEntries((entry) => entry.threadId === threadId);
  evictRoutes([chatRoutes.getThread, chatRoutes.listMessages, chatRoutes.listFiles], threadId);
  evictListItem(chatRoutes.listThreads, threadId);
  clearImageCache();
  invalidateRoutes([chatRoutes.listThreads, chatRoutes.countUnread]);
}

/** Unlike a plain invalidation, this restarts a first fetch, whose response may predate the missed events. */
function catchUpOnThreads(): void {
  invalidateRoutes([
    chatRoutes.listMessages,
    chatRoutes.getThread,
    chatRoutes.listThreads,
    chatRoutes.countUnread,
  ]);
  refreshRecentHistories().catch(reportUnexpectedError);
}

export function useChatUpdates(): void {
  useSocketEvent('connect', catchUpOnThreads);
  useSocketEvent('sync:required', catchUpOnThreads);
  useSocketEvent('message:new', storeMessage);
  useSocketEvent('message:deleted', storeMessage);
  useSocketEvent('thread:read', ({ threadId }) => refetchThreadSummary(threadId));
  useSocketEvent('thread:changed', reloadThread);
  useSocketEvent('thread:removed', dropThread);
  useOutboxSender();
}
