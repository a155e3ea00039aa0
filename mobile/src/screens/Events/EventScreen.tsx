import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PersonRow } from '@/components/people/PersonRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { joinDetails } from '@/lib/format';
import type { ScreenProps } from '@/navigation/types';
import { useEvent } from '@/queries/events';
import { useCurrentUser } from '@/queries/session/currentUser';
import { DISCIPLINE_LABELS } from '@crewfolk/contract/disciplines';
import type { ReactNode } from 'react';
import { BookingButton, EventMenuButton, HostActions } from './EventActions';
import { EventStatus } from './EventStatus';
import { formatEventTime } from './labels';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const query = useEvent({ id: route.params.eventId });
  const isHost = useCurrentUser().id === query.data?.hostId;
  const menuButton = query.data && <EventMenuButton event={query.data} isHost={isHost} />;

  return (
    <Screen header={<ScreenHeader title="Event" trailing={menuButton} />}>
      <QueryView query={query}>
        {(event) => (
          <ScrollContent footer={isHost ? <HostActions event={event} /> : <BookingButton event={event} />}>
            <HeroCard label={event.city} title={event.title} message={formatEventTime(event)} />
            <EventStatus event={event} />
            <ListRow
              title={event.venue}
              subtitle={event.city}
              leading={<Icon name="location-outline" size={24} color="accent" />}
            />
            {event.disciplines.length > 0 && (
              <ListRow
                title={joinDetails(event.disciplines.map((discipline) => DISCIPLINE_LABELS[discipline]))}
                leading={<Icon name="color-palette-outline" size={24} color="accent" />}
              />
            )}
            {event.description !== '' && <AppText selectable>{event.description}</AppText>}
            <Card>
              <AppText variant="label" color="secondary">
                Hosted by
              </AppText>
              <PersonRow person={event.host} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
