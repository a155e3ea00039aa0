import { Avatar } from '@/components/Avatar';
import type { Group } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';

interface Props {
  group: Pick<Group, 'id' | 'name' | 'coverUrl'>;
  size?: number;
}

export function GroupCover({ group, size }: Props): ReactNode {
  return <Avatar person={{ id: group.id, displayName: group.name, avatarUrl: group.coverUrl }} size={size} />;
}
