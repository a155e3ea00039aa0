import { FOLLOW_LIMIT } from '@crewfolk/backend/connections/follows';
import { followRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes } from '@crewfolk/contract/events';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEvent, listNotificationsOfType } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let actor;
let recipient;

beforeEach(async () => {
  [actor, recipient] = await server.createUsers(2);
});

describe.each([
  ['follow', followRoutes.follow, followRoutes.unfollow, () => recipient],
  ['booking', bookingRoutes.book, bookingRoutes.cancel, () => createEvent(recipient)],
])('undoing and repeating a %s', (type, route, undoRoute, getTarget) => {
  let id;
  let notification;

  beforeEach(async () => {
    ({ id } = await getTarget());
    await actor.call(route, { id });
    [notification] = await listNotificationsOfType(recipient, type);
    await recipient.call(notificationRoutes.markRead, { newestId: notification.id });
    await actor.call(undoRoute, { id });
  });

  test('leaves its notification read and in place', async () => {
    await actor.call(route, { id });
    expect(await listNotificationsOfType(recipient, type)).toEqual([{ ...notification, read: true }]);
  });

  test('makes it unread after a week', async () => {
    await server.queryRows(`UPDATE notifications SET alerted_at = now() - interval '8 days'`);
    await actor.call(route, { id });
    expect(await listNotificationsOfType(recipient, type)).toMatchObject([{ read: false }]);
  });
});

test('a follow beyond the daily limit is rejected', async () => {
  await server.context.getRateLimiter(FOLLOW_LIMIT).penalty(actor.id, FOLLOW_LIMIT.points);
  await expect(actor.call(followRoutes.follow, { id: recipient.id })).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('Try again in'),
  });
});

test("one user's five bookings are all listed but raise three alerts", async () => {
  const socket = await recipient.connectSocket();
  for (let index = 0; index < 5; index += 1) {
    const { id } = await createEvent(recipient, { title: `Jam ${index}` });
    await actor.call(bookingRoutes.book, { id });
  }
  // Events arrive in order, so this follow's alert is the last.
  await actor.call(followRoutes.follow, { id: recipient.id });

  await expect
    .poll(() => socket.getEvents('notification:new').map(({ type }) => type))
    .toEqual(['booking', 'booking', 'booking', 'follow']);
  expect(await listNotificationsOfType(recipient, 'booking')).toHaveLength(5);
});
