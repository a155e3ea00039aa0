import { chatRoutes } from '@crewfolk/contract/chat';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { getThread, sendChatMessage } from '../support/chat';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let sender;
let reader;
let threadId;

beforeEach(async () => {
  [sender, reader] = await server.createUsers(2);
  threadId = await connectUsers(sender, reader);
});

const sendMessage = () => sendChatMessage(sender, threadId);
const markRead = ({ id }) => reader.call(chatRoutes.markRead, { id: threadId, newestId: id });
const getUnreadCount = async (user = reader) => (await getThread(user, threadId)).unreadCount;
const isMessageNotification = ({ type }) => type === 'message';
const listNotifications = async () =>
  (await reader.listAll(notificationRoutes.list)).filter(isMessageNotification);

test('messages count as unread for the recipient only', async () => {
  await sendMessage();
  await sendMessage();
  expect([await getUnreadCount(reader), await getUnreadCount(sender)]).toEqual([2, 0]);
});

test('the badge adds up all threads', async () => {
  const other = await server.createUser();
  await sendChatMessage(other, await connectUsers(other, reader));
  await sendMessage();
  expect(await reader.call(chatRoutes.countUnread)).toEqual({ count: 2 });
});

test('a message after the one marked read stays unread', async () => {
  const first = await sendMessage();
  await sendMessage();
  await markRead(first);
  expect(await getUnreadCount()).toBe(1);
});

test('marking an older message read makes nothing unread again', async () => {
  const first = await sendMessage();
  await markRead(await sendMessage());
  await markRead(first);
  expect(await getUnreadCount()).toBe(0);
});

test('sending does not mark earlier messages read', async () => {
  await sendMessage();
  await sendChatMessage(reader, threadId);
  expect(await getUnreadCount()).toBe(1);
});

test('deleting the only unread message clears the badge and the notification', async () => {
  await sender.call(chatRoutes.deleteMessage, { id: (await sendMessage()).id });
  expect([await getUnreadCount(), await listNotifications()]).toEqual([0, []]);
});

test('several messages raise one notification', async () => {
  await Promise.all([sendMessage(), sendMessage(), sendMessage()]);
  expect(await listNotifications()).toMatchObject([
    { refId: threadId, read: false, actor: { id: sender.id } },
  ]);
});

test('reading the thread clears its notification', async () => {
  await markRead(await sendMessage());
  expect(await listNotifications()).toEqual([]);
});

test('a thread alerts again only after it was read', async () => {
  const socket = await reader.connectSocket();
  const listAlerts = () => socket.getEvents('notification:new').filter(isMessageNotification);
  await sendMessage();
  const unreadMessage = await sendMessage();
  const [firstNotification] = await listNotifications();
  await expect.poll(listAlerts).not.toEqual([]);

  await markRead(unreadMessage);
  await sendMessage();

  await expect.poll(listAlerts).toEqual([firstNotification, ...(await listNotifications())]);
});
