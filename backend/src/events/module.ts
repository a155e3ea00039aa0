import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { createReindexJob } from '../search/indexing/reindex';
import { bookEvent, cancelBooking } from './bookings';
import { EVENT_INDEX, unindexStartedEventsJob } from './eventIndex';
import { cancelEvent, createEvent, updateEvent } from './events';
import { eventHooks } from './hooks';
import { listAttendees, listBookedEvents, listHostedEvents } from './lists';
import { loadCityTimeZone, loadEvent } from './queries';
import { listUpcomingEvents, searchEvents } from './search';
import { suggestTimeZones } from './timeZones';

export const eventsModule: Module = {
  routes: [
    implementRoute(eventRoutes.list, listUpcomingEvents),
    implementRoute(eventRoutes.search, searchEvents),
    implementRoute(eventRoutes.listHosted, listHostedEvents),
    implementRoute(eventRoutes.create, createEvent),
    implementRoute(eventRoutes.get, ({ db, viewerId }, { id }) => loadEvent(db, viewerId, id)),
    implementRoute(eventRoutes.update, updateEvent),
    implementRoute(eventRoutes.cancel, cancelEvent),
    implementRoute(eventRoutes.getCityTimeZone, loadCityTimeZone),
    implementRoute(eventRoutes.suggestTimeZones, (_context, { q }) => ({ items: suggestTimeZones(q) })),
    implementRoute(bookingRoutes.book, bookEvent),
    implementRoute(bookingRoutes.cancel, cancelBooking),
    implementRoute(bookingRoutes.listOwn, listBookedEvents),
    implementRoute(bookingRoutes.listAttendees, listAttendees),
  ],
  jobs: [createReindexJob(EVENT_INDEX), unindexStartedEventsJob],
  hooks: eventHooks,
};
