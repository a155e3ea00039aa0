import { PagedList } from '@/components/PagedList';
import { usePeopleQuery } from '@/hooks/relationships/queries';
import { openSearch } from '@/navigation/actions';
import { connectionRoutes } from '@crewfolk/contract/connections';
import type { ReactNode } from 'react';
import { RequestCard } from './RequestCard';

export function ReceivedRequestList(): ReactNode {
  return (
    <PagedList
      query={usePeopleQuery(connectionRoutes.listReceived, {})}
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
      query={usePeopleQuery(connectionRoutes.listSent, {})}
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
