import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { showMenu } from '@/components/overlays/MenuDialog';
import { PersonRow } from '@/components/people/PersonRow';
import { SectionHeader } from '@/components/SectionHeader';
import { isAssignable, type GroupDetails, type GroupMember } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  confirmInvitationCancellation,
  confirmMemberRemoval,
  confirmOwnershipTransfer,
  confirmPostDeletion,
} from './confirmations';
import { getMemberName } from './labels';
import { MemberRow } from './MemberRow';
import { MembersHeader } from './MembersHeader';

interface Props {
  group: GroupDetails;
  isOwner: boolean;
}

function showMemberMenu(group: GroupDetails, member: GroupMember): void {
  showMenu(getMemberName(member.person, group.members), [
    isAssignable(member) && {
      label: 'Make owner',
      icon: 'key-outline',
      onPress: () => confirmOwnershipTransfer(group, member),
    },
    {
      label: 'Delete their posts',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmPostDeletion(group, member),
    },
    {
      label: 'Remove from group',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => confirmMemberRemoval(group, member),
    },
  ]);
}

export function MemberList({ group, isOwner }: Props): ReactNode {
  const rows = group.members.map((member) => {
    const menuButton = isOwner && member.role !== 'owner' && (
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`More options for ${getMemberName(member.person, group.members)}`}
        onPress={() => showMemberMenu(group, member)}
      />
    );
    return <MemberRow key={member.userId} member={member} members={group.members} trailing={menuButton} />;
  });
  return (
    <View>
      <MembersHeader group={group} />
      <Card>{rows}</Card>
    </View>
  );
}

export function InviteeList({ group, isOwner }: Props): ReactNode {
  if (group.invitees.length === 0) return null;
  const rows = group.invitees.map((invitee) => {
    const cancelButton = isOwner && (
      <IconButton
        variant="plain"
        icon="close"
        label={`Cancel the invitation to ${invitee.displayName}`}
        onPress={() => confirmInvitationCancellation(group, invitee)}
      />
    );
    return <PersonRow key={invitee.id} person={invitee} trailing={cancelButton} />;
  });
  return (
    <View>
      <SectionHeader title="Invited" />
      <Card>{rows}</Card>
    </View>
  );
}
