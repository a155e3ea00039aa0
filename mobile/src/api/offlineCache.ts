// Copies the registered routes' data to the device, one entry per query, so the app can show it offline.

import { isAccessError } from '@/lib/errors';
import { reportUnexpectedError } from '@/services/errorReports';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from '@/store/sessionStore';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query, QueryKey } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { Image } from 'expo-image';
import { boundedStorage, loadStorageIndex } from './boundedStorage';
import { getQueryKey, queryClient } from './queryClient';

/** Change it when the shape of a cached response changes, which discards the stored entries. */
const CACHE_VERSION = '2';
const MAX_AGE_MS = 3 * millisecondsInWeek;

type SelectStoredData<Data> = (data: Data) => Data;

const selectorsByPath = new Map<unknown, SelectStoredData<unknown>>();

const persister = experimental_createQueryPersister({
  storage: boundedStorage,
  prefix: `${USER_STORAGE_PREFIX}cache`,
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  serialize(query) {
    const data = selectorsByPath.get(query.queryKey[0])?.(query.state.data);
    return JSON.stringify({ ...query, state: { ...query.state, data } });
  },
});

export function registerOfflineRoute<Data>(
  { path }: { path: string },
  selectStoredData: SelectStoredData<Data> = (data) => data,
): void {
  selectorsByPath.set(path, selectStoredData as SelectStoredData<unknown>);
  queryClient.setQueryDefaults([path], { gcTime: MAX_AGE_MS });
}

export async function restoreOfflineCache(): Promise<void> {
  await loadStorageIndex();
  await persister.restoreQueries(queryClient);
}

function deleteOfflineCopy(queryKey: QueryKey): void {
  persister.removeQueries({ queryKey }).catch(reportUnexpectedError);
}

/** Discards the route's data for `id`, from memory and from the device. An open screen refetches it. */
export function evictRoute(route: { path: string }, id: string): void {
  const queryKey = getQueryKey(route, { id });
  deleteOfflineCopy(queryKey);
  void queryClient.resetQueries({ queryKey });
}

/** expo-image stores attachments on disk too, and cannot delete a single entry. */
export function clearImageCache(): void {
  Image.clearDiskCache().catch(reportUnexpectedError);
}

registerSessionCleanup(clearImageCache);

const appStartedAt = Date.now();

queryClient.getQueryCache().subscribe((event) => {
  const query = event.query as Query;
  if (event.type !== 'updated' || !selectorsByPath.has(query.queryKey[0])) return;
  const { action } = event;
  const isRestoredData = query.state.dataUpdatedAt < appStartedAt;
  if (action.type === 'success' && !isRestoredData)
    persister.persistQuery(query).catch(reportUnexpectedError);
  if (action.type === 'error' && isAccessError(action.error)) deleteOfflineCopy(query.queryKey);
});
