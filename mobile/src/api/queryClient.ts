import { isClientError } from '@/lib/errors';
import { updatePagedItems } from '@/lib/pagedData';
import { registerSessionCleanup } from '@/store/sessionStore';
import type { Page, Route } from '@crewfolk/contract/route';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
    },
    // Offline, a mutation fails at once and does not wait for the network.
    mutations: { networkMode: 'always' },
  },
});

registerSessionCleanup(() => queryClient.clear());

export function getQueryKey(route: { path: string }, input: object): QueryKey {
  return [route.path, input];
}

/** Refetches what is on screen from the route, for inputs that include `input`, and marks the rest stale. */
export function invalidateRoute(route: { path: string }, input: object = {}): void {
  const filters = { queryKey: getQueryKey(route, input) };
  // Without the cancellation, a first fetch that started before the change would count as fresh.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

export function invalidateAllQueries(): void {
  void queryClient.invalidateQueries();
}

export function cacheResponse<Input extends object, Output>(
  route: Route<Input, Output>,
  input: NoInfer<Input>,
  output: NoInfer<Output>,
): void {
  queryClient.setQueryData(getQueryKey(route, input), output);
}

export type Rollback = () => void;

/** Does nothing unless the query has data. Returns a function that restores the previous data. */
export function updateCachedData<Data>(queryKey: QueryKey, update: (data: Data) => Data): Rollback {
  const previousData = queryClient.getQueryData<Data>(queryKey);
  if (previousData !== undefined) queryClient.setQueryData(queryKey, update(previousData));
  return () => queryClient.setQueryData<Data>(queryKey, (data) => data && previousData);
}

/** `updateCachedData` for the items of a paged route. */
export function updateCachedItems<Input extends object, Item>(
  route: Route<Input, Page<Item>>,
  input: NoInfer<Input>,
  update: (items: Item[]) => Item[],
): Rollback {
  return updateCachedData<InfiniteData<Page<Item>>>(getQueryKey(route, input), (data) =>
    updatePagedItems(data, update),
  );
}
