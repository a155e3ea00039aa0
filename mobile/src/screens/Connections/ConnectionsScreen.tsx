import { formatBadgeCount } from '@/components/Badge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabBar } from '@/components/TabBar';
import type { ScreenProps } from '@/navigation/types';
import { useReceivedRequestCount } from '@/queries/connections/lists';
import type { ReactNode } from 'react';
import { ConnectedList, FollowList } from './PeopleLists';
import { ReceivedRequestList, SentRequestList } from './RequestLists';

const LISTS = {
  received: ReceivedRequestList,
  sent: SentRequestList,
  connected: ConnectedList,
  follows: FollowList,
};

const TABS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export function ConnectionsScreen({ route, navigation }: ScreenProps<'Connections'>): ReactNode {
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'received';
  const requestCount = useReceivedRequestCount({}).data?.count;
  const labels = {
    received: requestCount ? `Requests ${formatBadgeCount(requestCount)}` : 'Requests',
    sent: 'Sent',
    connected: 'Connected',
    follows: 'Followers',
  };
  const List = LISTS[tab];

  return (
    <Screen header={<ScreenHeader title="Connections" />}>
      <TabBar labels={labels} selectedKey={tab} onSelect={(name) => navigation.setParams({ tab: name })} />
      <List />
    </Screen>
  );
}
