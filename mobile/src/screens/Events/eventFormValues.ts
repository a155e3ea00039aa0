import { fetchCityTimeZone } from '@/queries/events';
import { plainDateSchema, type PlainDate, type Timestamp } from '@crewfolk/contract/dates';
import { createValidationError } from '@crewfolk/contract/errors';
import { eventFields, eventRoutes, type EventInput, type HostedEvent } from '@crewfolk/contract/events';
import { plainTimeSchema } from '@crewfolk/contract/times';
import { convertToLocalTime, convertToTimestamp, isTimeZone } from '@crewfolk/contract/timeZones';
import { buildObjectSchema, parseInput } from '@crewfolk/contract/validation';

/** `startsAt` and `endsAt` hold the venue's times of day, so an error about an instant appears beside its time. */
interface EventFormValues extends Omit<EventInput, 'timeZone'> {
  /** `null` while it follows the city. */
  timeZone: string | null;
  startDate: PlainDate;
  /** `null` for an event that ends on its start date. */
  endDate: PlainDate | null;
}

type TypedValues = Record<keyof EventFormValues, string | string[] | null>;

export const UNKNOWN_TIME_ZONE_MESSAGE = "We can't tell this city's time zone. Choose it here.";

export const eventFormSchema = buildObjectSchema<EventFormValues>({
  ...eventFields,
  startDate: plainDateSchema.empty(null).required().label('Date'),
  startsAt: plainTimeSchema.empty(null).required().label('Start time'),
  endDate: plainDateSchema.allow(null),
  endsAt: plainTimeSchema.empty(null).required().label('End time'),
  timeZone: eventFields.timeZone.allow(null),
});

export function buildBlankValues(city: string | null): TypedValues {
  return {
    title: '',
    description: '',
    disciplines: [],
    venue: '',
    city: city ?? '',
    capacity: '',
    timeZone: null,
    startDate: null,
    startsAt: null,
    endDate: null,
    endsAt: null,
  };
}

export function convertToFormValues(event: EventInput): TypedValues {
  const start = convertToLocalTime(event.startsAt, event.timeZone);
  const end = convertToLocalTime(event.endsAt, event.timeZone);
  return {
    ...event,
    capacity: String(event.capacity),
    timeZone: null,
    startDate: start.date,
    startsAt: start.time,
    endDate: end.date === start.date ? null : end.date,
    endsAt: end.time,
  };
}

/** Asks the server again, because the field's own query can lag behind the typed city. */
async function resolveTimeZone(
  { timeZone, city }: EventFormValues,
  savedEvent?: HostedEvent,
): Promise<string> {
  if (timeZone) return timeZone;
  if (savedEvent?.city === city) return savedEvent.timeZone;
  const { match } = await fetchCityTimeZone({ city, eventId: savedEvent?.id });
  if (match && isTimeZone(match.timeZone)) return match.timeZone;
  throw createValidationError({ timeZone: UNKNOWN_TIME_ZONE_MESSAGE });
}

/** Throws a 422 that names the field at fault. `savedEvent` is the event being edited, if any. */
export async function convertToEventInput(
  values: EventFormValues,
  savedEvent?: HostedEvent,
): Promise<EventInput> {
  const { startDate, endDate } = values;
  if (!endDate && values.endsAt < values.startsAt) {
    throw createValidationError({ endsAt: 'Choose a later time, or an end date.' });
  }
  const timeZone = await resolveTimeZone(values, savedEvent);

  function resolveInstant(field: 'startsAt' | 'endsAt', date: PlainDate): Timestamp {
    const time = values[field];
    // An unchanged time keeps its exact instant, or attendees would be told of a change that nobody made.
    const saved = savedEvent && convertToLocalTime(savedEvent[field], timeZone);
    if (savedEvent && saved?.date === date && saved.time === time) return savedEvent[field];

    const instant = convertToTimestamp({ date, time }, timeZone);
    if (instant) return instant;
    throw createValidationError({ [field]: 'The clocks go forward that day and skip this time.' });
  }
  return parseInput(eventRoutes.create.schema, {
    ...values,
    timeZone,
    startsAt: resolveInstant('startsAt', startDate),
    endsAt: resolveInstant('endsAt', endDate ?? startDate),
  });
}
