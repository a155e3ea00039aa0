// Copies threads, groups and profiles to the device, one entry per query, so the app can show them offline.
import { reportUnexpectedError } from '@/lib/errors';
import { truncateHistory, type MessageHistory } from '@/lib/messageHistory';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from '@/store/sessionStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { groupRoutes } from '@crewfolk/contract/groups';
import { profileRoutes } from '@crewfolk/contract/profiles';
import type { Page } from '@crewfolk/contract/route';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { Image } from 'expo-image';
import { boundedStorage, loadStorageIndex } from './boundedStorage';
import { getQueryKey, isClientError, queryClient } from './queryClient';

/** Change it when the shape of a cached response changes, which discards the stored entries. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 3 * millisecondsInWeek;

const PAGED_PATHS: unknown[] = [chatRoutes.listThreads.path, groupRoutes.list.path, taskRoutes.list.path];
const CACHED_PATHS: unknown[] = [
  ...PAGED_PATHS,
  chatRoutes.countUnread.path,
  chatRoutes.getThread.path,
  chatRoutes.listMessages.path,
  groupRoutes.get.path,
  profileRoutes.getProfile.path,
];

/** Of a list, only the first page is stored. */
function selectStoredData({ queryKey: [path], state: { data } }: PersistedQuery): unknown {
  if (path === chatRoutes.listMessages.path) return truncateHistory(data as MessageHistory);
  if (!PAGED_PATHS.includes(path)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

const persister = experimental_createQueryPersister({
  storage: boundedStorage,
  prefix: `${USER_STORAGE_PREFIX}cache`,
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  serialize: (query) =>
    JSON.stringify({ ...query, state: { ...query.state, data: selectStoredData(query) } }),
});

export async function restoreOfflineCache(): Promise<void> {
  await loadStorageIndex();
  await persister.restoreQueries(queryClient);
}

function deleteOfflineCopy(queryKey: QueryKey): void {
  persister.removeQueries({ queryKey }).catch(reportUnexpectedError);
}

/** Discards each route's data for `id`, from memory and from the device. An open screen refetches it. */
export function evictRoutes(routes: { path: string }[], id: string): void {
  for (const queryKey of routes.map((route) => getQueryKey(route, { id }))) {
    deleteOfflineCopy(queryKey);
    void queryClient.resetQueries({ queryKey });
  }
}

/** Removes an item from a cached list, which is refetched only while it is on screen and online. */
export function evictListItem(route: { path: string }, id: string): void {
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>(getQueryKey(route, {}), (data) => {
    if (!data) return data;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
    return { ...data, pages };
  });
}

/** expo-image stores attachments on disk too, and cannot delete a single entry. */
export function clearImageCache(): void {
  Image.clearDiskCache().catch(reportUnexpectedError);
}

registerSessionCleanup(clearImageCache);

for (const path of CACHED_PATHS) queryClient.setQueryDefaults([path], { gcTime: MAX_AGE_MS });

const appStartedAt = Date.now();

queryClient.getQueryCache().subscribe((event) => {
  const query = event.query as Query;
  if (event.type !== 'updated' || !CACHED_PATHS.includes(query.queryKey[0])) return;
  const { action } = event;
  const isRestoredData = query.state.dataUpdatedAt < appStartedAt;
  if (action.type === 'success' && !isRestoredData)
    persister.persistQuery(query).catch(reportUnexpectedError);
  if (action.type === 'error' && isClientError(action.error)) deleteOfflineCopy(query.queryKey);
});
