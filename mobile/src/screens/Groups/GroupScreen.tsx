import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabBar } from '@/components/TabBar';
import type { ScreenProps } from '@/navigation/types';
import { useThread } from '@/queries/chat/threads';
import { useGroup } from '@/queries/groups/groups';
import { useCurrentUser } from '@/queries/session/currentUser';
import { SPACING } from '@/theme/layout';
import type { GroupDetails } from '@crewfolk/contract/groups';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThreadFiles } from '../Chat/ThreadFiles';
import { ThreadView } from '../Chat/ThreadView';
import { IdeaList } from './IdeaList';
import { MembersHeader } from './MembersHeader';
import { TaskList } from './TaskList';

const TAB_LABELS = { chat: 'Chat', ideas: 'Ideas', files: 'Files', tasks: 'Tasks' };

function GroupTabs({ group }: { group: GroupDetails }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('chat');
  const unreadCount = useThread({ id: group.threadId }).data?.unreadCount;

  return (
    <>
      <View style={styles.members}>
        <MembersHeader group={group} inviteeCount={group.invitees.length} />
      </View>
      <TabBar
        labels={TAB_LABELS}
        badgeCounts={{ chat: tab === 'chat' ? 0 : unreadCount }}
        selectedKey={tab}
        onSelect={setTab}
      />
      {tab === 'chat' && <ThreadView threadId={group.threadId} />}
      {tab === 'ideas' && <IdeaList group={group} />}
      {tab === 'files' && <ThreadFiles threadId={group.threadId} />}
      {tab === 'tasks' && <TaskList group={group} />}
    </>
  );
}

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>): ReactNode {
  const { groupId } = route.params;
  const query = useGroup({ id: groupId });
  const isOwner = useCurrentUser().id === query.data?.ownerId;

  const settingsButton = query.data && (
    <IconButton
      icon={isOwner ? 'settings-outline' : 'people-outline'}
      label={isOwner ? 'Group settings' : 'Members'}
      onPress={() => navigation.navigate('GroupSettings', { groupId })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={query.data?.name ?? 'Group'} trailing={settingsButton} />}>
      <QueryView query={query}>{(group) => <GroupTabs key={group.id} group={group} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  members: { paddingHorizontal: SPACING.md },
});
