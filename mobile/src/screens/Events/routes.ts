import { Stack } from '@/navigation/stack';
import { AttendeesScreen } from './AttendeesScreen';
import { EditEventScreen, NewEventScreen } from './EventFormScreens';
import { EventScreen } from './EventScreen';

export type EventParams = {
  Event: { eventId: string };
  NewEvent: undefined;
  EditEvent: { eventId: string };
  Attendees: { eventId: string };
};

export const EVENT_PATHS: Record<keyof EventParams, string> = {
  Event: 'events/:eventId',
  NewEvent: 'events/new',
  EditEvent: 'events/:eventId/edit',
  Attendees: 'events/:eventId/attendees',
};

export const eventScreens = (
  <>
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="NewEvent" component={NewEventScreen} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
    <Stack.Screen name="Attendees" component={AttendeesScreen} />
  </>
);
