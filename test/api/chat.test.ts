import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { getThread, listMessages } from '../support/chat';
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

test('a resend after the connection ended still returns the stored message', async () => {
  const message = await sendMessage({ clientId: 'same' });
  await recipient.call(connectionRoutes.end, { id: sender.id });
  expect(await sendMessage({ clientId: 'same' })).toEqual(message);
});

test('a message cannot carry an unknown listing', async () => {
  expect(await sendMessage({ listingId: randomUUID() })).toMatchObject({ error: { code: 'not_found' } });
});

test('history pages back through every message, newest first', async () => {
  const messages = [];
  for (let index = 0; index < 60; index += 1) messages.unshift(await sendMessage());
  expect(await listMessages(recipient, threadId)).toEqual(messages);
});

describe('after a block', () => {
  const loadSenderView = () => Promise.all([getThread(sender, threadId), listMessages(sender, threadId)]);

  test('the blocked user sees the same thread as for a deleted account', async () => {
    await sendMessage({}, await recipient.connectSocket());
    const setDeletionTime = (time) =>
      server.queryRows('UPDATE users SET deletion_requested_at = $2 WHERE id = $1', [recipient.id, time]);
    await setDeletionTime(new Date());
    const viewAfterDeletion = await loadSenderView();
    await setDeletionTime(null);
    const blocker = await server.createSession(recipient.email);

    await blocker.call(blockRoutes.block, { id: sender.id });

    expect(await loadSenderView()).toEqual(viewAfterDeletion);
  });

  test('the blocker sees whom they blocked', async () => {
    await recipient.call(blockRoutes.block, { id: sender.id });
    expect(await getThread(recipient, threadId)).toMatchObject({ blockedPeerName: sender.displayName });
  });
});

describe('deleting a message', () => {
  let message;

  beforeEach(async () => {
    message = await sendMessage();
  });

  test('the recipient is told at once', async () => {
    const socket = await recipient.connectSocket();
    await sender.call(chatRoutes.deleteMessage, { id: message.id });
    await expect
      .poll(() => socket.getEvents('message:deleted'))
      .toMatchObject([{ id: message.id, body: '' }]);
  });

  test('catch-up carries the deletion', async () => {
    await sender.call(chatRoutes.deleteMessage, { id: message.id });
    const changes = await recipient.listAll(chatRoutes.listMessages, {
      id: threadId,
      since: message.changedAt,
    });
    expect(changes).toMatchObject([{ id: message.id, body: '', deletedAt: expect.any(String) }]);
  });

  test('the recipient cannot delete it', async () => {
    await expect(recipient.call(chatRoutes.deleteMessage, { id: message.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a stranger gets 404', async () => {
    const stranger = await server.createUser();
    await expect(stranger.call(chatRoutes.deleteMessage, { id: message.id })).rejects.toMatchObject({
      status: 404,
    });
  });
});
