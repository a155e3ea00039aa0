import type { ButtonProps } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentUser } from '@/queries/session/currentUser';
import { canInvite, type Group } from '@crewfolk/contract/groups';
import { useState, type ReactNode } from 'react';
import { InviteSheet } from './InviteSheet';
import { describeGroupSize } from './labels';

interface Props {
  group: Group;
  /** Omitted where the invitees have a list of their own. */
  inviteeCount?: number;
}

/** The member count and, for those who may invite, the button that opens the Invite sheet. */
export function MembersHeader({ group, inviteeCount = 0 }: Props): ReactNode {
  const user = useCurrentUser();
  const [isInviting, setIsInviting] = useState(false);
  const inviteButton: ButtonProps = {
    label: 'Invite',
    icon: 'person-add-outline',
    onPress: () => setIsInviting(true),
  };

  return (
    <>
      <SectionHeader
        title={describeGroupSize(group.memberCount, inviteeCount)}
        action={canInvite(group, user.id) ? inviteButton : null}
      />
      {isInviting && <InviteSheet groupId={group.id} onClose={() => setIsInviting(false)} />}
    </>
  );
}
