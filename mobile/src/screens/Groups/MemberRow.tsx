import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { describePerson, joinDetails } from '@/lib/format';
import { openProfile } from '@/navigation/actions';
import type { GroupMember } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { getMemberName } from './labels';

interface Props {
  member: GroupMember;
  members: GroupMember[];
  trailing?: ReactNode;
}

const ROLE_LABELS: Record<GroupMember['role'], string> = { owner: 'Owner', member: 'Member' };

export function MemberRow({ member, members, trailing }: Props): ReactNode {
  const { person, role } = member;
  return (
    <ListRow
      title={getMemberName(person, members)}
      subtitle={joinDetails([ROLE_LABELS[role], person && describePerson(person)])}
      numberOfLines={2}
      leading={<Avatar person={person} />}
      trailing={trailing}
      onPress={person ? () => openProfile(person.id) : undefined}
    />
  );
}
