import { callApi } from '@/api/client';
import { evictListItem, evictRoutes } from '@/api/offlineCache';
import { getQueryKey, invalidateRoute, invalidateRoutes, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { reportUnexpectedError } from '@/lib/errors';
import { chatRoutes } from '@crewfolk/contract/chat';
import { groupRoutes, invitationRoutes, type GroupDetails } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import type { IdInput, Route } from '@crewfolk/contract/route';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { dropThread } from './chat';
import { refetchTasks } from './groupTasks';

/** Routes whose `id` is a group's id. */
const GROUP_ROUTES = [groupRoutes.get, invitationRoutes.listCandidates, ideaRoutes.list, taskRoutes.list];

/** Other routes that show a group's name, cover, owner or members. */
const DEPENDENT_ROUTES = [
  groupRoutes.list,
  invitationRoutes.listGroupsForUser,
  chatRoutes.listThreads,
  chatRoutes.getThread,
];

export function refetchGroup(groupId: string): void {
  for (const route of GROUP_ROUTES) invalidateRoute(route, { id: groupId });
  invalidateRoutes(DEPENDENT_ROUTES);
}

export function refetchIdeas({ groupId }: { groupId: string }): void {
  invalidateRoute(ideaRoutes.list, { id: groupId });
}

/** Shows the response to a write at once, and refetches what depends on it. */
export function storeGroup(group: GroupDetails): void {
  queryClient.setQueryData(getQueryKey(groupRoutes.get, { id: group.id }), group);
  refetchGroup(group.id);
}

/** Discards the cached copy. An open screen refetches, and shows the server's reason for the rejection. */
export function evictGroup(groupId: string): void {
  evictRoutes(GROUP_ROUTES, groupId);
  evictListItem(groupRoutes.list, groupId);
  invalidateRoutes(DEPENDENT_ROUTES);
}

function listCachedResponses<Output>(route: Route<IdInput, Output>): Output[] {
  const entries = queryClient.getQueriesData<Output>({ queryKey: getQueryKey(route, {}) });
  return entries.map(([, data]) => data).filter((data) => data !== undefined);
}

async function fetchGroupIds(cursor?: string): Promise<string[]> {
  const { items, next } = await callApi(groupRoutes.list, { cursor });
  return [...items.map(({ id }) => id), ...(next ? await fetchGroupIds(next) : [])];
}

/** Evicts the groups, and their threads, whose `group:removed` event this device missed. */
async function evictFormerGroups(): Promise<void> {
  const threadIdsByGroupId = new Map<string, string>();
  for (const group of listCachedResponses(groupRoutes.get)) threadIdsByGroupId.set(group.id, group.threadId);
  for (const thread of listCachedResponses(chatRoutes.getThread)) {
    if (thread.groupId) threadIdsByGroupId.set(thread.groupId, thread.id);
  }
  if (threadIdsByGroupId.size === 0) return;

  const currentGroupIds = new Set(await fetchGroupIds());
  for (const [groupId, threadId] of threadIdsByGroupId) {
    if (currentGroupIds.has(groupId)) continue;
    dropThread({ threadId });
    evictGroup(groupId);
  }
}

function catchUpOnRemovals(): void {
  evictFormerGroups().catch(reportUnexpectedError);
}

export function useGroupUpdates(): void {
  useSocketEvent('connect', catchUpOnRemovals);
  useSocketEvent('sync:required', catchUpOnRemovals);
  useSocketEvent('group:changed', ({ groupId }) => refetchGroup(groupId));
  useSocketEvent('group:removed', ({ groupId }) => evictGroup(groupId));
  useSocketEvent('relationship:changed', () => invalidateRoute(invitationRoutes.listCandidates));
  useSocketEvent('ideas:changed', refetchIdeas);
  useSocketEvent('task:updated', refetchTasks);
  useSocketEvent('task:deleted', refetchTasks);
}
