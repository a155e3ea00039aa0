import { Card } from '@/components/Card';
import { ListFooterButtons } from '@/components/ListFooterButtons';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { joinDetails } from '@/lib/format';
import { openGroup } from '@/navigation/actions';
import { createGroup, useGroups } from '@/queries/groups/groups';
import { useCurrentUser } from '@/queries/session/currentUser';
import { openDialog } from '@/store/dialogStore';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { GroupNameDialog } from './GroupNameDialog';

export function GroupsScreen(): ReactNode {
  const user = useCurrentUser();

  return (
    <Screen header={<TabHeader title="Groups" />}>
      <PagedList
        query={useGroups({})}
        emptyState={{
          icon: 'albums-outline',
          title: 'No groups yet',
          message: "Start a private group to keep a project's chat, ideas, files and tasks together.",
        }}
        renderItem={({ item }) => (
          <Card role="article" aria-label={item.name}>
            <ListRow
              title={item.name}
              subtitle={joinDetails([
                formatCount(item.memberCount, 'member'),
                item.ownerId === user.id && "You're the owner",
              ])}
              numberOfLines={2}
              leading={<GroupCover group={item} size={56} />}
              onPress={() => openGroup(item)}
            />
          </Card>
        )}
      />
      <ListFooterButtons
        buttons={[
          {
            label: 'New group',
            icon: 'add',
            onPress: () =>
              openDialog(
                <GroupNameDialog
                  title="New group"
                  submitLabel="Create"
                  onSave={createGroup}
                  onSaved={openGroup}
                />,
              ),
          },
        ]}
      />
    </Screen>
  );
}
