import { Resource } from '@/api/resource';
import { invitationRoutes } from '@crewfolk/contract/groups';
import { connections } from '../connections/resource';
import { notifications } from '../notifications';
import { cacheGroup, groups } from './groups';

// An invitation is shown and hidden together with its notification.
const invitations = new Resource({
  changesOn: ['notification:new', 'notifications:changed'],
  dependsOn: [groups, connections],
});

export const useInvitation = invitations.defineQuery(invitationRoutes.get);
export const useReceivedInvitations = invitations.definePagedQuery(invitationRoutes.listReceived);
export const useInviteCandidates = invitations.definePagedQuery(invitationRoutes.listCandidates, {
  keepsPreviousData: true,
});
export const useGroupsForInvitee = invitations.definePagedQuery(invitationRoutes.listGroupsForUser);

export const sendInvitations = groups.defineMutation(invitationRoutes.send, { onSuccess: cacheGroup });
export const cancelInvitation = groups.defineMutation(invitationRoutes.cancel);
export const acceptInvitation = groups.defineMutation(invitationRoutes.accept, {
  onSuccess(group) {
    cacheGroup(group);
    notifications.invalidateQueries();
  },
});
export const declineInvitation = notifications.defineMutation(invitationRoutes.decline);
