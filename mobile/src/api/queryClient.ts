import { registerSessionCleanup } from '@/store/sessionStore';
import { ApiError } from '@crewfolk/contract/errors';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

/** Whether the server rejected the request, so that repeating it cannot help. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
    },
    // Offline, a write fails at once and does not wait for the network.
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

export function invalidateRoutes(routes: { path: string }[]): void {
  for (const route of routes) invalidateRoute(route);
}
