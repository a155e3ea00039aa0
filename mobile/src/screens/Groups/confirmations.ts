import { callApi } from '@/api/client';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { evictGroup, refetchGroup, storeGroup } from '@/hooks/groups';
import { runAction } from '@/lib/errors';
import { groupRoutes, type Group, type GroupMember } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import { getMemberName } from './MemberRow';
import { openGroupList } from './openGroupList';

async function removeMember(group: Group, userId: string): Promise<void> {
  await callApi(groupRoutes.removeMember, { id: group.id, userId });
  refetchGroup(group.id);
}

function closeGroup(group: Group): void {
  openGroupList();
  evictGroup(group.id);
}

export function confirmMemberRemoval(group: Group, member: GroupMember): void {
  showConfirmation({
    title: `Remove ${getMemberName(member)}?`,
    message: 'They lose the chat, ideas, files and tasks at once. Only the owner can invite them back.',
    confirmLabel: 'Remove',
    isDestructive: true,
    onConfirm: () => runAction(() => removeMember(group, member.userId)),
  });
}

export function confirmInvitationCancellation(group: Group, invitee: PersonSummary): void {
  showConfirmation({
    title: `Cancel the invitation to ${invitee.displayName}?`,
    message: 'You can invite them again later.',
    confirmLabel: 'Cancel invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
    onConfirm: () => runAction(() => removeMember(group, invitee.id)),
  });
}

export function confirmOwnershipTransfer(group: Group, member: GroupMember): void {
  async function transferOwnership(): Promise<void> {
    storeGroup(await callApi(groupRoutes.transferOwnership, { id: group.id, userId: member.userId }));
  }
  showConfirmation({
    title: `Make ${getMemberName(member)} the owner?`,
    message: 'They will decide who joins and what is shared. You stay as a member.',
    confirmLabel: 'Make owner',
    onConfirm: () => runAction(transferOwnership),
  });
}

export function confirmLeavingGroup(group: Group, viewerId: string): void {
  async function leaveGroup(): Promise<void> {
    await callApi(groupRoutes.removeMember, { id: group.id, userId: viewerId });
    closeGroup(group);
  }
  showConfirmation({
    title: `Leave ${group.name}?`,
    message: 'You lose its chat, ideas, files and tasks, and need a new invitation to come back.',
    confirmLabel: 'Leave',
    isDestructive: true,
    onConfirm: () => runAction(leaveGroup),
  });
}

export function confirmGroupDeletion(group: Group): void {
  async function deleteGroup(): Promise<void> {
    await callApi(groupRoutes.delete, { id: group.id });
    closeGroup(group);
  }
  showConfirmation({
    title: `Delete ${group.name}?`,
    message: "Its chat, ideas, files and tasks are deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: () => runAction(deleteGroup),
  });
}
