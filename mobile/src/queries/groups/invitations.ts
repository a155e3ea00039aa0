import { Resource } from '@/api/resource';
import { invitationRoutes } from '@crewfolk/contract/groups';
import { connections } from '../connections/resource';
import { notifications } from '../notifications';
import { cacheGroup, groups } from './groups';

// An invitation that is cancelled takes its notification with it.
const invitations = new Resource({ changesOn: ['notifications:changed'], dependsOn: [groups, connections] });

export const useInvitation = invitations.defineQuery(invitationRoutes.get);
export const useInviteCandidates = invitations.definePagedQuery(invitationRoutes.listCandidates, {
  keepsPreviousData: true,
});
export const useGroupsForInvitee = invitations.definePagedQuery(invitationRoutes.listGroupsForUser);

export const sendInvitations = groups.defineMutation(invitationRoutes.send, { onSuccess: cacheGroup });
export const acceptInvitation = groups.defineMutation(invitationRoutes.accept, {
  onSuccess(group) {
    cacheGroup(group);
    notifications.invalidateQueries();
  },
});
export const declineInvitation = notifications.defineMutation(invitationRoutes.decline);
