import { flattenPages, type ListItem, type PagedData } from '@/lib/pagedData';
import type { Page, PageInput, Route } from '@crewfolk/contract/route';
import { parseInput } from '@crewfolk/contract/validation';
import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { callApi } from './client';
import { getQueryKey, queryClient } from './queryClient';

export interface QueryDefinition<Output> {
  /** Refetches whenever its screen opens or comes back into view. */
  refetchesOnFocus?: boolean;
  /** Gives the previous input's data as a placeholder while the new input loads. */
  keepsPreviousData?: boolean;
  /** Forgets an input's data when the input changes, so that returning to it never shows an old answer. */
  discardsUnusedData?: boolean;
  /** Refetches at an interval for as long as it returns `true`. A paged query passes its first page. */
  isIncomplete?: (output: Output) => boolean;
  /** Receives each response with the time at which its request started. */
  onResponse?: (output: Output, requestedAt: number) => void;
}

export interface QueryOptions {
  enabled?: boolean;
}

const MIN_POLL_INTERVAL_MS = 700;
const MAX_POLL_INTERVAL_MS = 15_000;

async function fetchRoute<Input extends object, Output>(
  route: Route<Input, Output>,
  input: Input,
  signal: AbortSignal,
  { onResponse }: QueryDefinition<Output>,
): Promise<Output> {
  // An overlong query string would be dropped by the HTTP server before it could be refused in words.
  parseInput(route.schema, input);
  const requestedAt = Date.now();
  const output = await callApi(route, input, { signal });
  onResponse?.(output, requestedAt);
  return output;
}

function getPollInterval<Output>(
  { isIncomplete }: QueryDefinition<Output>,
  output: Output | undefined,
  responseCount: number,
): number | false {
  if (output === undefined || !isIncomplete?.(output)) return false;
  return Math.min(responseCount * MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
}

/** Returns the react-query options that single and paged queries share. */
function useSharedOptions(
  queryKey: QueryKey,
  {
    enabled = true,
    refetchesOnFocus,
    keepsPreviousData,
    discardsUnusedData,
  }: QueryDefinition<never> & QueryOptions,
): {
  queryKey: QueryKey;
  enabled: boolean;
  placeholderData?: typeof keepPreviousData;
  staleTime?: number;
  gcTime?: number;
} {
  // Dialogs and the sign-in screens are outside the navigator.
  const navigation = use(NavigationContext);
  const handleFocus = useEffectEvent(() => {
    if (refetchesOnFocus)
      void queryClient.refetchQueries({ queryKey, exact: true, type: 'active' }, { cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener('focus', () => handleFocus()), [navigation]);

  return {
    queryKey,
    enabled,
    ...(keepsPreviousData && enabled && { placeholderData: keepPreviousData }),
    ...(refetchesOnFocus && { staleTime: 0 }),
    ...(discardsUnusedData && { gcTime: 0 }),
  };
}

export function useRouteQuery<Input extends object, Output>(
  route: Route<Input, Output>,
  input: Input,
  options: QueryDefinition<Output> & QueryOptions,
): UseQueryResult<Output> {
  return useQuery({
    ...useSharedOptions(getQueryKey(route, input), options),
    queryFn: ({ signal }) => fetchRoute(route, input, signal, options),
    refetchInterval: ({ state }) => getPollInterval(options, state.data, state.dataUpdateCount),
  });
}

/** A `limit` in `input` applies to the first page only. */
export function usePagedRouteQuery<Input extends PageInput, PageType extends Page<ListItem>>(
  route: Route<Input, PageType>,
  input: Input,
  options: QueryDefinition<PageType> & QueryOptions,
): UseInfiniteQueryResult<PagedData<PageType>> {
  return useInfiniteQuery({
    ...useSharedOptions(getQueryKey(route, input), options),
    queryFn: ({ pageParam, signal }) =>
      fetchRoute(
        route,
        pageParam ? { ...input, cursor: pageParam, limit: undefined } : input,
        signal,
        options,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    refetchInterval: ({ state }) => getPollInterval(options, state.data?.pages[0], state.dataUpdateCount),
    select: flattenPages,
  });
}
