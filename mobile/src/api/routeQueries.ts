import { showError } from '@/lib/errors';
import type { Page, PageInput, Route } from '@crewfolk/contract/route';
import { parseInput } from '@crewfolk/contract/validation';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client';
import { getQueryKey, invalidateRoutes } from './queryClient';

export interface QueryOptions<Output> {
  enabled?: boolean;
  /** Shows the previous input's data while the new input loads. */
  keepsPreviousData?: boolean;
  /** Forgets an input's data when the input changes, so that returning to it never shows an old answer. */
  discardsUnusedData?: boolean;
  /** Receives each response with the time at which its request started. */
  onResponse?: (output: Output, requestedAt: number) => void;
}

export interface PagedData<PageType extends Page<unknown>> {
  items: PageType['items'];
  firstPage: PageType | undefined;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Page<Item>>>;

interface MutationOptions<Input, Output> {
  /** Routes whose data the mutation changes. They are also refetched after a refusal, which implies stale data. */
  invalidates?: { path: string }[];
  onSuccess?: (output: Output, input: Input) => void;
}

async function fetchRoute<Input extends object, Output>(
  route: Route<Input, Output>,
  input: Input,
  signal: AbortSignal,
  { onResponse }: QueryOptions<Output>,
): Promise<Output> {
  // An overlong query string would be dropped by the HTTP server before it could be refused in words.
  parseInput(route.schema, input);
  const requestedAt = Date.now();
  const output = await callApi(route, input, { signal });
  onResponse?.(output, requestedAt);
  return output;
}

function convertOptions({ enabled, keepsPreviousData, discardsUnusedData }: QueryOptions<never>): {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
  gcTime?: number;
} {
  return {
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...(discardsUnusedData && { gcTime: 0 }),
  };
}

export function useApiQuery<Input extends object, Output>(
  route: Route<Input, Output>,
  input: NoInfer<Input>,
  options: QueryOptions<NoInfer<Output>> = {},
): UseQueryResult<Output> {
  return useQuery({
    queryKey: getQueryKey(route, input),
    queryFn: ({ signal }) => fetchRoute(route, input, signal, options),
    ...convertOptions(options),
  });
}

function flattenPages<PageType extends Page<{ id: string; key?: string }>>({
  pages,
}: InfiniteData<PageType>): PagedData<PageType> {
  // An item that moves between two page loads can appear on both.
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.key ?? item.id, item]));
  return { items: [...itemsById.values()], firstPage: pages[0] };
}

export function usePagedQuery<Input extends PageInput, PageType extends Page<{ id: string }>>(
  route: Route<Input, PageType>,
  input: NoInfer<Input>,
  options: QueryOptions<NoInfer<PageType>> = {},
): UseInfiniteQueryResult<PagedData<PageType>> {
  return useInfiniteQuery({
    queryKey: getQueryKey(route, input),
    queryFn: ({ pageParam, signal }) =>
      fetchRoute(route, { ...input, cursor: pageParam ?? undefined }, signal, options),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...convertOptions(options),
  });
}

/** A write whose failure is shown as a toast. Forms use `useSchemaForm`, which shows errors beside fields. */
export function useApiMutation<Input extends object, Output>(
  route: Route<Input, Output>,
  { invalidates = [], onSuccess }: MutationOptions<NoInfer<Input>, NoInfer<Output>> = {},
): UseMutationResult<Output, Error, Input> {
  return useMutation<Output, Error, Input>({
    mutationFn: (input: Input) => callApi(route, input),
    onSuccess,
    onError: showError,
    onSettled: () => invalidateRoutes(invalidates),
  });
}
