import type { ScreenDefinitions } from '@/navigation/types';
import { AttendeesScreen } from './AttendeesScreen';
import { EditEventScreen, NewEventScreen } from './EventFormScreens';
import { EventScreen } from './EventScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Event: { eventId: string };
    NewEvent: undefined;
    EditEvent: { eventId: string };
    Attendees: { eventId: string };
  }
}

export const EVENT_SCREENS = {
  Event: { path: 'events/:eventId', component: EventScreen },
  NewEvent: { path: 'events/new', component: NewEventScreen },
  EditEvent: { path: 'events/:eventId/edit', component: EditEventScreen },
  Attendees: { path: 'events/:eventId/attendees', component: AttendeesScreen },
} satisfies ScreenDefinitions;
