import { Stack } from '@/navigation/stack';
import { EventsScreen } from './EventsScreen';

export type EventParams = {
  Event: { eventId: string };
};

export const EVENT_PATHS: Record<keyof EventParams, string> = {
  Event: 'events/:eventId',
};

export const eventScreens = (
  <>
    <Stack.Screen name="Event" component={EventsScreen} />
  </>
);
