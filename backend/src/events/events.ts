import { createValidationError } from '@crewfolk/contract/errors';
import type { EventInput, HostedEvent } from '@crewfolk/contract/events';
import type { IdInput } from '@crewfolk/contract/route';
import { formatCount } from '@crewfolk/contract/text';
import { getOffsetMs } from '@crewfolk/contract/timeZones';
import { lockActiveUser } from '../catalog/users';
import { consumeWriteLimit } from '../catalog/writeLimit';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { indexEvent } from './eventIndex';
import { assertHost, assertNotEnded, assertUpcoming, loadEvent, lockEvent } from './queries';

const INPUT_COLUMNS = 'title, description, starts_at, ends_at, time_zone, venue, city, capacity';
const INPUT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9';

const TIME_AND_VENUE_FIELDS = ['startsAt', 'endsAt', 'venue', 'city'] as const;

/** Compares time zones by offset, because one zone can have several names. */
function hasNewTimeOrVenue(event: EventInput, input: EventInput): boolean {
  const startMs = Date.parse(event.startsAt);
  return (
    TIME_AND_VENUE_FIELDS.some((field) => input[field] !== event[field]) ||
    getOffsetMs(startMs, input.timeZone) !== getOffsetMs(startMs, event.timeZone)
  );
}

function listInputValues(input: EventInput): unknown[] {
  const { title, description, startsAt, endsAt, timeZone, venue, city, capacity } = input;
  return [title, description, startsAt, endsAt, timeZone, venue, city, capacity];
}

export async function createEvent(context: UserContext, input: EventInput): Promise<HostedEvent> {
  const { db, viewerId } = context;
  await consumeWriteLimit(context);
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, viewerId);
    const { id } = await queryRow<IdInput>(
      tx,
      `INSERT INTO events (host_id, ${INPUT_COLUMNS}) VALUES ($1, ${INPUT_PARAMETERS}) RETURNING id`,
      [viewerId, ...listInputValues(input)],
    );
    await indexEvent(tx, id);
    return loadEvent(tx, viewerId, id);
  });
}

export async function updateEvent(
  context: UserContext,
  { id, ...input }: IdInput & EventInput,
): Promise<HostedEvent> {
  const { db, viewerId } = context;
  await consumeWriteLimit(context);
  return runTransaction(db, async (tx) => {
    const event = await lockEvent(tx, viewerId, id);
    assertHost(event, viewerId);
    assertUpcoming(event);
    if (input.capacity < event.bookedCount) {
      const seats = formatCount(event.bookedCount, 'seat');
      throw createValidationError({ capacity: `Capacity can't be lower than the ${seats} already booked.` });
    }

    await executeSql(tx, `UPDATE events SET (${INPUT_COLUMNS}) = (${INPUT_PARAMETERS}) WHERE id = $1`, [
      id,
      ...listInputValues(input),
    ]);
    if (hasNewTimeOrVenue(event, input)) {
      await executeSql(tx, `SELECT notify_attendees($1, 'event_changed', $2)`, [id, viewerId]);
    }
    await indexEvent(tx, id);
    return loadEvent(tx, viewerId, id);
  });
}

export function cancelEvent({ db, viewerId }: UserContext, { id }: IdInput): Promise<HostedEvent> {
  return runTransaction(db, async (tx) => {
    const event = await lockEvent(tx, viewerId, id);
    assertHost(event, viewerId);
    assertNotEnded(event);
    await executeSql(tx, 'SELECT cancel_event($1)', [id]);
    return loadEvent(tx, viewerId, id);
  });
}

export function cancelHostedEvents(tx: Transaction, hostId: string): Promise<number> {
  return executeSql(
    tx,
    'SELECT cancel_event(id) FROM events WHERE host_id = $1 AND ends_at > now() ORDER BY id',
    [hostId],
  );
}
