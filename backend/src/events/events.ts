import type { ClientIdInput } from '@crewfolk/contract/clientId';
import { createValidationError } from '@crewfolk/contract/errors';
import type { EventInput, HostedEvent } from '@crewfolk/contract/events';
import type { IdInput } from '@crewfolk/contract/route';
import { formatCount } from '@crewfolk/contract/text';
import { getOffsetMs } from '@crewfolk/contract/timeZones';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { lockActiveUser } from '../catalog/users';
import {
  enforceEditLimit,
  enforcePostingLimits,
  MAX_OPEN_ITEM_COUNT,
  type PostingLimits,
} from '../catalog/writeLimit';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import { insertRecordOnce } from '../core/idempotency';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import { indexEvent } from './eventIndex';
import { assertHost, assertNotEnded, assertUpcoming, loadEvent, lockEvent } from './queries';

const INPUT_COLUMNS = 'title, description, disciplines, starts_at, ends_at, time_zone, venue, city, capacity';
const INPUT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10';

export const EVENT_LIMITS: PostingLimits = {
  daily: {
    name: 'events',
    points: 30,
    durationSeconds: secondsInDay,
    store: 'database',
    reason: 'You have created a lot of events today.',
  },
  openItemsQuery: `SELECT FROM events WHERE host_id = $1 AND starts_at > now() AND status = 'scheduled'`,
  openLimitMessage: `You can have ${MAX_OPEN_ITEM_COUNT} upcoming events. Try again when one has started, or cancel one.`,
};

/** Each change of time or venue alerts every attendee. */
const ANNOUNCED_CHANGE_LIMIT = {
  name: 'eventChanges',
  points: 5,
  durationSeconds: secondsInHour,
  store: 'database',
  reason: 'You have changed the time or venue several times, and each change alerts the people who booked.',
} satisfies RateLimit;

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
  const { title, description, disciplines, startsAt, endsAt, timeZone, venue, city, capacity } = input;
  return [title, description, disciplines, startsAt, endsAt, timeZone, venue, city, capacity];
}

export function createEvent(
  context: UserContext,
  { clientId, ...input }: EventInput & ClientIdInput,
): Promise<HostedEvent> {
  const { db, viewerId } = context;
  const key = { userId: viewerId, scope: 'event', clientId };
  const values = listInputValues(input);
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, viewerId);
    const eventId = await insertRecordOnce(tx, key, async (id) => {
      await enforcePostingLimits(context, tx, EVENT_LIMITS, values);
      const sql = `INSERT INTO events (id, ${INPUT_COLUMNS}, host_id) VALUES ($1, ${INPUT_PARAMETERS}, $11)`;
      await executeSql(tx, sql, [id, ...values, viewerId]);
      await indexEvent(tx, id);
    });
    return loadEvent(tx, viewerId, eventId);
  });
}

export async function updateEvent(
  context: UserContext,
  { id, ...input }: IdInput & EventInput,
): Promise<HostedEvent> {
  const { db, config, viewerId } = context;
  await enforceEditLimit(context);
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
    if (event.bookedCount > 0 && hasNewTimeOrVenue(event, input)) {
      await enforceRateLimitInTransaction({ tx, config }, ANNOUNCED_CHANGE_LIMIT, id);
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
