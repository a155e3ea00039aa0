import { callApi } from '@/api/client';
import { cacheResponse } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import {
  bookingRoutes,
  eventRoutes,
  type CityTimeZone,
  type CityTimeZoneInput,
  type HostedEvent,
} from '@crewfolk/contract/events';
import { notifications } from './notifications';

const events = new Resource();

export const useUpcomingEvents = events.definePagedQuery(eventRoutes.list);
export const useEventSearch = events.definePagedQuery(eventRoutes.search, {
  keepsPreviousData: true,
  discardsUnusedData: true,
});
export const useCityTimeZone = events.defineQuery(eventRoutes.getCityTimeZone, { discardsUnusedData: true });

export function fetchCityTimeZone(input: CityTimeZoneInput): Promise<CityTimeZone> {
  return callApi(eventRoutes.getCityTimeZone, input);
}

// A booking, and a change to a booked event, come with a notification or its removal.
const ownEvents = new Resource({ dependsOn: [events, notifications] });

export const useEvent = ownEvents.defineQuery(eventRoutes.get);
export const useHostedEvents = ownEvents.definePagedQuery(eventRoutes.listHosted);
export const useBookedEvents = ownEvents.definePagedQuery(bookingRoutes.listOwn);
export const useAttendees = ownEvents.definePagedQuery(bookingRoutes.listAttendees);

function cacheEvent(event: HostedEvent): void {
  cacheResponse(eventRoutes.get, { id: event.id }, event);
}

export const updateEvent = events.defineMutation(eventRoutes.update, { onSuccess: cacheEvent });
export const createEvent = events.defineCreation(eventRoutes.create, {
  onSuccess: cacheEvent,
  updateRecord: ({ id }, input) => updateEvent({ ...input, id }),
});
export const cancelEvent = events.defineMutation(eventRoutes.cancel, { onSuccess: cacheEvent });
export const bookSeat = events.defineMutation(bookingRoutes.book, { onSuccess: cacheEvent });
export const cancelBooking = events.defineMutation(bookingRoutes.cancel, { onSuccess: cacheEvent });
