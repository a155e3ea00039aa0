import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useAttendees } from '@/queries/events';
import type { ReactNode } from 'react';

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Attendees" />}>
      <PagedList
        query={useAttendees({ id: route.params.eventId })}
        emptyState={{
          icon: 'people-outline',
          title: 'No bookings yet',
          message: 'Hashtags in the description help people find your event.',
        }}
        renderItem={({ item }) => (
          <Card>
            <PersonRow person={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
