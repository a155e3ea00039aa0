import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabBar } from '@/components/TabBar';
import type { ScreenProps } from '@/navigation/types';
import { useReceivedEnquiries, useSentEnquiries } from '@/queries/marketplace';
import { useState, type ReactNode } from 'react';
import { EnquiryCard } from './EnquiryCard';

const TAB_LABELS = { received: 'Received', sent: 'Sent' };

function ReceivedEnquiryList({ listingId }: { listingId?: string }): ReactNode {
  return (
    <PagedList
      query={useReceivedEnquiries({ listingId })}
      emptyState={{
        icon: 'mail-open-outline',
        title: 'No enquiries yet',
        message: 'A listing with a clear title, a city and a rate is easier to find.',
      }}
      renderItem={({ item }) => <EnquiryCard enquiry={item} isReceived />}
    />
  );
}

function SentEnquiryList(): ReactNode {
  return (
    <PagedList
      query={useSentEnquiries({})}
      emptyState={{
        icon: 'paper-plane-outline',
        title: 'Nothing sent yet',
        message: 'Tap Enquire on a gig or a service to talk to its poster.',
      }}
      renderItem={({ item }) => <EnquiryCard enquiry={item} isReceived={false} />}
    />
  );
}

export function EnquiriesScreen(): ReactNode {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('received');
  return (
    <Screen header={<ScreenHeader title="Enquiries" />}>
      <TabBar labels={TAB_LABELS} selectedKey={tab} onSelect={setTab} />
      {tab === 'received' ? <ReceivedEnquiryList /> : <SentEnquiryList />}
    </Screen>
  );
}

export function ListingEnquiriesScreen({ route }: ScreenProps<'ListingEnquiries'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Enquiries" />}>
      <ReceivedEnquiryList listingId={route.params.listingId} />
    </Screen>
  );
}
