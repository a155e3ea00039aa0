import { callApi } from '@/api/client';
import { cacheResponse, getQueryKey, queryClient, updateCachedItems } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { subscribeToMissedEvents, subscribeToSocketEvent } from '@/api/socket';
import { reportUnexpectedError } from '@/services/errorReports';
import { chatRoutes } from '@crewfolk/contract/chat';
import { groupRoutes, type GroupDetails } from '@crewfolk/contract/groups';
import type { IdInput, Route } from '@crewfolk/contract/route';
import { threads } from '../chat/resource';
import { dropThread } from '../chat/threads';

// `thread:changed` follows a block or an unblock, which changes how members are named.
export const groups = new Resource({ isLive: true, changesOn: ['group:changed', 'thread:changed'] });

// Each row carries its thread's unread count.
const groupList = new Resource({ isLive: true, dependsOn: [groups, threads] });

export const useGroups = groupList.definePagedQuery(groupRoutes.list, { isAvailableOffline: true });
export const useGroup = groups.defineQuery(groupRoutes.get, { isAvailableOffline: true });

export function cacheGroup(group: GroupDetails): void {
  cacheResponse(groupRoutes.get, { id: group.id }, group);
}

/** Discards the cached copy. An open screen refetches, and shows the server's reason for the rejection. */
function evictGroup(groupId: string): void {
  groups.evictQueries(groupId);
  // The list is refetched only while it is on screen and online.
  updateCachedItems(groupRoutes.list, {}, (items) => items.filter(({ id }) => id !== groupId));
  groups.invalidateQueries();
}

export const updateGroup = groups.defineMutation(groupRoutes.update, { onSuccess: cacheGroup });
export const createGroup = groups.defineCreation(groupRoutes.create, {
  onSuccess: cacheGroup,
  updateRecord: ({ id }, { name }) => updateGroup({ id, name }),
});
export const transferOwnership = groups.defineMutation(groupRoutes.transferOwnership, {
  onSuccess: cacheGroup,
});
export const removeMember = groups.defineMutation(groupRoutes.removeMember);
export const deleteMemberPosts = groups.defineMutation(groupRoutes.deleteMemberPosts);
export const leaveGroup = groups.defineMutation(groupRoutes.removeMember, {
  onSuccess: (_output, { id }) => evictGroup(id),
});
export const deleteGroup = groups.defineMutation(groupRoutes.delete, {
  onSuccess: (_output, { id }) => evictGroup(id),
});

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

subscribeToSocketEvent('group:removed', ({ groupId }) => evictGroup(groupId));
subscribeToMissedEvents(() => void evictFormerGroups().catch(reportUnexpectedError));
