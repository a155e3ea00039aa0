import { callApi } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { storeEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';
import { eventRoutes, type EventInput } from '@crewfolk/contract/events';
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
        {(event) => <EventForm event={event} onSubmit={saveEvent} />}
      </QueryView>
    </Screen>
  );
}
