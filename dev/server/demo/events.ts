import { bookEvent } from '@crewfolk/backend/events/bookings';
import { createEvent } from '@crewfolk/backend/events/events';
import { eventRoutes } from '@crewfolk/contract/events';
import { convertToLocalTime, convertToTimestamp } from '@crewfolk/contract/timeZones';
import { parseInput } from '@crewfolk/contract/validation';
import type { GetActor } from './accounts';
import eventSchedule from './eventSchedule.json';

const HOUR_MS = 3_600_000;

export async function seedEvents(getActor: GetActor): Promise<void> {
  for (const { host, attendees, daysAhead, time, durationHours, ...fields } of eventSchedule) {
    const { date } = convertToLocalTime(Date.now() + daysAhead * 24 * HOUR_MS, fields.timeZone);
    const startsAt = convertToTimestamp({ date, time }, fields.timeZone);
    if (!startsAt) throw new Error(`${date} ${time} does not exist in ${fields.timeZone}`);
    const endsAt = new Date(Date.parse(startsAt) + durationHours * HOUR_MS).toISOString();

    const input = parseInput(eventRoutes.create.schema, { ...fields, startsAt, endsAt });
    const { id } = await createEvent(getActor(host), input);
    for (const handle of attendees) await bookEvent(getActor(handle), { id });
  }
}
