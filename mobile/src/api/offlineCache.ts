// Copies threads and profiles to the device, one entry per query, so the app can show them offline.
import { reportUnexpectedError } from '@/lib/errors';
import { truncateHistory, type MessageHistory } from '@/lib/messageHistory';
import { USER_STORAGE_PREFIX } from '@/store/sessionStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { boundedStorage, loadStorageIndex } from './boundedStorage';
import { isClientError, queryClient } from './queryClient';

/** Change it when the shape of a cached response changes, which discards the stored entries. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 3 * millisecondsInWeek;

const CACHED_PATHS: unknown[] = [
  chatRoutes.listThreads.path,
  chatRoutes.countUnread.path,
  chatRoutes.getThread.path,
  chatRoutes.listMessages.path,
  profileRoutes.getProfile.path,
];

/** Of a list, only the first page is stored. */
function selectStoredData({ queryKey: [path], state: { data } }: PersistedQuery): unknown {
  if (path === chatRoutes.listMessages.path) return truncateHistory(data as MessageHistory);
  if (path !== chatRoutes.listThreads.path) return data;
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

export function deleteOfflineCopy(queryKey: QueryKey): void {
  persister.removeQueries({ queryKey }).catch(reportUnexpectedError);
}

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
