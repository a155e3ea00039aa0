import { blockRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { beforeEach, expect, test } from 'vitest';
import { createEvent, listNotificationsOfType } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let host;
let attendee;
let id;

beforeEach(async () => {
  [host, attendee] = await server.createUsers(2);
  ({ id } = await createEvent(host));
  await attendee.call(bookingRoutes.book, { id });
});

const suspendUser = ({ handle }) => server.queryRows('SELECT suspend_account($1)', [handle]);
const blockAttendee = () => host.call(blockRoutes.block, { id: attendee.id });
const listNotices = () => listNotificationsOfType(attendee, 'event_cancelled');

test.each([
  ['the attendee blocks the host', () => attendee.call(blockRoutes.block, { id: host.id })],
  ['the host blocks the attendee', blockAttendee],
  ['the host is suspended', () => suspendUser(host)],
])('the attendee gets the same notice when %s', async (_cause, endBooking) => {
  await endBooking();
  expect(await listNotices()).toMatchObject([
    { refId: id, subject: 'Rooftop jam', actor: null, read: false },
  ]);
});

test('a host who cancels and then blocks does not hide the notice', async () => {
  await host.call(eventRoutes.cancel, { id });
  await blockAttendee();
  expect(await listNotices()).toHaveLength(1);
});

test('booking again after an unblock hides the notice', async () => {
  await blockAttendee();
  await host.call(blockRoutes.unblock, { id: attendee.id });
  await attendee.call(bookingRoutes.book, { id });
  expect(await listNotices()).toEqual([]);
});

test("a suspension frees the attendee's seat", async () => {
  await suspendUser(attendee);
  expect(await host.call(eventRoutes.get, { id })).toMatchObject({ bookedCount: 0 });
});

test('an event without bookings returns when its host is restored', async () => {
  const event = await createEvent(host);
  await suspendUser(host);
  await server.queryRows('SELECT restore_account($1)', [host.handle]);
  expect(await attendee.call(eventRoutes.get, { id: event.id })).toMatchObject({ status: 'scheduled' });
});
