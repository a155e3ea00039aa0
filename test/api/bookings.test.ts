import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { buildEventTimes, createEvent, listNotificationsOfType, listTitles } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let host;
let attendee;
let event;

beforeEach(async () => {
  [host, attendee] = await server.createUsers(2);
  event = await createEvent(host, { capacity: 1 });
});

const bookSeat = (user) => user.call(bookingRoutes.book, { id: event.id });
const cancelSeat = (user) => user.call(bookingRoutes.cancel, { id: event.id });
const listAttendees = (user) => user.listAll(bookingRoutes.listAttendees, { id: event.id });
const getBookedCount = async () => (await host.call(eventRoutes.get, { id: event.id })).bookedCount;
const endEvent = () =>
  server.queryRows(`UPDATE events SET starts_at = now() - interval '2h', ends_at = now() WHERE id = $1`, [
    event.id,
  ]);

test('200 simultaneous bookings for one seat admit one', async () => {
  const users = await server.createUsers(200);
  const results = await Promise.allSettled(users.map(bookSeat));
  const refusals = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message);
  expect(refusals).toEqual(Array(199).fill('Fully booked'));
  expect(await listAttendees(host)).toHaveLength(1);
});

test('the count equals the bookings after any mix of booking, cancelling and blocking', async () => {
  const users = await server.createUsers(5);
  const actions = {
    book: bookSeat,
    cancel: cancelSeat,
    blockHost: (user) => user.call(blockRoutes.block, { id: host.id }),
    blockAttendee: (user) => host.call(blockRoutes.block, { id: user.id }),
    unblockHost: (user) => user.call(blockRoutes.unblock, { id: host.id }),
  };
  const actionName = fc.oneof(fc.constant('book'), fc.constantFrom(...Object.keys(actions)));
  const simultaneousSteps = fc.array(fc.tuple(actionName, fc.nat(users.length - 1)), {
    minLength: 8,
    maxLength: 16,
  });

  const property = fc.asyncProperty(simultaneousSteps, async (steps) => {
    await server.queryRows('DELETE FROM blocks');
    event = await createEvent(host, { capacity: 3 });
    const results = await Promise.allSettled(
      steps.map(([name, userIndex]) => actions[name](users[userIndex])),
    );
    expect(results.filter(({ reason }) => reason?.status >= 500)).toEqual([]);
    // The list omits blocked users, so a booking that survived a block would also fail this.
    expect(await listAttendees(host)).toHaveLength(await getBookedCount());
  });
  await fc.assert(property, { seed: 8, numRuns: 25 });
});

test('a repeated booking takes one seat', async () => {
  await Promise.all([bookSeat(attendee), bookSeat(attendee)]);
  expect(await getBookedCount()).toBe(1);
});

test('a cancelled booking can be made again', async () => {
  await bookSeat(attendee);
  await cancelSeat(attendee);
  expect(await bookSeat(attendee)).toMatchObject({ isBooked: true, bookedCount: 1 });
});

test.each([
  ['the attendee cancels', () => cancelSeat(attendee)],
  ['the attendee blocks the host', () => attendee.call(blockRoutes.block, { id: host.id })],
  ['the host blocks the attendee', () => host.call(blockRoutes.block, { id: attendee.id })],
  ['the attendee requests deletion', () => attendee.call(accountRoutes.requestDeletion)],
  ['the booking goes by cascade', () => server.queryRows('DELETE FROM users WHERE id = $1', [attendee.id])],
])('the seat is freed when %s', async (_cause, freeSeat) => {
  await bookSeat(attendee);
  await freeSeat();
  expect(await getBookedCount()).toBe(0);
});

test('blocking someone other than the host keeps the seat', async () => {
  await bookSeat(attendee);
  await attendee.call(blockRoutes.block, { id: (await server.createUser()).id });
  expect(await getBookedCount()).toBe(1);
});

test('the host takes no seat', async () => {
  await expect(bookSeat(host)).rejects.toMatchObject({ code: 'own_event' });
});

test('booking closes at the start', async () => {
  await server.queryRows('UPDATE events SET starts_at = now() WHERE id = $1', [event.id]);
  await expect(bookSeat(attendee)).rejects.toMatchObject({ code: 'event_started' });
});

test('a cancelled event cannot be booked', async () => {
  await host.call(eventRoutes.cancel, { id: event.id });
  await expect(bookSeat(attendee)).rejects.toMatchObject({ code: 'event_cancelled' });
});

test('only the host sees who is coming', async () => {
  await bookSeat(attendee);
  expect(await listAttendees(host)).toMatchObject([{ id: attendee.id }]);
  await expect(listAttendees(attendee)).rejects.toMatchObject({ status: 403 });
});

test('a booking notifies the host', async () => {
  await bookSeat(attendee);
  expect(await listNotificationsOfType(host, 'booking')).toMatchObject([
    { refId: event.id, actor: { id: attendee.id } },
  ]);
});

test("cancelling a booking retracts the host's notification", async () => {
  await bookSeat(attendee);
  await cancelSeat(attendee);
  expect(await listNotificationsOfType(host, 'booking')).toEqual([]);
});

test('own bookings are listed soonest first', async () => {
  await bookSeat(attendee);
  const { id } = await createEvent(host, { title: 'Tonight', ...buildEventTimes(3) });
  await attendee.call(bookingRoutes.book, { id });
  expect(await listTitles(attendee, bookingRoutes.listOwn)).toEqual(['Tonight', event.title]);
});

test('own bookings omit an event that has ended', async () => {
  await bookSeat(attendee);
  await endEvent();
  expect(await attendee.listAll(bookingRoutes.listOwn)).toEqual([]);
});

test('a booking cannot be cancelled after the event has ended', async () => {
  await bookSeat(attendee);
  await endEvent();
  await expect(cancelSeat(attendee)).rejects.toMatchObject({ code: 'event_ended' });
});
