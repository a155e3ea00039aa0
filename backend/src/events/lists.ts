import type { HostedEvent } from '@crewfolk/contract/events';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import { buildPersonJoinSql } from '../catalog/users';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { addTimeZoneLabel } from './cityTimeZones';
import { assertHost, EVENT_COLUMNS, loadEvent, VISIBLE_EVENTS, type EventRow } from './queries';

const SELECT_EVENTS = `SELECT ${EVENT_COLUMNS}, concat(e.starts_at, '|', e.id) AS cursor FROM ${VISIBLE_EVENTS}`;

/** Every event of the viewer, past and cancelled ones included, latest start first. */
export async function listHostedEvents(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<HostedEvent>> {
  const rows = await queryRows<CursorRow<EventRow>>(
    db,
    `${SELECT_EVENTS} WHERE e.host_id = $1 AND (e.starts_at, e.id) < ($2, $3)
     ORDER BY e.starts_at DESC, e.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows.map(addTimeZoneLabel));
}

/** The events that the viewer has booked and that have not ended, soonest first. */
export async function listBookedEvents(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<HostedEvent>> {
  const rows = await queryRows<CursorRow<EventRow>>(
    db,
    `${SELECT_EVENTS} WHERE (e.starts_at, e.id) > ($2, $3) AND e.id = ANY(ARRAY(
       SELECT event_id FROM bookings WHERE user_id = $1 AND event_ends_at > now() AND status = 'booked'))
     ORDER BY e.starts_at, e.id LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor, '-infinity')],
  );
  return buildPage(rows.map(addTimeZoneLabel));
}

export async function listAttendees(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<PersonSummary>> {
  assertHost(await loadEvent(db, viewerId, id), viewerId);
  const rows = await queryRows<CursorRow<PersonSummary>>(
    db,
    `SELECT person.*, concat(b.created_at, '|', b.id) AS cursor
     FROM bookings b ${buildPersonJoinSql(PERSON_SUMMARY_COLUMNS, 'b.user_id')}
     WHERE b.event_id = $2 AND b.status = 'booked' AND (b.created_at, b.id) < ($3, $4)
     ORDER BY b.created_at DESC, b.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, id, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}
