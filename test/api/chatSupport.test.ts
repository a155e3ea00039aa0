import { chatRoutes } from '@crewfolk/contract/chat';
import { supportRoutes } from '@crewfolk/contract/support';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

const sendReply = () => server.queryRows("SELECT reply_to_ticket($1, 'We are on it')", [user.handle]);

test('an unread reply from support is listed in Chats', async () => {
  await sendReply();
  expect(await user.listAll(chatRoutes.listThreads)).toMatchObject([
    { type: 'support', unreadCount: 1, lastMessage: { body: 'We are on it' } },
  ]);
});

test('an unread reply from support counts towards the Chats badge', async () => {
  await sendReply();
  expect(await user.call(chatRoutes.countUnread)).toEqual({ count: 1 });
});

test('an empty support thread is not listed', async () => {
  await user.call(supportRoutes.openThread);
  expect(await user.listAll(chatRoutes.listThreads)).toEqual([]);
});
