import { useApiMutation } from '@/api/queries';
import { getQueryKey, invalidateRoutes, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { bookingRoutes, eventRoutes, type HostedEvent } from '@crewfolk/contract/events';
import type { IdInput, Route } from '@crewfolk/contract/route';
import type { UseMutationResult } from '@tanstack/react-query';

/** Routes that show the events which the user hosts or has booked. */
const OWN_EVENT_ROUTES = [
  eventRoutes.get,
  eventRoutes.listHosted,
  bookingRoutes.listOwn,
  bookingRoutes.listAttendees,
];
const ALL_EVENT_ROUTES = [...OWN_EVENT_ROUTES, eventRoutes.list, eventRoutes.search];

function cacheEvent(event: HostedEvent): void {
  queryClient.setQueryData(getQueryKey(eventRoutes.get, { id: event.id }), event);
}

/** Shows the response to a write at once, and refetches what depends on it. */
export function storeEvent(event: HostedEvent): void {
  cacheEvent(event);
  invalidateRoutes(ALL_EVENT_ROUTES);
}

export function useEventMutation(
  route: Route<IdInput, HostedEvent>,
): UseMutationResult<HostedEvent, Error, IdInput> {
  return useApiMutation(route, { invalidates: ALL_EVENT_ROUTES, onSuccess: cacheEvent });
}

export function useEventUpdates(): void {
  useSocketEvent('notification:new', ({ type }) => {
    if (type === 'booking' || type === 'event_changed' || type === 'event_cancelled')
      invalidateRoutes(ALL_EVENT_ROUTES);
  });
  // A cancelled booking and a muted notification arrive without an alert.
  useSocketEvent('notifications:changed', () => invalidateRoutes(OWN_EVENT_ROUTES));
}
