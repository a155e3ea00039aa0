import { IconText } from '@/components/IconText';
import type { NotificationPresenter } from '@/lib/notificationPresenter';
import { navigationRef, openGroup } from '@/navigation/actions';
import { useInvitation } from '@/queries/groups/invitations';
import type { GroupMember, GroupNotificationType } from '@crewfolk/contract/groups';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { InvitationButtons } from './InvitationButtons';
import { getMemberName } from './labels';
import { openGroupList } from './openGroupList';

const NAMED_MEMBER_COUNT = 4;

function describeMembers(members: GroupMember[]): string {
  const names = members
    .slice(0, NAMED_MEMBER_COUNT)
    .map(({ person }) => getMemberName(person, members))
    .join(', ');
  const otherCount = members.length - NAMED_MEMBER_COUNT;
  return otherCount > 0 ? `With ${names} and ${formatCount(otherCount, 'other')}` : `With ${names}`;
}

function InvitationActions({ groupId }: { groupId: string }): ReactNode {
  const invitation = useInvitation({ id: groupId }).data;
  return (
    <>
      <IconText icon="people-outline" color="secondary">
        {invitation ? describeMembers(invitation.members) : 'Open the invitation to see who is in the group.'}
      </IconText>
      <InvitationButtons groupId={groupId} onAccepted={() => navigationRef.navigate('Group', { groupId })} />
    </>
  );
}

export const GROUP_PRESENTERS: Record<GroupNotificationType, NotificationPresenter> = {
  group_invite: {
    getText: ({ subject }) => `invited you to ${subject}.`,
    openTarget: ({ refId }) => navigationRef.navigate('GroupInvitation', { groupId: refId }),
    // The key resets the buttons' pending state when the list recycles the row.
    renderActions: ({ refId }) => <InvitationActions key={refId} groupId={refId} />,
  },
  group_ownership: {
    icon: 'key-outline',
    getText: ({ subject }) => `You are now the owner of ${subject}.`,
    openTarget: ({ refId }) => openGroup({ id: refId }),
  },
  group_removal: {
    icon: 'person-remove-outline',
    getText: ({ subject }) => `You were removed from ${subject}.`,
    openTarget: openGroupList,
  },
  group_deleted: {
    icon: 'trash-outline',
    getText: ({ subject }) => `The group ${subject} was deleted.`,
    openTarget: openGroupList,
  },
  task_assigned: {
    getText: ({ subject }) => `assigned you a task: ${subject}`,
    openTarget: ({ refId }) => navigationRef.navigate('Task', { taskId: refId }),
  },
};
