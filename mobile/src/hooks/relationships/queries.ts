import { usePagedQuery, type PagedData, type QueryOptions } from '@/api/queries';
import { invalidateRoute, invalidateRoutes, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { useCurrentUser } from '@/auth/currentUser';
import { chatRoutes } from '@crewfolk/contract/chat';
import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { profileRoutes } from '@crewfolk/contract/profiles';
import type { Page, PageInput, Route } from '@crewfolk/contract/route';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { storePushedRelationship, storeRelationships } from './cache';

const DEPENDENT_ROUTES = [
  connectionRoutes.listReceived,
  connectionRoutes.countReceived,
  connectionRoutes.listSent,
  connectionRoutes.listConnected,
  followRoutes.listFollowers,
  followRoutes.listFollowing,
  chatRoutes.listThreads,
  chatRoutes.getThread,
];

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
  const currentUser = useCurrentUser();
  useSocketEvent('relationship:changed', ({ userId, relationship }) => {
    storePushedRelationship(userId, relationship);
    // Someone who is no longer visible can be in any list.
    if (!relationship) return void queryClient.invalidateQueries();

    invalidateRoutes(DEPENDENT_ROUTES);
    for (const id of [userId, currentUser.id]) invalidateRoute(profileRoutes.getProfile, { id });
  });
}
