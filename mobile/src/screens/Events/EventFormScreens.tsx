import { callApi } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { ErrorState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { storeEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';
import { eventRoutes, type EventInput } from '@crewfolk/contract/events';
import { formatTimeZone, isTimeZone } from '@crewfolk/contract/timeZones';
import type { ReactNode } from 'react';
import { EventForm } from './EventForm';

export function NewEventScreen({ navigation }: ScreenProps<'NewEvent'>): ReactNode {
  async function createEvent(input: EventInput): Promise<void> {
    const event = await callApi(eventRoutes.create, input);
    storeEvent(event);
    // The user can leave the screen while the request runs.
    if (navigation.isFocused()) navigation.replace('Event', { eventId: event.id });
  }
  return (
    <Screen header={<ScreenHeader title="New event" />}>
      <EventForm onSubmit={createEvent} />
    </Screen>
  );
}

export function EditEventScreen({ route, navigation }: ScreenProps<'EditEvent'>): ReactNode {
  const id = route.params.eventId;
  async function saveEvent(input: EventInput): Promise<void> {
    storeEvent(await callApi(eventRoutes.update, { ...input, id }));
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <Screen header={<ScreenHeader title="Edit event" />}>
      <QueryView query={useApiQuery(eventRoutes.get, { id })}>
        {(event) =>
          isTimeZone(event.timeZone) ? (
            <EventForm event={event} onSubmit={saveEvent} />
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
