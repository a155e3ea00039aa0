import type { EmptyStateProps } from '@/components/EmptyState';
import { ListFooterButtons } from '@/components/ListFooterButtons';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { openGroup } from '@/navigation/actions';
import { createGroup, useGroups } from '@/queries/groups/groups';
import { useReceivedInvitations } from '@/queries/groups/invitations';
import { openDialog } from '@/store/dialogStore';
import type { ReactNode } from 'react';
import { GroupNameDialog } from './GroupNameDialog';
import { GroupRow } from './GroupRow';
import { ReceivedInvitations } from './ReceivedInvitations';

const EMPTY_STATE: EmptyStateProps = {
  icon: 'albums-outline',
  title: 'No groups yet',
  message: "Start a private group to keep a project's chat, ideas, files and tasks together.",
};

const INVITED_STATE: EmptyStateProps = {
  icon: 'mail-open-outline',
  title: "You're invited",
  message: 'Open an invitation to see who is in the group, then accept or decline.',
};

export function GroupsScreen(): ReactNode {
  const invitationsQuery = useReceivedInvitations({});

  return (
    <Screen header={<TabHeader title="Groups" />}>
      <PagedList
        query={useGroups({})}
        ListHeaderComponent={<ReceivedInvitations query={invitationsQuery} />}
        emptyState={invitationsQuery.data?.items.length ? INVITED_STATE : EMPTY_STATE}
        renderItem={({ item }) => <GroupRow group={item} />}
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
