import { ListFooterButtons } from '@/components/ListFooterButtons';
import { Screen } from '@/components/Screen';
import { TabBar } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import type { ListingFilters } from '@crewfolk/contract/marketplace';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { OpenListingList, OwnListingList } from './ListingLists';

const TAB_LABELS = { gig: 'Gigs', service: 'Services', own: 'My listings' };

export function MarketplaceScreen(): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('gig');
  const [filters, setFilters] = useState<ListingFilters>({});
  const kind = tab === 'service' ? 'service' : 'gig';

  return (
    <Screen header={<TabHeader title="Market" />}>
      <TabBar labels={TAB_LABELS} selectedKey={tab} onSelect={setTab} />
      {tab === 'own' ? (
        <OwnListingList />
      ) : (
        <OpenListingList kind={kind} filters={filters} onChangeFilters={setFilters} />
      )}
      <ListFooterButtons
        buttons={[
          {
            label: 'Enquiries',
            icon: 'mail-outline',
            variant: 'outline',
            onPress: () => navigation.navigate('Enquiries'),
          },
          { label: 'Post', icon: 'add', onPress: () => navigation.navigate('NewListing', { kind }) },
        ]}
      />
    </Screen>
  );
}
