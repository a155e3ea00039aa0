import { callApi } from '@/api/client';
import { usePagedQuery } from '@/api/queries';
import { useCurrentUser } from '@/auth/currentUser';
import { Card } from '@/components/Card';
import { ListFooterButtons } from '@/components/ListFooterButtons';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { storeGroup } from '@/hooks/groups';
import { joinDetails } from '@/lib/format';
import { openDialog } from '@/store/dialogStore';
import { groupRoutes } from '@crewfolk/contract/groups';
import { formatCount } from '@crewfolk/contract/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { GroupNameDialog } from './GroupNameDialog';

export function GroupsScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();

  async function createGroup(name: string): Promise<void> {
    const group = await callApi(groupRoutes.create, { name });
    storeGroup(group);
    navigation.navigate('Group', { groupId: group.id });
  }

  return (
    <Screen header={<TabHeader title="Groups" />}>
      <PagedList
        query={usePagedQuery(groupRoutes.list, {})}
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
              onPress={() => navigation.navigate('Group', { groupId: item.id })}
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
              openDialog(<GroupNameDialog title="New group" submitLabel="Create" onSave={createGroup} />),
          },
        ]}
      />
    </Screen>
  );
}
