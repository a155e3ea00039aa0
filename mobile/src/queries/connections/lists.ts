import { usePagedQuery, type PagedData, type QueryOptions } from '@/api/queries';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { Page, PageInput, Route } from '@crewfolk/contract/route';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { storePushedRelationship, storeRelationships } from './cache';
import { refetchRelationshipViews } from './views';

/** A paged list of people whose relationships feed the shared cache. */
export function usePeopleQuery<Input extends PageInput, PageType extends Page<RelatedPerson>>(
  route: Route<Input, PageType>,
  input: NoInfer<Input>,
  options?: QueryOptions<NoInfer<PageType>>,
): UseInfiniteQueryResult<PagedData<PageType>> {
  return usePagedQuery(route, input, {
    ...options,
    onResponse: (page, requestedAt) => storeRelationships(page.items, requestedAt),
  });
}

export function useRelationshipUpdates(): void {
  useSocketEvent('relationship:changed', ({ userId, relationship }) => {
    storePushedRelationship(userId, relationship);
    // Someone who is no longer visible can be in any list.
    if (relationship) refetchRelationshipViews(userId);
    else void queryClient.invalidateQueries();
  });
}
