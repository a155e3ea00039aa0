import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { storePageRelationships } from './relationships';
import { connections } from './resource';

const PEOPLE_LIST = { onResponse: storePageRelationships };

export const useReceivedRequests = connections.definePagedQuery(connectionRoutes.listReceived, PEOPLE_LIST);
export const useReceivedRequestCount = connections.defineQuery(connectionRoutes.countReceived);
export const useSentRequests = connections.definePagedQuery(connectionRoutes.listSent, PEOPLE_LIST);
export const useConnectedPeople = connections.definePagedQuery(connectionRoutes.listConnected, {
  ...PEOPLE_LIST,
  keepsPreviousData: true,
});
export const useFollowers = connections.definePagedQuery(followRoutes.listFollowers, PEOPLE_LIST);
export const useFollowedPeople = connections.definePagedQuery(followRoutes.listFollowing, PEOPLE_LIST);
export const useBlockedPeople = connections.definePagedQuery(blockRoutes.listBlocked);
