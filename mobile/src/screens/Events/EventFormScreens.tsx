import { ErrorState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import type { ScreenProps } from '@/navigation/types';
import { createEvent, updateEvent, useEvent } from '@/queries/events';
import { formatTimeZone, isTimeZone } from '@crewfolk/contract/timeZones';
import type { ReactNode } from 'react';
import { EventForm } from './EventForm';

export function NewEventScreen(): ReactNode {
  const { replaceScreen } = useOwnScreen();
  return (
    <Screen header={<ScreenHeader title="New event" />}>
      <EventForm onSubmit={createEvent} onSuccess={({ id }) => replaceScreen('Event', { eventId: id })} />
    </Screen>
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const id = route.params.eventId;
  const { closeScreen } = useOwnScreen();

  return (
    <Screen header={<ScreenHeader title="Edit event" />}>
      <QueryView query={useEvent({ id })}>
        {(event) =>
          isTimeZone(event.timeZone) ? (
            <EventForm
              event={event}
              onSubmit={(input) => updateEvent({ ...input, id })}
              onSuccess={closeScreen}
            />
          ) : (
            <ErrorState
              icon="time-outline"
              message={`This phone doesn't know ${formatTimeZone(event.timeZone)}. Update its system to edit this event.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
