import { usePagedQuery } from '@/api/queries';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { unblockPerson } from '@/hooks/relationships/actions';
import { runAction } from '@/lib/errors';
import { blockRoutes } from '@crewfolk/contract/connections';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { ReactElement, ReactNode } from 'react';

function renderBlockedUser({ item }: { item: PersonSummary }): ReactElement {
  return (
    <Card role="article" aria-label={item.displayName}>
      <ListRow
        title={item.displayName}
        subtitle={`@${item.handle}`}
        numberOfLines={1}
        leading={<Avatar person={item} />}
        trailing={
          <Button variant="tonal" label="Unblock" onPress={() => runAction(() => unblockPerson(item))} />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Blocked users" />}>
      <PagedList
        query={usePagedQuery(blockRoutes.listBlocked, {})}
        emptyState={{
          icon: 'shield-checkmark-outline',
          title: 'Nobody is blocked',
          message: 'You can block someone from the menu on their profile or request.',
        }}
        renderItem={renderBlockedUser}
      />
    </Screen>
  );
}
