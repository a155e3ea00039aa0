import { ListFooterButtons } from '@/components/ListFooterButtons';
import { Screen } from '@/components/Screen';
import { TabBar } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import type { CatalogFilters } from '@crewfolk/contract/catalog';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BookedEventList, HostedEventList, UpcomingEventList } from './EventLists';

const TAB_LABELS = { upcoming: 'Upcoming', booked: 'My bookings', hosted: 'Hosting' };

export function EventsScreen(): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('upcoming');
  const [filters, setFilters] = useState<CatalogFilters>({});

  return (
    <Screen header={<TabHeader title="Events" />}>
      <TabBar labels={TAB_LABELS} selectedKey={tab} onSelect={setTab} />
      {tab === 'upcoming' && <UpcomingEventList filters={filters} onChangeFilters={setFilters} />}
      {tab === 'booked' && <BookedEventList />}
      {tab === 'hosted' && <HostedEventList />}
      <ListFooterButtons
        buttons={[{ label: 'Host an event', icon: 'add', onPress: () => navigation.navigate('NewEvent') }]}
      />
    </Screen>
  );
}
