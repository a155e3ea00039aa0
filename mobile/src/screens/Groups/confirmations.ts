import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { navigationRef } from '@/navigation/actions';
import { deleteGroup, leaveGroup, removeMember, transferOwnership } from '@/queries/groups/groups';
import { runAction } from '@/store/toastStore';
import type { Group, GroupMember } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import { getMemberName } from './MemberRow';
import { openGroupList } from './openGroupList';

/** Does nothing if the user has left the group's screens while the request ran. */
function closeGroupScreens({ id }: Group): void {
  const params = navigationRef.getCurrentRoute()?.params;
  if (params && 'groupId' in params && params.groupId === id) openGroupList();
}

export function confirmMemberRemoval(group: Group, member: GroupMember): void {
  showConfirmation({
    title: `Remove ${getMemberName(member)}?`,
    message: 'They lose the chat, ideas, files and tasks at once. Only the owner can invite them back.',
    confirmLabel: 'Remove',
    isDestructive: true,
    onConfirm: () => runAction(() => removeMember({ id: group.id, userId: member.userId })),
  });
}

export function confirmInvitationCancellation(group: Group, invitee: PersonSummary): void {
  showConfirmation({
    title: `Cancel the invitation to ${invitee.displayName}?`,
    message: 'You can invite them again later.',
    confirmLabel: 'Cancel invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
    onConfirm: () => runAction(() => removeMember({ id: group.id, userId: invitee.id })),
  });
}

export function confirmOwnershipTransfer(group: Group, member: GroupMember): void {
  showConfirmation({
    title: `Make ${getMemberName(member)} the owner?`,
    message: 'They will decide who joins and what is shared. You stay as a member.',
    confirmLabel: 'Make owner',
    onConfirm: () => runAction(() => transferOwnership({ id: group.id, userId: member.userId })),
  });
}

export function confirmLeavingGroup(group: Group, viewerId: string): void {
  showConfirmation({
    title: `Leave ${group.name}?`,
    message: 'You lose its chat, ideas, files and tasks, and need a new invitation to come back.',
    confirmLabel: 'Leave',
    isDestructive: true,
    onConfirm: () =>
      runAction(() => leaveGroup({ id: group.id, userId: viewerId }).then(() => closeGroupScreens(group))),
  });
}

export function confirmGroupDeletion(group: Group): void {
  showConfirmation({
    title: `Delete ${group.name}?`,
    message: "Its chat, ideas, files and tasks are deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: () => runAction(() => deleteGroup({ id: group.id }).then(() => closeGroupScreens(group))),
  });
}
