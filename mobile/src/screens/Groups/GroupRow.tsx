import { Badge, formatBadgeCount } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/lib/format';
import { openGroup } from '@/navigation/actions';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { ListedGroup } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { describeGroupSize } from './labels';

export function GroupRow({ group }: { group: ListedGroup }): ReactNode {
  const { name, memberCount, inviteeCount, unreadCount } = group;
  const isOwner = useCurrentUser().id === group.ownerId;

  return (
    <Card
      role="article"
      aria-label={unreadCount > 0 ? `${name}, ${formatBadgeCount(unreadCount)} unread` : name}
    >
      <ListRow
        title={name}
        subtitle={joinDetails([describeGroupSize(memberCount, inviteeCount), isOwner && "You're the owner"])}
        numberOfLines={2}
        leading={<GroupCover group={group} size={56} />}
        trailing={<Badge count={unreadCount} />}
        onPress={() => openGroup(group)}
      />
    </Card>
  );
}
