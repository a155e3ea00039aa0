import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { unblockPerson } from '@/queries/connections/actions';
import { useBlockedPeople } from '@/queries/connections/lists';
import { runAction } from '@/store/toastStore';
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
          <Button
            variant="tonal"
            label="Unblock"
            onPress={() => runAction(() => unblockPerson({ id: item.id }))}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Blocked users" />}>
      <PagedList
        query={useBlockedPeople({})}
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
