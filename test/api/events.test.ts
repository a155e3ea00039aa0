import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildEventTimes, createEvent, listNotificationsOfType } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let host;
let attendee;
let event;

beforeEach(async () => {
  await server.queryRows('DELETE FROM events');
  [host, attendee] = await server.createUsers(2);
  event = await createEvent(host);
  await attendee.call(bookingRoutes.book, { id: event.id });
});

const updateEvent = (changes) => host.call(eventRoutes.update, { ...event, ...changes });
const removeEvent = () => server.queryRows('SELECT remove_event($1)', [event.id]);

describe('creating', () => {
  test('keeps the instant and the time zone', async () => {
    const times = { startsAt: '2099-03-14T19:30:00+05:30', endsAt: '2099-03-14T21:00:00+05:30' };
    expect(await createEvent(host, times)).toMatchObject({
      startsAt: '2099-03-14T14:00:00.000Z',
      timeZone: 'Asia/Kolkata',
    });
  });

  test.each([
    [{ startsAt: '2020-01-01T10:00:00Z' }, 'startsAt'],
    [{ startsAt: '2099-01-01T10:00:00' }, 'startsAt'],
    [{ startsAt: '2099-01-01T10:00:00Z', endsAt: '2099-01-01T10:00:00Z' }, 'endsAt'],
    [{ capacity: 0 }, 'capacity'],
    [{ capacity: 1.5 }, 'capacity'],
    [{ capacity: ' ' }, 'capacity'],
    [{ timeZone: 'IST' }, 'timeZone'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ venue: ' ' }, 'venue'],
  ])('rejects %j beside %s', async (fields, fieldName) => {
    await expect(createEvent(host, fields)).rejects.toMatchObject({
      status: 422,
      fields: { [fieldName]: expect.any(String) },
    });
  });

  test.each(['kolk', 'India', 'Mumbai', 'Bangalore', 'pune'])(
    '%j suggests the Indian time zone',
    async (q) => {
      const { items } = await host.call(eventRoutes.suggestTimeZones, { q });
      expect(items[0]).toMatch(/^Asia\/(Calcutta|Kolkata)$/);
    },
  );

  test.each([
    ['Germany', 'Europe/Berlin'],
    ['UK', 'Europe/London'],
    ['United States', 'America/New_York'],
    ['San Francisco', 'America/Los_Angeles'],
    ['Munich', 'Europe/Berlin'],
    ['UTC', 'UTC'],
    ['IST', 'Asia/Kolkata'],
    ['pst', 'America/Los_Angeles'],
  ])('%j suggests %s first', async (q, expected) => {
    const { items } = await host.call(eventRoutes.suggestTimeZones, { q });
    expect(items[0]).toBe(expected);
  });
});

describe('editing', () => {
  test.each(['update', 'cancel'])('only the host can %s an event', async (action) => {
    await expect(attendee.call(eventRoutes[action], event)).rejects.toMatchObject({ status: 403 });
  });

  test('capacity cannot drop below the bookings', async () => {
    await (await server.createUser()).call(bookingRoutes.book, { id: event.id });
    await expect(updateEvent({ capacity: 1 })).rejects.toMatchObject({
      fields: { capacity: expect.stringContaining('2 seats') },
    });
  });

  test.each([
    ['time', buildEventTimes(72)],
    ['time zone', { timeZone: 'Asia/Dubai' }],
    ['venue', { venue: 'The Box' }],
  ])('a new %s notifies attendees', async (_name, changes) => {
    await updateEvent(changes);
    expect(await attendee.listAll(notificationRoutes.list)).toMatchObject([
      { type: 'event_changed', refId: event.id },
    ]);
  });

  test.each([
    ['a new description', { description: 'Bring water' }],
    ['another name for the same time zone', { timeZone: 'Asia/Calcutta' }],
  ])('%s notifies nobody', async (_name, changes) => {
    await updateEvent(changes);
    expect(await attendee.listAll(notificationRoutes.list)).toEqual([]);
  });

  test('every change of venue alerts again', async () => {
    const socket = await attendee.connectSocket();
    onTestFinished(() => void socket.close());
    await updateEvent({ venue: 'The Box' });
    await updateEvent({ venue: 'The Loft' });
    await expect.poll(() => socket.getEvents('notification:new')).toHaveLength(2);
  });

  test('a cancelled event cannot be edited', async () => {
    await host.call(eventRoutes.cancel, { id: event.id });
    await expect(updateEvent({})).rejects.toMatchObject({ code: 'event_cancelled' });
  });
});

describe.each([
  ['the host cancels', () => host.call(eventRoutes.cancel, { id: event.id })],
  ['the host requests deletion', () => host.call(accountRoutes.requestDeletion)],
  ['support removes the event', removeEvent],
])('after %s', (_cause, cancelEvent) => {
  beforeEach(async () => void (await cancelEvent()));

  test('all bookings are cancelled', async () => {
    const sql = 'SELECT b.status, e.booked_count FROM bookings b JOIN events e ON e.id = b.event_id';
    expect(await server.queryRows(sql)).toEqual([{ status: 'cancelled', booked_count: 0 }]);
  });

  test('attendees are notified', async () => {
    expect(await listNotificationsOfType(attendee, 'event_cancelled')).toMatchObject([
      { subject: event.title },
    ]);
  });

  test('no list shows the event', async () => {
    expect(await attendee.listAll(eventRoutes.list)).toEqual([]);
    expect(await attendee.listAll(eventRoutes.search, { q: 'rooftop' })).toEqual([]);
    expect(await attendee.listAll(bookingRoutes.listOwn)).toEqual([]);
  });
});

test.each([
  ['the host blocks the viewer', () => host.call(blockRoutes.block, { id: attendee.id })],
  ['the viewer blocks the host', () => attendee.call(blockRoutes.block, { id: host.id })],
  ['the host requests deletion', () => host.call(accountRoutes.requestDeletion)],
  ['support removes it', removeEvent],
])('an event is hidden after %s', async (_cause, hideEvent) => {
  await hideEvent();
  await expect(attendee.call(eventRoutes.get, { id: event.id })).rejects.toMatchObject({ status: 404 });
  expect(await attendee.listAll(eventRoutes.list)).toEqual([]);
});

test.each([
  ['the host hides', () => host, 0],
  ['someone else keeps', () => server.createUser(), 1],
])('blocking %s the cancellation notice', async (_name, getBlockedUser, expectedCount) => {
  await host.call(eventRoutes.cancel, { id: event.id });
  await attendee.call(blockRoutes.block, { id: (await getBlockedUser()).id });
  expect(await listNotificationsOfType(attendee, 'event_cancelled')).toHaveLength(expectedCount);
});

test('a removed event is hidden from its host', async () => {
  await removeEvent();
  expect(await host.listAll(eventRoutes.listHosted)).toEqual([]);
});

test("the host's purge erases the cancellation notice", async () => {
  await host.call(eventRoutes.cancel, { id: event.id });
  await server.queryRows('DELETE FROM users WHERE id = $1', [host.id]);
  expect(await server.queryRows('SELECT FROM notifications WHERE ref_id = $1', [event.id])).toEqual([]);
});
