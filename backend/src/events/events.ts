import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import type { EventInput, HostedEvent } from '@crewfolk/contract/events';
import type { IdInput } from '@crewfolk/contract/route';
import { formatCount } from '@crewfolk/contract/text';
import { lockActiveUser } from '../catalog/users';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { indexEvent } from './eventIndex';
import { assertHost, assertUpcoming, loadEvent, lockEvent } from './queries';

const INPUT_COLUMNS = 'title, description, starts_at, ends_at, time_zone, venue, city, capacity';
const INPUT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9';

/** A change to any of these notifies the attendees. */
const NOTIFIED_FIELDS = ['startsAt', 'endsAt', 'timeZone', 'venue', 'city'] as const;

function listInputValues(input: EventInput): unknown[] {
  const { title, description, startsAt, endsAt, timeZone, venue, city, capacity } = input;
  return [title, description, startsAt, endsAt, timeZone, venue, city, capacity];
}

export function createEvent({ db, viewerId }: UserContext, input: EventInput): Promise<HostedEvent> {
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

export function updateEvent(
  { db, viewerId }: UserContext,
  { id, ...input }: IdInput & EventInput,
): Promise<HostedEvent> {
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
    if (NOTIFIED_FIELDS.some((field) => input[field] !== event[field])) {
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
    if (event.hasEnded) throw new ApiError(409, 'event_ended', 'This event has already ended.');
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
