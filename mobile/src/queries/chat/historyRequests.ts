import { callApi } from '@/api/client';
import { applyChanges, getLatestChangeTime, type MessageHistory } from '@/lib/messageHistory';
import { chatRoutes, type Message } from '@crewfolk/contract/chat';
import type { Timestamp } from '@crewfolk/contract/dates';

/** What happened to a thread while a request for its messages was in flight. */
interface ConcurrentChanges {
  changes: Message[];
  /** The history changed as a whole, for example through a block. */
  isOutdated: boolean;
}

const pendingRequests = new Set<ConcurrentChanges & { threadId: string }>();

/** Tells the thread's requests in flight of messages that their responses may predate. */
export function recordChanges(threadId: string, messages: Message[]): void {
  for (const request of pendingRequests) if (request.threadId === threadId) request.changes.push(...messages);
}

export function markRequestsOutdated(threadId: string): void {
  for (const request of pendingRequests) if (request.threadId === threadId) request.isOutdated = true;
}

export async function trackChanges<Response>(
  threadId: string,
  pendingResponse: Promise<Response>,
): Promise<ConcurrentChanges & { response: Response }> {
  const request = { threadId, changes: [], isOutdated: false };
  pendingRequests.add(request);
  const response = await pendingResponse.finally(() => pendingRequests.delete(request));
  return { ...request, response };
}

async function fetchPages(id: string, until?: Timestamp, signal?: AbortSignal): Promise<MessageHistory> {
  let { items, next } = await callApi(chatRoutes.listMessages, { id }, { signal });
  // A later page could move the cursor past a change that the first page missed.
  const since = getLatestChangeTime(items);
  while (next && until && items.every(({ createdAt }) => createdAt > until)) {
    const page = await callApi(chatRoutes.listMessages, { id, cursor: next }, { signal });
    items = [...items, ...page.items];
    next = page.next;
  }
  return { items, next, since };
}

/** Fetches the newest page, and older ones as far back as `until`. */
export async function fetchNewestPages(
  threadId: string,
  until?: Timestamp,
  signal?: AbortSignal,
): Promise<MessageHistory> {
  const { response, changes } = await trackChanges(threadId, fetchPages(threadId, until, signal));
  return applyChanges(response, changes);
}

export async function fetchChanges(
  threadId: string,
  since: Timestamp,
  signal: AbortSignal,
): Promise<Message[]> {
  const changes: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi(chatRoutes.listMessages, { id: threadId, since, cursor }, { signal });
    changes.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  recordChanges(threadId, changes);
  return changes;
}
