import { once } from 'node:events';
import { getUserRoom } from '@crewfolk/backend/core/rooms';
import {
  MAX_ANONYMOUS_SOCKETS_PER_ADDRESS,
  MAX_SOCKETS_PER_ACCOUNT,
  SOCKET_TRAFFIC_LIMIT,
} from '@crewfolk/backend/core/socketLimits';
import { MAX_MESSAGE_LENGTH } from '@crewfolk/contract/chat';
import { supportRoutes } from '@crewfolk/contract/support';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { openRawSocket, sendHandshake, SOCKET_PATH, waitForClose } from '../../bench/flood/rawSockets';
import { sendChatMessage } from '../support/chat';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

beforeEach(() => server.context.metrics.resetMetrics());

async function listDropReasons() {
  const metric = await server.context.metrics.getSingleMetric('crewfolk_sockets_dropped_total')?.get();
  return metric?.values.map(({ labels }) => labels.reason) ?? [];
}

async function openAnonymousSocket() {
  const socket = await openRawSocket(server.url);
  onTestFinished(() => socket.terminate());
  return socket;
}

async function openUserSocket(user) {
  const socket = await openAnonymousSocket();
  await sendHandshake(socket, user.token);
  return socket;
}

function exhaustTrafficLimit(user) {
  const [socketId] = server.context.io.sockets.adapter.rooms.get(getUserRoom(user.id));
  const { accountId } = server.context.io.sockets.sockets.get(socketId).data;
  return server.exhaustRateLimit(SOCKET_TRAFFIC_LIMIT, accountId);
}

describe('an anonymous socket', () => {
  test.each([
    ['repeats the handshake', (socket) => ['40', '40'].forEach((frame) => socket.send(frame))],
    ['sends a long unfinished message', (socket) => socket.send('4'.repeat(10_000), { fin: false })],
    ['sends many pings', (socket) => Array.from({ length: 1000 }, () => socket.ping())],
  ])('is dropped when it %s', async (_name, sendFrames) => {
    const socket = await openAnonymousSocket();
    sendFrames(socket);
    await waitForClose(socket);
    expect(await listDropReasons()).toEqual(['anonymous_traffic']);
  });

  test("gives way to a member's socket when its address has too many", async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: MAX_ANONYMOUS_SOCKETS_PER_ADDRESS }, openAnonymousSocket));
    const outcome = await sendHandshake(await openAnonymousSocket(), user.token);
    expect([outcome, await listDropReasons()]).toEqual(['accepted', ['address_connections']]);
  });
});

describe("a member's socket", () => {
  test('is dropped when it sends a binary attachment', async () => {
    const socket = await openUserSocket(await server.createUser());
    socket.send('452-["message:send",{"_placeholder":true,"num":0},{"_placeholder":true,"num":1}]');
    socket.send(Buffer.alloc(100));
    await waitForClose(socket);
    expect(await listDropReasons()).toEqual(['binary']);
  });

  test('is closed with "message too big" when it sends a 100 KB frame', async () => {
    const socket = await openUserSocket(await server.createUser());
    socket.send('4'.repeat(100_000));
    expect((await once(socket, 'close'))[0]).toBe(1009);
  });

  test('carries the longest message', async () => {
    const user = await server.createUser();
    const thread = await user.call(supportRoutes.openThread);
    const body = '🎬'.repeat(MAX_MESSAGE_LENGTH);
    expect(await sendChatMessage(user, thread.id, { body })).toMatchObject({ body });
  });

  test('gets a pong for a ping', async () => {
    const socket = await openUserSocket(await server.createUser());
    socket.ping('probe');
    expect(String(await once(socket, 'pong'))).toBe('probe');
  });

  test('cannot repeat the handshake after disconnecting', async () => {
    const user = await server.createUser();
    const socket = await openUserSocket(user);
    socket.send('41');
    expect(await sendHandshake(socket, user.token)).toBe('dropped');
  });

  test('cannot move to a second TCP connection', async () => {
    const socket = await (await server.createUser()).connectSocket();
    const secondSocket = new WebSocket(`${server.url}${SOCKET_PATH}&sid=${socket.io.engine.id}`);
    await expect(once(secondSocket, 'open')).rejects.toThrow('Unexpected server response: 401');
  });

  test('is dropped when it stops reading', async () => {
    const user = await server.createUser();
    (await openUserSocket(user)).pause();
    const room = server.context.io.to(getUserRoom(user.id));
    for (let count = 0; count < 10; count += 1) room.emit('message:new', { body: 'a'.repeat(1_000_000) });
    expect(await listDropReasons()).toEqual(['slow_reader']);
  });

  test('replaces the oldest when the account has too many', async () => {
    const user = await server.createUser();
    const sockets = [];
    while (sockets.length <= MAX_SOCKETS_PER_ACCOUNT) sockets.push(await openUserSocket(user));
    await waitForClose(sockets[0]);
    expect(sockets.filter((socket) => socket.readyState === socket.OPEN)).toHaveLength(
      MAX_SOCKETS_PER_ACCOUNT,
    );
  });
});

describe("beyond the account's traffic limit", () => {
  test('an unknown event drops the socket', async () => {
    const user = await server.createUser();
    const socket = await openUserSocket(user);
    await exhaustTrafficLimit(user);
    socket.send('42["unknown"]');
    await waitForClose(socket);
    expect(await listDropReasons()).toEqual(['traffic']);
  });

  test('a handshake is told when to try again', async () => {
    const user = await server.createUser();
    await openUserSocket(user);
    await exhaustTrafficLimit(user);
    await expect(user.connectSocket()).rejects.toMatchObject({
      data: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) },
    });
  });
});
