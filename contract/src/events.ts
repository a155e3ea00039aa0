import {
  catalogFilterFields,
  descriptionSchema,
  type CatalogFilters,
  type CatalogSearchPage,
} from './catalog';
import { clientIdFields, type ClientIdInput } from './clientId';
import { timestampSchema, type Timestamp } from './dates';
import { disciplineListSchema, type Discipline } from './disciplines';
import { buildWholeNumberSchema } from './numbers';
import type { PersonSummary } from './people';
import { defineRoute, type IdInput, type Page, type PageInput } from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';
import { searchFields, type SearchInput, type Suggestions } from './search';
import { timeZoneSchema } from './timeZones';
import { reportInvalid } from './validation';

export type EventNotificationType = 'booking' | 'event_changed' | 'event_cancelled';

export const MAX_EVENT_TITLE_LENGTH = 120;
export const FULLY_BOOKED_MESSAGE = 'Fully booked';
const MAX_CAPACITY = 10_000;

export interface EventInput {
  title: string;
  description: string;
  disciplines: Discipline[];
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** The venue's IANA time zone. */
  timeZone: string;
  venue: string;
  city: string;
  capacity: number;
}

/** Not named `Event`, which is a global type. */
export interface HostedEvent extends EventInput {
  id: string;
  hostId: string;
  host: PersonSummary;
  /** For example "Pune time". */
  timeZoneLabel: string;
  bookedCount: number;
  status: 'scheduled' | 'cancelled';
  /** Whether the viewer holds a seat. */
  isBooked: boolean;
  /** By the server's clock. */
  hasStarted: boolean;
  hasEnded: boolean;
}

export interface CityTimeZoneInput {
  city: string;
  /** The event being edited. It keeps its time zone unless `city` is in a different one than its saved city. */
  eventId?: string;
}

export interface CityTimeZone {
  /** `null` if the city is unknown or spans several time zones. */
  match: Pick<HostedEvent, 'timeZone' | 'timeZoneLabel'> | null;
}

const startsAtSchema = timestampSchema
  .label('The start')
  .custom((startsAt: Timestamp, helpers) =>
    Date.parse(startsAt) <= Date.now()
      ? reportInvalid(helpers, 'The start must be in the future.')
      : startsAt,
  );

const endsAtSchema = timestampSchema.label('The end').custom((endsAt: Timestamp, helpers) => {
  const [{ startsAt }] = helpers.state.ancestors as [Record<string, unknown>];
  return typeof startsAt === 'string' && Date.parse(endsAt) <= Date.parse(startsAt)
    ? reportInvalid(helpers, 'The end must be after the start.')
    : endsAt;
});

export const eventFields = {
  title: buildTextSchema('Title', { maxLength: MAX_EVENT_TITLE_LENGTH }).required(),
  description: descriptionSchema,
  disciplines: disciplineListSchema.min(0).default([]),
  startsAt: startsAtSchema.required(),
  endsAt: endsAtSchema.required(),
  timeZone: timeZoneSchema.required(),
  venue: buildTextSchema('Venue', { maxLength: 200 }).required(),
  city: buildTextSchema('City', { maxLength: 80 }).required(),
  capacity: buildWholeNumberSchema('Capacity', { min: 1, max: MAX_CAPACITY }).required(),
};

export const eventRoutes = {
  list: defineRoute<CatalogFilters & PageInput, Page<HostedEvent>>('get', '/events', {
    ...pageFields,
    ...catalogFilterFields,
  }),
  search: defineRoute<SearchInput, CatalogSearchPage<HostedEvent>>('get', '/search/events', searchFields),
  listHosted: defineRoute<PageInput, Page<HostedEvent>>('get', '/me/events', pageFields),
  create: defineRoute<EventInput & ClientIdInput, HostedEvent>('post', '/events', {
    ...clientIdFields,
    ...eventFields,
  }),
  get: defineRoute<IdInput, HostedEvent>('get', '/events/:id', idFields),
  update: defineRoute<IdInput & EventInput, HostedEvent>('put', '/events/:id', {
    ...idFields,
    ...eventFields,
  }),
  cancel: defineRoute<IdInput, HostedEvent>('post', '/events/:id/cancel', idFields),
  getCityTimeZone: defineRoute<CityTimeZoneInput, CityTimeZone>('get', '/search/city-time-zone', {
    city: eventFields.city,
    eventId: idSchema.empty(''),
  }),
  suggestTimeZones: defineRoute<{ q: string }, Suggestions>('get', '/search/time-zones', {
    q: buildTextSchema('A search', { minLength: 0, maxLength: 80 }).default(''),
  }),
};

export const bookingRoutes = {
  book: defineRoute<IdInput, HostedEvent>('put', '/events/:id/booking', idFields),
  cancel: defineRoute<IdInput, HostedEvent>('delete', '/events/:id/booking', idFields),
  listOwn: defineRoute<PageInput, Page<HostedEvent>>('get', '/me/bookings', pageFields),
  listAttendees: defineRoute<IdInput & PageInput, Page<PersonSummary>>('get', '/events/:id/attendees', {
    ...idFields,
    ...pageFields,
  }),
};
