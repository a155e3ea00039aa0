import { formatBadgeCount } from '@/components/Badge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabBar } from '@/components/TabBar';
import { useReceivedRequestCount } from '@/queries/connections/lists';
import { useState, type ReactNode } from 'react';
import { ConnectedList, FollowList } from './PeopleLists';
import { ReceivedRequestList, SentRequestList } from './RequestLists';

const LISTS = {
  received: ReceivedRequestList,
  sent: SentRequestList,
  connected: ConnectedList,
  follows: FollowList,
};

export function ConnectionsScreen(): ReactNode {
  const [tab, setTab] = useState<keyof typeof LISTS>('received');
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
      <TabBar labels={labels} selectedKey={tab} onSelect={setTab} />
      <List />
    </Screen>
  );
}
