import { getQueryKey, updateCachedData, updateCachedItems } from '@/api/queryClient';
import { subscribeToMissedEvents } from '@/api/socket';
import { sendWrite } from '@/api/writes';
import { isAccessError } from '@/lib/errors';
import { reportUnexpectedError } from '@/services/errorReports';
import { setReadMark, useReadMarkStore } from '@/store/readMarkStore';
import { chatRoutes, type Thread } from '@crewfolk/contract/chat';
import { groupRoutes } from '@crewfolk/contract/groups';
import type { BadgeCount } from '@crewfolk/contract/route';

const RETRY_DELAY_MS = 10_000;

let retryTimer: ReturnType<typeof setTimeout> | undefined;

async function sendReadMark(id: string, newestId: string): Promise<void> {
  try {
    await sendWrite(chatRoutes.markRead, { id, newestId });
  } catch (error) {
    reportUnexpectedError(error);
    if (!isAccessError(error)) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(sendQueuedReadMarks, RETRY_DELAY_MS);
      return;
    }
  }
  if (useReadMarkStore.getState()[id] === newestId) setReadMark(id, '');
}

function sendQueuedReadMarks(): void {
  for (const [id, newestId] of Object.entries(useReadMarkStore.getState())) void sendReadMark(id, newestId);
}

/** Clears the badges without waiting for the server, whose `thread:read` event then refetches them. */
function clearCachedUnreadCount(id: string, newestId: string): void {
  let clearedCount = 0;
  function clearCount(thread: Thread): Thread {
    if (thread.id !== id || thread.lastMessage?.id !== newestId) return thread;
    clearedCount = Math.max(clearedCount, thread.unreadCount);
    return { ...thread, unreadCount: 0 };
  }

  updateCachedItems(chatRoutes.listThreads, {}, (items) => items.map(clearCount));
  updateCachedData(getQueryKey(chatRoutes.getThread, { id }), clearCount);
  if (clearedCount === 0) return;
  updateCachedItems(groupRoutes.list, {}, (groups) =>
    groups.map((group) => (group.threadId === id ? { ...group, unreadCount: 0 } : group)),
  );
  updateCachedData<BadgeCount>(getQueryKey(chatRoutes.countUnread, {}), ({ count }) => ({
    count: Math.max(count - clearedCount, 0),
  }));
}

/** Marks the thread read up to the message `newestId`, now or when the server can be reached. */
export function enqueueReadMark(threadId: string, newestId: string): void {
  setReadMark(threadId, newestId);
  clearCachedUnreadCount(threadId, newestId);
  void sendReadMark(threadId, newestId);
}

subscribeToMissedEvents(sendQueuedReadMarks);
