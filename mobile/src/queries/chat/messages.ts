import { assertOnline, callApi } from '@/api/client';
import { evictRoute, registerOfflineRoute } from '@/api/offlineCache';
import { getQueryKey, invalidateRoute, queryClient, updateCachedData } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { subscribeToMissedEvents, subscribeToSocketEvent } from '@/api/socket';
import {
  applyChanges,
  getLatestChangeTime,
  mergeMessages,
  truncateHistory,
  type MessageHistory,
} from '@/lib/messageHistory';
import { reportUnexpectedError } from '@/services/errorReports';
import { removeOutboxEntry } from '@/store/outboxStore';
import { chatRoutes, type Message } from '@crewfolk/contract/chat';
import type { IdInput } from '@crewfolk/contract/route';
import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchChanges,
  fetchNewestPages,
  markRequestsOutdated,
  recordChanges,
  trackChanges,
} from './historyRequests';
import { threads } from './resource';

/** Limits the requests that one reconnection makes for closed threads. */
const MAX_REFRESHED_HISTORY_COUNT = 10;

const files = new Resource({ isLive: true });

export const useThreadFiles = files.definePagedQuery(chatRoutes.listFiles);

const getHistoryKey = (threadId: string): QueryKey => getQueryKey(chatRoutes.listMessages, { id: threadId });

function getCachedHistory(threadId: string): MessageHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(threadId));
}

function updateCachedHistory(threadId: string, update: (history: MessageHistory) => MessageHistory): void {
  updateCachedData(getHistoryKey(threadId), update);
}

/** A thread can be open on two screens at once: its own and Group home. */
function isThreadOpen(threadId: string): boolean {
  return queryClient.getQueriesData({ queryKey: getHistoryKey(threadId), type: 'active' }).length > 0;
}

function truncateClosedHistory(threadId: string): void {
  if (!isThreadOpen(threadId)) updateCachedHistory(threadId, truncateHistory);
}

/** A message can reach the server although its acknowledgement is lost. */
function removeDeliveredEntries(messages: Message[]): void {
  for (const { clientId } of messages) removeOutboxEntry(clientId);
}

async function fetchHistory(threadId: string, signal: AbortSignal): Promise<MessageHistory> {
  const cached = getCachedHistory(threadId);
  if (!cached?.since) return fetchNewestPages(threadId, cached?.reloadUntil, signal);
  const changes = await fetchChanges(threadId, cached.since, signal);
  // The cache is read again, because socket events may have changed it during the request.
  const history = applyChanges(getCachedHistory(threadId) ?? cached, changes);
  return { ...history, since: getLatestChangeTime(changes) ?? cached.since };
}

/** Replaces the offline copy of a closed thread with its newest page. On failure, the copy is kept. */
async function refreshClosedHistory(threadId: string): Promise<void> {
  if (isThreadOpen(threadId) || !getCachedHistory(threadId)) return;
  const history = await fetchNewestPages(threadId).catch(reportUnexpectedError);
  // A thread that was opened during the request fetches its own history.
  if (history && !isThreadOpen(threadId)) updateCachedHistory(threadId, () => truncateHistory(history));
}

/** Refreshes the most recently used closed threads, one request at a time. */
async function refreshRecentHistories(): Promise<void> {
  const recentQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: getQueryKey(chatRoutes.listMessages, {}), type: 'inactive' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_REFRESHED_HISTORY_COUNT);
  for (const { queryKey } of recentQueries) await refreshClosedHistory((queryKey[1] as IdInput).id);
}

/** Loads the newest page on mount. Each later fetch, on reconnect or on focus, catches up with `since`. */
export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
  const query = useQuery({
    queryKey: getHistoryKey(threadId),
    queryFn: async ({ signal }) => {
      const history = await fetchHistory(threadId, signal);
      removeDeliveredEntries(history.items);
      return history;
    },
    staleTime: 0,
  });
  // Names, listing cards and signed URLs change without a new `changedAt`, so a reopened thread reloads.
  // This effect follows `useQuery`, so that its cleanup runs after the query's observer is removed.
  useEffect(() => () => truncateClosedHistory(threadId), [threadId]);
  return query;
}

async function loadOlderPage(threadId: string, historyQuery: UseQueryResult<MessageHistory>): Promise<void> {
  assertOnline();
  // A history that is reloading gets its cursor from that reload.
  if (!getCachedHistory(threadId)?.since)
    await historyQuery.refetch({ cancelRefetch: false, throwOnError: true });
  const cursor = getCachedHistory(threadId)?.next;
  if (!cursor) return;

  const request = callApi(chatRoutes.listMessages, { id: threadId, cursor });
  const { response: page, changes, isOutdated } = await trackChanges(threadId, request);
  if (isOutdated && isThreadOpen(threadId)) return loadOlderPage(threadId, historyQuery);
  // If the thread was closed meanwhile, the page no longer follows the loaded messages.
  updateCachedHistory(threadId, (history) =>
    history.next === cursor
      ? applyChanges({ ...mergeMessages(history, page.items), next: page.next }, changes)
      : history,
  );
}

export function useOlderMessages(
  threadId: string,
  historyQuery: UseQueryResult<MessageHistory>,
): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => loadOlderPage(threadId, historyQuery) });
}

function reloadHistory(threadId: string): void {
  markRequestsOutdated(threadId);
  updateCachedHistory(threadId, (history) => ({
    ...history,
    since: null,
    reloadUntil: history.items.at(-1)?.createdAt,
  }));
  truncateClosedHistory(threadId);
  invalidateRoute(chatRoutes.listMessages, { id: threadId });
  files.invalidateQueries();
  void refreshClosedHistory(threadId);
}

export function evictMessages(threadId: string): void {
  evictRoute(chatRoutes.listMessages, threadId);
  files.evictQueries(threadId);
}

function addToClosedHistory(message: Message): void {
  const { threadId } = message;
  // An invalidated history may lack earlier messages, which would leave a gap before this one.
  if (queryClient.getQueryState(getHistoryKey(threadId))?.isInvalidated) void refreshClosedHistory(threadId);
  updateCachedHistory(threadId, (history) => truncateHistory(applyChanges(history, [message])));
}

/** Stores a new or deleted message that came in a socket event or a response. */
export function storeMessage(message: Message): void {
  const { threadId } = message;
  recordChanges(threadId, [message]);
  if (!getCachedHistory(threadId)) {
    invalidateRoute(chatRoutes.listMessages, { id: threadId });
  } else if (isThreadOpen(threadId)) {
    updateCachedHistory(threadId, (history) => applyChanges(history, [message]));
  } else {
    addToClosedHistory(message);
  }
  if (message.attachment || message.deletedAt) files.invalidateQueries();
  removeDeliveredEntries([message]);
  threads.invalidateQueries();
}

export const deleteMessage = files.defineMutation(chatRoutes.deleteMessage, { onSuccess: storeMessage });

registerOfflineRoute(chatRoutes.listMessages, truncateHistory);

subscribeToSocketEvent('message:new', storeMessage);
subscribeToSocketEvent('message:deleted', storeMessage);
subscribeToSocketEvent('thread:changed', ({ threadId }) => reloadHistory(threadId));
subscribeToMissedEvents(() => {
  invalidateRoute(chatRoutes.listMessages);
  refreshRecentHistories().catch(reportUnexpectedError);
});
