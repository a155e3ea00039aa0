import { Avatar } from '@/components/Avatar';
import type { Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';

interface Props {
  thread: Thread;
  size?: number;
}

export function ThreadAvatar({ thread: { type, group, peer }, size }: Props): ReactNode {
  const person = group ? { id: group.id, displayName: group.name, avatarUrl: group.coverUrl } : peer;
  return <Avatar person={person} size={size} icon={type === 'support' ? 'help-buoy-outline' : undefined} />;
}
