import { clearImageCache } from '@/api/offlineCache';
import { getQueryKey, queryClient, updateCachedItems } from '@/api/queryClient';
import { subscribeToMissedEvents, subscribeToSocketEvent } from '@/api/socket';
import { chatRoutes, type Thread, type ThreadEvent } from '@crewfolk/contract/chat';
import type { Page } from '@crewfolk/contract/route';
import { evictMessages } from './messages';
import { markThreadUndeliverable } from './outbox';
import { threads } from './resource';

/** Lets a listed thread open, and take messages, offline even if it was never opened before. */
function seedThreads({ items }: Page<Thread>, requestedAt: number): void {
  for (const thread of items) {
    const queryKey = getQueryKey(chatRoutes.getThread, { id: thread.id });
    if (!queryClient.getQueryState(queryKey))
      queryClient.setQueryData(queryKey, thread, { updatedAt: requestedAt });
  }
}

export const useThreads = threads.definePagedQuery(chatRoutes.listThreads, {
  isAvailableOffline: true,
  onResponse: seedThreads,
});
export const useThread = threads.defineQuery(chatRoutes.getThread, { isAvailableOffline: true });
export const useUnreadMessageCount = threads.defineQuery(chatRoutes.countUnread, {
  isAvailableOffline: true,
});

/** Discards a thread that the user can no longer access, except what they wrote and did not send. */
export function dropThread({ threadId }: ThreadEvent): void {
  markThreadUndeliverable(threadId);
  evictMessages(threadId);
  threads.evictQueries(threadId);
  // The list is refetched only while it is on screen and online.
  updateCachedItems(chatRoutes.listThreads, {}, (items) => items.filter(({ id }) => id !== threadId));
  clearImageCache();
  threads.invalidateQueries();
}

subscribeToSocketEvent('thread:removed', dropThread);
// Unlike `invalidateAllQueries`, this restarts a first fetch, whose response may predate the missed events.
subscribeToMissedEvents(() => threads.invalidateQueries());
