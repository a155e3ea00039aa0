import { EventEmitter, once } from 'node:events';
import { PassThrough } from 'node:stream';
import { paceConnections } from '@crewfolk/backend/core/pacing';
import { MAX_PIPELINED_REQUESTS } from '@crewfolk/backend/core/pipelining';
import { expect, test } from 'vitest';

/** Opens a connection from each of `addresses` at once. Each emits `data` when it is read. */
function openConnections(addresses) {
  const server = paceConnections(new EventEmitter());
  const readIndexes = [];
  const sockets = addresses.map((remoteAddress, index) => {
    const socket = Object.assign(new PassThrough(), { remoteAddress });
    socket.write('request');
    server.emit('connection', socket);
    return socket.on('data', () => readIndexes.push(index));
  });
  const readOrder = Promise.all(sockets.map((socket) => once(socket, 'data'))).then(() => readIndexes);
  return { server, sockets, readOrder };
}

const BURST = Array(10).fill('192.0.2.1');

test("a peer's waiting connections are read from both ends", async () => {
  const order = await openConnections(BURST).readOrder;
  expect(order).toEqual([0, 9, 1, 8, 2, 7, 3, 6, 4, 5]);
});

test("a connection does not wait for another peer's", async () => {
  const order = await openConnections(BURST.with(5, '192.0.2.2')).readOrder;
  expect(order.slice(0, 2)).toEqual([0, 5]);
});

test('connections that send ordinary requests are read without an interval', async () => {
  const { server, sockets, readOrder } = openConnections([...BURST, ...Array(10).fill('192.0.2.2')]);
  for (const socket of sockets.slice(10))
    socket.on('data', () => server.emit('request', { socket }, new EventEmitter()));
  expect(Math.max(...(await readOrder).slice(-8))).toBeLessThan(10);
});

test("too many pipelined requests on two connections close all of that peer's", async () => {
  const { server, sockets, readOrder } = openConnections([...BURST.slice(0, 3), '192.0.2.2']);
  await readOrder;
  for (let index = 0; index <= MAX_PIPELINED_REQUESTS; index += 1)
    for (const socket of sockets.slice(0, 2)) server.emit('request', { socket }, new EventEmitter());
  expect(sockets.map(({ destroyed }) => destroyed)).toEqual([true, true, true, false]);
});
