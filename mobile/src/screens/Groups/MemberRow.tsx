import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { describePerson, joinDetails } from '@/lib/format';
import { openProfile } from '@/navigation/actions';
import type { GroupMember } from '@crewfolk/contract/groups';
import { DELETED_USER_NAME } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';

interface Props {
  member: GroupMember;
  trailing?: ReactNode;
}

const ROLE_LABELS: Record<GroupMember['role'], string> = { owner: 'Owner', member: 'Member' };

export function getMemberName({ person }: GroupMember): string {
  return person?.displayName ?? DELETED_USER_NAME;
}

export function MemberRow({ member, trailing }: Props): ReactNode {
  const { person, role } = member;
  return (
    <ListRow
      title={getMemberName(member)}
      subtitle={joinDetails([ROLE_LABELS[role], person && describePerson(person)])}
      numberOfLines={2}
      leading={<Avatar person={person} />}
      trailing={trailing}
      onPress={person ? () => openProfile(person.id) : undefined}
    />
  );
}
