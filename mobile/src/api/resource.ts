import { selectFirstPage, type ListItem, type PagedData } from '@/lib/pagedData';
import type { ClientIdInput } from '@crewfolk/contract/clientId';
import type { Page, PageInput, Route } from '@crewfolk/contract/route';
import type { ServerEvents } from '@crewfolk/contract/socket';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { evictRoute, registerOfflineRoute } from './offlineCache';
import { invalidateRoute, type Rollback } from './queryClient';
import { usePagedRouteQuery, useRouteQuery, type QueryDefinition, type QueryOptions } from './routeQueries';
import { subscribeToSocketEvent } from './socket';
import { sendWrite } from './writes';

interface ResourceOptions {
  /** Socket events report every change, so its queries need no refetch when a screen comes into view. */
  isLive?: boolean;
  /** Socket events that invalidate it. */
  changesOn?: (keyof ServerEvents)[];
  /** Resources whose invalidation also invalidates it. */
  dependsOn?: Resource[];
}

interface StoredQueryDefinition<Output> extends QueryDefinition<Output> {
  /** Keeps a copy on the device; of a list, only the first page. */
  isAvailableOffline?: boolean;
}

interface MutationDefinition<Input, Output> {
  /** Updates the cache before the request is sent. The update is rolled back if it fails. */
  applyOptimistically?: (input: Input) => Rollback;
  onSuccess?: (output: Output, input: Input) => unknown;
}

type UseResourceQuery<Input, Result> = (input: Input, options?: QueryOptions) => Result;
type Mutation<Input, Output> = (input: Input) => Promise<Output>;

/** A set of queries that change together. Each of its mutations invalidates all of them. */
export class Resource {
  private readonly routes: { path: string }[] = [];
  private readonly dependents: Resource[] = [];
  private readonly queryDefaults: QueryDefinition<unknown>;
  private optimisticWriteCount = 0;

  constructor({ isLive = false, changesOn = [], dependsOn = [] }: ResourceOptions = {}) {
    this.queryDefaults = { refetchesOnFocus: !isLive };
    for (const resource of dependsOn) resource.dependents.push(this);
    for (const eventName of changesOn) subscribeToSocketEvent(eventName, () => this.invalidateQueries());
  }

  /** Returns the hook that reads `route`. */
  defineQuery<Input extends object, Output>(
    route: Route<Input, Output>,
    definition: StoredQueryDefinition<NoInfer<Output>> = {},
  ): UseResourceQuery<Input, UseQueryResult<Output>> {
    this.routes.push(route);
    if (definition.isAvailableOffline) registerOfflineRoute(route);
    const defaults = { ...this.queryDefaults, ...definition };
    return function useResourceQuery(input, options) {
      return useRouteQuery(route, input, { ...defaults, ...options });
    };
  }

  /** Returns the hook that reads the pages of `route`. */
  definePagedQuery<Input extends PageInput, PageType extends Page<ListItem>>(
    route: Route<Input, PageType>,
    definition: StoredQueryDefinition<NoInfer<PageType>> = {},
  ): UseResourceQuery<Input, UseInfiniteQueryResult<PagedData<PageType>>> {
    this.routes.push(route);
    if (definition.isAvailableOffline) registerOfflineRoute(route, selectFirstPage);
    const defaults = { ...this.queryDefaults, ...definition };
    return function usePagedResourceQuery(input, options) {
      return usePagedRouteQuery(route, input, { ...defaults, ...options });
    };
  }

  /** Returns the function that writes to `route`. A failure invalidates too: a refusal implies stale data, and a lost response hides a change. */
  defineMutation<Input extends object, Output>(
    route: Route<Input, Output>,
    { applyOptimistically, onSuccess }: MutationDefinition<NoInfer<Input>, NoInfer<Output>> = {},
  ): Mutation<Input, Output> {
    return async (input) => {
      const rollBackUpdate = applyOptimistically?.(input);
      if (rollBackUpdate) this.optimisticWriteCount += 1;
      try {
        const output = await sendWrite(route, input);
        await onSuccess?.(output, input);
        return output;
      } catch (error) {
        rollBackUpdate?.();
        throw error;
      } finally {
        if (rollBackUpdate) this.optimisticWriteCount -= 1;
        this.invalidateQueries();
      }
    };
  }

  /**
   * Returns the function that creates a record. The server answers a repeated `clientId` with the first record,
   * so if the input has changed since the first attempt, `updateRecord` applies it.
   */
  defineCreation<Input extends ClientIdInput, Output>(
    route: Route<Input, Output>,
    {
      updateRecord,
      ...definition
    }: MutationDefinition<NoInfer<Input>, NoInfer<Output>> & {
      updateRecord: (record: Output, input: Input) => Promise<NoInfer<Output>>;
    },
  ): (input: Input, clientId: string) => Promise<Output> {
    const createRecord = this.defineMutation(route, definition);
    const sentInputs = new Map<string, Set<string>>();
    return async (input, clientId) => {
      const inputs = (sentInputs.get(clientId) ?? new Set<string>()).add(JSON.stringify(input));
      sentInputs.set(clientId, inputs);
      const record = await createRecord({ ...input, clientId });
      return inputs.size === 1 ? record : updateRecord(record, input);
    };
  }

  /** Refetches the queries on screen and marks the rest stale, here and in dependent resources. */
  invalidateQueries(): void {
    // A refetch would undo an optimistic update. The last optimistic write invalidates instead.
    if (this.optimisticWriteCount > 0) return;
    for (const route of this.routes) invalidateRoute(route);
    for (const resource of this.dependents) resource.invalidateQueries();
  }

  /** Discards the queries whose input has `id`, here and in dependent resources, and their offline copies. */
  evictQueries(id: string): void {
    for (const route of this.routes) evictRoute(route, id);
    for (const resource of this.dependents) resource.evictQueries(id);
  }
}
