import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let sender;
let recipient;
let threadId;
let senderSocket;

beforeEach(async () => {
  [sender, recipient] = await server.createUsers(2);
  threadId = await connectUsers(sender, recipient);
  senderSocket = await sender.connectSocket();
});

function sendMessage(fields, socket = senderSocket) {
  return socket.emitWithAck('message:send', { threadId, body: 'Hello', clientId: randomUUID(), ...fields });
}

test('the recipient receives the acknowledged message', async () => {
  const socket = await recipient.connectSocket();
  const message = await sendMessage();
  await expect.poll(() => socket.getEvents('message:new')).toEqual([message]);
});

test('concurrent sends with one clientId store one message', async () => {
  const acknowledgements = await Promise.all([1, 2, 3].map(() => sendMessage({ clientId: 'same' })));
  expect(await recipient.listAll(chatRoutes.listMessages, { id: threadId })).toEqual([acknowledgements[2]]);
});

test('polling with since during concurrent sends misses nothing', async () => {
  const received = [];
  const fetchChanges = async () => {
    const since = received.at(-1)?.changedAt ?? '2000-01-01T00:00:00Z';
    return received.push(...(await recipient.listAll(chatRoutes.listMessages, { id: threadId, since })));
  };

  const sends = Promise.all(Array.from({ length: 200 }, () => sendMessage()));
  await expect.poll(fetchChanges, { interval: 1 }).toBe(200);

  expect(new Set(received.map(({ id }) => id))).toEqual(new Set((await sends).map(({ id }) => id)));
});

test('message text is not logged', async () => {
  await sendMessage({ body: 'a secret plan' });
  expect(server.logLines.join()).not.toContain('secret plan');
});

test('a stranger cannot open a direct thread', async () => {
  const stranger = await server.createUser();
  await expect(stranger.call(chatRoutes.openDirectThread, { userId: sender.id })).rejects.toMatchObject({
    status: 403,
  });
});

test("a stranger cannot read someone else's thread", async () => {
  const stranger = await server.createUser();
  await expect(stranger.call(chatRoutes.listMessages, { id: threadId })).rejects.toMatchObject({
    status: 404,
  });
});

test("a stranger cannot send to someone else's thread", async () => {
  const socket = await (await server.createUser()).connectSocket();
  expect(await sendMessage({}, socket)).toMatchObject({ error: { code: 'not_found' } });
});

test.each([
  ['ending the connection', connectionRoutes.end],
  ['a block', blockRoutes.block],
])('%s makes the thread read-only', async (_description, route) => {
  await sendMessage();
  await recipient.call(route, { id: sender.id });
  expect(await sendMessage()).toMatchObject({ error: { code: 'not_connected' } });
  expect(await sender.listAll(chatRoutes.listMessages, { id: threadId })).toHaveLength(1);
});

test.each(['', '   ', 'x'.repeat(4001), 'a\0b', 42])('invalid body number %# is rejected', async (body) => {
  expect(await sendMessage({ body })).toMatchObject({ error: { code: 'invalid_input' } });
});
