import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { navigationRef } from '@/navigation/actions';
import {
  deleteGroup,
  deleteMemberPosts,
  leaveGroup,
  removeMember,
  transferOwnership,
} from '@/queries/groups/groups';
import { cancelInvitation } from '@/queries/groups/invitations';
import { showToast } from '@/store/toastStore';
import type { Group, GroupDetails, GroupMember } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import { getMemberName } from './labels';
import { openGroupList } from './openGroupList';

/** Does nothing if the user has left the group's screens while the request ran. */
function closeGroupScreens({ id }: Group): void {
  const params = navigationRef.getCurrentRoute()?.params;
  if (params && 'groupId' in params && params.groupId === id) openGroupList();
}

export function confirmMemberRemoval(group: GroupDetails, member: GroupMember): void {
  showConfirmation({
    title: `Remove ${getMemberName(member.person, group.members)}?`,
    message: 'They lose the chat, ideas, files and tasks at once. Only the owner can invite them back.',
    confirmLabel: 'Remove',
    isDestructive: true,
    saveChange: () => removeMember({ id: group.id, userId: member.userId }),
  });
}

export function confirmPostDeletion(group: GroupDetails, member: GroupMember): void {
  showConfirmation({
    title: `Delete all posts by ${getMemberName(member.person, group.members)}?`,
    message:
      "Their messages, files and ideas in this group are deleted for everyone, including any that you can't see. This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
    saveChange: () =>
      deleteMemberPosts({ id: group.id, userId: member.userId }).then(() =>
        showToast('Their posts are being deleted.'),
      ),
  });
}

export function confirmInvitationCancellation(group: Group, invitee: PersonSummary): void {
  showConfirmation({
    title: `Cancel the invitation to ${invitee.displayName}?`,
    message: 'You can invite them again later.',
    confirmLabel: 'Cancel invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
    saveChange: () => cancelInvitation({ id: group.id, userId: invitee.id }),
  });
}

export function confirmOwnershipTransfer(group: GroupDetails, member: GroupMember): void {
  showConfirmation({
    title: `Make ${getMemberName(member.person, group.members)} the owner?`,
    message: 'They will decide who joins and what is shared. You stay as a member.',
    confirmLabel: 'Make owner',
    saveChange: () => transferOwnership({ id: group.id, userId: member.userId }),
  });
}

export function confirmLeavingGroup(group: GroupDetails, viewerId: string): void {
  const consequences = [
    'You lose its chat, ideas, files and tasks, and need a new invitation to come back.',
    group.sentInvitationCount > 0 &&
      `The ${formatCount(group.sentInvitationCount, 'invitation')} you sent will be cancelled.`,
    group.ownerId === viewerId &&
      'The group passes to its longest-standing member, or is deleted if nobody can take it over.',
  ];
  showConfirmation({
    title: `Leave ${group.name}?`,
    message: consequences.filter(Boolean).join(' '),
    confirmLabel: 'Leave',
    isDestructive: true,
    saveChange: () => leaveGroup({ id: group.id, userId: viewerId }).then(() => closeGroupScreens(group)),
  });
}

export function confirmGroupDeletion(group: Group): void {
  showConfirmation({
    title: `Delete ${group.name}?`,
    message: "Its chat, ideas, files and tasks are deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
    saveChange: () => deleteGroup({ id: group.id }).then(() => closeGroupScreens(group)),
  });
}
