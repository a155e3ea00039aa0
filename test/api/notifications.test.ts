import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let actor;
let recipient;

beforeEach(async () => {
  [actor, recipient] = await server.createUsers(2);
});

const listNotifications = () => recipient.listAll(notificationRoutes.list);
const callOnRecipient = (route) => actor.call(route, { id: recipient.id });

test('a follow arrives live with its actor', async () => {
  const socket = await recipient.connectSocket();
  await callOnRecipient(followRoutes.follow);
  await expect
    .poll(() => socket.getEvents('notification:new'))
    .toMatchObject([{ type: 'follow', read: false, actor: { id: actor.id } }]);
});

test('a repeated request leaves a read notification read', async () => {
  await callOnRecipient(connectionRoutes.request);
  await recipient.call(notificationRoutes.markRead, { newestId: (await listNotifications())[0].id });
  await callOnRecipient(connectionRoutes.request);
  expect(await listNotifications()).toMatchObject([{ type: 'connection_request', read: true }]);
});

test('an acceptance notifies the requester', async () => {
  await connectUsers(recipient, actor);
  expect(await listNotifications()).toMatchObject([{ type: 'connection_accepted', refId: actor.id }]);
});

test('withdrawing removes the notification', async () => {
  await callOnRecipient(connectionRoutes.request);
  await callOnRecipient(connectionRoutes.withdraw);
  expect(await listNotifications()).toEqual([]);
});

test('asking again restores the notification without a second alert', async () => {
  await callOnRecipient(connectionRoutes.request);
  await callOnRecipient(connectionRoutes.withdraw);
  const socket = await recipient.connectSocket();

  await callOnRecipient(connectionRoutes.request);

  await expect
    .poll(() => socket.getEvents('relationship:changed').at(-1)?.relationship.connection)
    .toBe('received');
  expect(socket.getEvents('notification:new')).toEqual([]);
  expect(await listNotifications()).toMatchObject([{ read: false }]);
});

test('marking as read leaves newer notifications unread', async () => {
  await callOnRecipient(followRoutes.follow);
  const [seen] = await listNotifications();
  await callOnRecipient(connectionRoutes.request);
  await recipient.call(notificationRoutes.markRead, { newestId: seen.id });
  expect(await recipient.call(notificationRoutes.countUnread)).toEqual({ count: 1 });
});

test('clients are told to catch up after the database listener reconnects', async () => {
  const socket = await recipient.connectSocket();
  await server.queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN crewfolk_events'`,
  );
  await expect.poll(() => socket.getEvents('sync:required')).toHaveLength(1);
});
