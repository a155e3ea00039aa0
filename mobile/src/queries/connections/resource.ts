import { invalidateRoute, invalidateRoutes } from '@/api/queryClient';
import { useSessionStore } from '@/store/sessionStore';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';

const DEPENDENT_ROUTES = [
  connectionRoutes.listReceived,
  connectionRoutes.countReceived,
  connectionRoutes.listSent,
  connectionRoutes.listConnected,
  followRoutes.listFollowers,
  followRoutes.listFollowing,
  blockRoutes.listBlocked,
  chatRoutes.listThreads,
  chatRoutes.getThread,
];

/** Refetches the lists, badges and follower counts that depend on the relationship with `userId`. */
export function refetchRelationshipViews(userId: string): void {
  invalidateRoutes(DEPENDENT_ROUTES);
  for (const id of [userId, useSessionStore.getState().user?.id])
    invalidateRoute(profileRoutes.getProfile, { id });
}
