import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { loadRelationship } from '../people/relationship';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { relationshipTopic } from './changes';
import { followUser, removeFollower, unfollowUser } from './follows';
import {
  countReceivedRequests,
  listConnections,
  listFollowers,
  listFollowing,
  listReceivedRequests,
  listSentRequests,
} from './lists';
import {
  acceptRequest,
  declineRequest,
  endConnection,
  requestConnection,
  setRequestNote,
  withdrawRequest,
} from './requests';
import { visibilityChangedTopic, withdrawDeletedUser } from './visibilityChanges';

export const connectionsModule: Module = {
  routes: [
    implementRoute(connectionRoutes.getRelationship, ({ db, viewerId }, { id }) =>
      loadRelationship(db, viewerId, id),
    ),
    implementRoute(connectionRoutes.request, requestConnection),
    implementRoute(connectionRoutes.accept, acceptRequest),
    implementRoute(connectionRoutes.decline, declineRequest),
    implementRoute(connectionRoutes.withdraw, withdrawRequest),
    implementRoute(connectionRoutes.end, endConnection),
    implementRoute(connectionRoutes.setNote, setRequestNote),
    implementRoute(connectionRoutes.listReceived, listReceivedRequests),
    implementRoute(connectionRoutes.countReceived, countReceivedRequests),
    implementRoute(connectionRoutes.listSent, listSentRequests),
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
  topics: [relationshipTopic, visibilityChangedTopic],
  hooks: { deletionRequested: withdrawDeletedUser },
};
