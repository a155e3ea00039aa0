import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { loadRelationship } from '../people/relationship';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { relationshipTopic } from './changes';
import { followUser, removeFollower, unfollowUser } from './follows';
import { releaseHeldRequestsJob } from './heldRequests';
import { countReceivedRequests, listConnections, listFollowers, listFollowing } from './lists';
import { acceptRequest, declineRequest, endConnection, setRequestNote, withdrawRequest } from './requests';
import { visibilityChangedTopic, withdrawDeletedUser } from './visibilityChanges';

/** The marketplace binds the routes that send and list requests, because a request can carry enquiries. */
export const connectionsModule: Module = {
  routes: [
    implementRoute(connectionRoutes.getRelationship, ({ db, viewerId }, { id }) =>
      loadRelationship(db, viewerId, id),
    ),
    implementRoute(connectionRoutes.accept, acceptRequest),
    implementRoute(connectionRoutes.decline, declineRequest),
    implementRoute(connectionRoutes.withdraw, withdrawRequest),
    implementRoute(connectionRoutes.end, endConnection),
    implementRoute(connectionRoutes.setNote, setRequestNote),
    implementRoute(connectionRoutes.countReceived, countReceivedRequests),
    implementRoute(connectionRoutes.listConnected, listConnections),
    implementRoute(followRoutes.follow, followUser),
    implementRoute(followRoutes.unfollow, unfollowUser),
    implementRoute(followRoutes.removeFollower, removeFollower),
    implementRoute(followRoutes.listFollowers, listFollowers),
    implementRoute(followRoutes.listFollowing, listFollowing),
    implementRoute(blockRoutes.block, blockUser),
    implementRoute(blockRoutes.unblock, unblockUser),
    implementRoute(blockRoutes.listBlocked, listBlockedUsers),
  ],
  jobs: [releaseHeldRequestsJob],
  topics: [relationshipTopic, visibilityChangedTopic],
  hooks: { deletionRequested: withdrawDeletedUser },
};
