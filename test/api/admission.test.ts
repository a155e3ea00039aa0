import { once } from 'node:events';
import { get } from 'node:http';
import { runTransaction } from '@crewfolk/backend/core/database';
import { implementRoute } from '@crewfolk/backend/core/routes';
import { MODULES } from '@crewfolk/backend/modules';
import { authRoutes } from '@crewfolk/contract/auth';
import { healthRoutes } from '@crewfolk/contract/health';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { definePublicRoute, defineRoute } from '@crewfolk/contract/route';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createPdf, listMessages, sendChatMessage } from '../support/chat';
import { holdLocks } from '../support/locks';
import { setUpServer } from '../support/testServer';

const blockingRead = defineRoute('get', '/test/blocking', {});
const blockingWrite = defineRoute('post', '/test/blocking', {});
const blockingPublicRead = definePublicRoute('get', '/test/public-blocking', {});
const handleBlockingRoute = vi.fn();

const routes = [blockingRead, blockingWrite, blockingPublicRead].map((route) =>
  implementRoute(route, handleBlockingRoute),
);
const server = setUpServer({ modules: [...MODULES, { routes }] });

const repeatCall = (count, call) => Array.from({ length: count }, (_value, index) => call(index));

/** Makes each blocking route hold a database connection until the test ends. */
function startBlockedCalls(startCalls) {
  let unblockRoutes;
  const unblocked = new Promise((resolve) => (unblockRoutes = resolve));
  handleBlockingRoute.mockReset().mockImplementation(({ db }) => runTransaction(db, () => unblocked));
  const calls = startCalls();
  const settled = Promise.allSettled(calls);
  onTestFinished(async () => {
    unblockRoutes();
    await settled;
  });
  return calls;
}

async function createChat() {
  const [sender, recipient] = await server.createUsers(2);
  return { sender, threadId: await connectUsers(sender, recipient) };
}

async function sendMessagesAtOnce({ sender, threadId }, count) {
  const socket = await sender.connectSocket();
  const sendMessage = (index) =>
    socket.emitWithAck('message:send', { threadId, body: String(index), clientId: String(index) });
  return Promise.all(repeatCall(count, sendMessage)).finally(() => socket.disconnect());
}

describe('an account that sends 300 requests at once', () => {
  test('is refused beyond its queue, and told when to try again', async () => {
    const user = await server.createUser();
    const calls = startBlockedCalls(() =>
      repeatCall(300, () => user.downloadFile(blockingRead.path, { Authorization: `Bearer ${user.token}` })),
    );

    const refusal = await Promise.race(calls);

    expect([refusal.status, refusal.headers.get('Retry-After'), await refusal.json()]).toEqual([
      429,
      '1',
      {
        code: 'rate_limited',
        message: 'That is too much at once. Try again in 1 second.',
        retryAfterSeconds: 1,
      },
    ]);
  });

  test('does not hold up another account at the same address', async () => {
    const [user, bystander] = await server.createUsers(2);
    await Promise.race(startBlockedCalls(() => repeatCall(300, () => user.call(blockingWrite)))).catch(
      () => {},
    );

    expect(await bystander.call(profileRoutes.updateMe, { bio: 'Drummer' })).toMatchObject({
      bio: 'Drummer',
    });
  });
});

test("an account's sessions share one queue", async () => {
  const user = await server.createUser();
  const sessions = [user, await server.createSession(user.email)];
  const calls = startBlockedCalls(() => repeatCall(300, (index) => sessions[index % 2].call(blockingRead)));
  await expect(Promise.race(calls)).rejects.toMatchObject({ status: 429 });
});

test('anonymous requests hold up neither a member at the same address nor /health', async () => {
  const user = await server.createUser();
  startBlockedCalls(() => repeatCall(30, () => server.anonymous.call(blockingPublicRead)));
  await expect.poll(() => handleBlockingRoute).toHaveBeenCalledTimes(4);

  expect([
    await user.call(profileRoutes.getMe),
    await server.anonymous.call(healthRoutes.getHealth),
  ]).toMatchObject([{ id: user.id }, { status: 'ok' }]);
});

test('stalled downloads do not hold up their address', async () => {
  const { sender, threadId } = await createChat();
  const { url } = await sender.uploadFile(createPdf(20_000_000), 'large.pdf', { threadId });
  const downloads = repeatCall(5, () => get(server.url + url));
  onTestFinished(() => downloads.forEach((download) => download.destroy()));
  await Promise.all(downloads.map((download) => once(download, 'response')));

  expect(await server.anonymous.call(authRoutes.getMethods)).toMatchObject({ email: true });
});

test('a flush of 200 queued messages is stored whole and in order', async () => {
  const chat = await createChat();
  await sendMessagesAtOnce(chat, 200);
  const messages = await listMessages(chat.sender, chat.threadId);
  expect(messages.map(({ body }) => body).reverse()).toEqual(repeatCall(200, String));
});

test('of 2,000 messages at once, each is either stored or told when to try again', async () => {
  const results = await sendMessagesAtOnce(await createChat(), 2000);
  expect(new Set(results.map(({ error }) => error?.message ?? 'stored'))).toEqual(
    new Set(['stored', 'That is too much at once. Try again in 1 second.']),
  );
});

test('40 apps that start at once behind one address meet no limit', async () => {
  const users = await server.createUsers(40);
  const sessions = await Promise.all(users.map(({ email }) => server.createSession(email)));

  const results = await Promise.allSettled(
    sessions.flatMap((session) => [
      session.connectSocket().then((socket) => socket.disconnect()),
      ...repeatCall(8, () => session.call(profileRoutes.getMe)),
      ...repeatCall(8, () => server.anonymous.call(authRoutes.getMethods)),
    ]),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('a write that waits for a lock held elsewhere is told when to try again', async () => {
  const user = await server.createUser();
  await holdLocks(server, 'SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  await expect(user.call(profileRoutes.updateMe, { bio: 'Drummer' })).rejects.toMatchObject({
    status: 503,
    message: 'Crewfolk is busy. Try again in 5 seconds.',
  });
});

test('blocked writes of many accounts leave connections for reads and chat', async () => {
  const writers = await server.createUsers(12);
  const { sender, threadId } = await createChat();
  startBlockedCalls(() => writers.map((writer) => writer.call(blockingWrite)));
  await expect.poll(() => handleBlockingRoute).toHaveBeenCalledTimes(6);

  await sendChatMessage(sender, threadId);

  expect(await listMessages(sender, threadId)).toHaveLength(1);
});
