import { PagedList } from '@/components/PagedList';
import { openSearch } from '@/navigation/actions';
import { useReceivedRequests, useSentRequests } from '@/queries/connections/lists';
import type { ReactNode } from 'react';
import { RequestCard } from './RequestCard';

export function ReceivedRequestList(): ReactNode {
  return (
    <PagedList
      query={useReceivedRequests({})}
      emptyState={{
        icon: 'mail-open-outline',
        title: 'No requests waiting',
        message: 'Work samples and hashtags help the right people find you.',
      }}
      renderItem={({ item }) => <RequestCard request={item} isReceived />}
    />
  );
}

export function SentRequestList(): ReactNode {
  return (
    <PagedList
      query={useSentRequests({})}
      emptyState={{
        icon: 'paper-plane-outline',
        title: 'No open requests',
        message: 'Tap Connect on a search result to ask someone.',
        action: { label: 'Find creators', onPress: openSearch },
      }}
      renderItem={({ item }) => <RequestCard request={item} isReceived={false} />}
    />
  );
}
