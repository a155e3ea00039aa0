import { ApiError } from '@crewfolk/contract/errors';
import type { CityTimeZone, CityTimeZoneInput, HostedEvent } from '@crewfolk/contract/events';
import { buildPersonJoinSql } from '../catalog/users';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, type Queryable, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { addTimeZoneLabel, findCityTimeZone, formatVenueTimeZone } from './cityTimeZones';

export type EventRow = Omit<HostedEvent, 'timeZoneLabel'>;

/** The events `e` that the viewer `$1` can see. */
export const VISIBLE_EVENTS = `(SELECT * FROM events WHERE removed_at IS NULL) e
  ${buildPersonJoinSql(PERSON_SUMMARY_COLUMNS, 'e.host_id')}`;

/** Selects an `EventRow` from `VISIBLE_EVENTS`. */
export const EVENT_COLUMNS = `e.id, e.title, e.description, e.disciplines, e.starts_at AS "startsAt", e.ends_at AS "endsAt",
  e.time_zone AS "timeZone", e.venue, e.city, e.capacity, e.booked_count AS "bookedCount", e.status,
  e.host_id AS "hostId", to_json(person) AS host, e.starts_at <= now() AS "hasStarted", e.ends_at <= now() AS "hasEnded",
  (SELECT status FROM bookings WHERE event_id = e.id AND user_id = $1) IS NOT DISTINCT FROM 'booked' AS "isBooked"`;

export async function loadEvent(db: Queryable, viewerId: string, eventId: string): Promise<HostedEvent> {
  const sql = `SELECT ${EVENT_COLUMNS} FROM ${VISIBLE_EVENTS} WHERE e.id = $2`;
  const event = await queryOptionalRow<EventRow>(db, sql, [viewerId, eventId]);
  if (!event) throw createNotFoundError('event');
  return addTimeZoneLabel(event);
}

export async function loadCityTimeZone(
  { db, viewerId }: UserContext,
  { city, eventId }: CityTimeZoneInput,
): Promise<CityTimeZone> {
  const cityZone = findCityTimeZone(city);
  const event = eventId ? await loadEvent(db, viewerId, eventId) : null;
  const timeZone = event && findCityTimeZone(event.city) === cityZone ? event.timeZone : cityZone;
  return { match: timeZone ? { timeZone, timeZoneLabel: formatVenueTimeZone({ city, timeZone }) } : null };
}

/** Loads the event under its row lock, which serializes all changes to its bookings. Lock any users first. */
export async function lockEvent(tx: Transaction, viewerId: string, eventId: string): Promise<HostedEvent> {
  await executeSql(tx, 'SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
  return loadEvent(tx, viewerId, eventId);
}

export function assertHost({ hostId }: HostedEvent, viewerId: string): void {
  if (hostId !== viewerId) throw new ApiError(403, 'not_host', 'Only the host of this event can do that.');
}

export function assertUpcoming({ status, hasStarted }: HostedEvent): void {
  if (status === 'cancelled') throw new ApiError(409, 'event_cancelled', 'This event was cancelled.');
  if (hasStarted) throw new ApiError(409, 'event_started', 'This event has already started.');
}

export function assertNotEnded({ hasEnded }: HostedEvent): void {
  if (hasEnded) throw new ApiError(409, 'event_ended', 'This event has already ended.');
}
