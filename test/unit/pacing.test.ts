import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { createConnectionPacer } from '@crewfolk/backend/core/pacing';
import { expect, onTestFinished, test } from 'vitest';

/** Returns the indexes of `addresses` in the order in which their connections were read. */
async function listReadOrder(addresses) {
  const paceConnection = createConnectionPacer();
  const order = [];
  await Promise.all(
    addresses.map(async (remoteAddress, index) => {
      const socket = Object.assign(new PassThrough().end('request'), { remoteAddress });
      paceConnection(socket);
      await once(socket, 'data');
      order.push(index);
    }),
  );
  return order;
}

test("of a peer's waiting connections, the newest is read first", async () => {
  expect(await listReadOrder(Array(4).fill('192.0.2.1'))).toEqual([0, 3, 2, 1]);
});

test("a connection does not wait for another peer's", async () => {
  const order = await listReadOrder(['192.0.2.1', '192.0.2.2', '192.0.2.1']);
  expect(order).toEqual([0, 1, 2]);
});

test("the HTTP server's parser reads nothing from a connection that waits", async () => {
  const paceConnection = createConnectionPacer();
  const otherSockets = Array.from({ length: 20 }, () =>
    Object.assign(new PassThrough(), { remoteAddress: '127.0.0.1' }),
  );
  const [olderSocket, ...newerSockets] = otherSockets;
  const server = createServer()
    .prependListener('connection', () => paceConnection(olderSocket.resume()))
    .on('connection', paceConnection)
    .on('connection', () => newerSockets.forEach((socket) => paceConnection(socket.resume())));
  onTestFinished(() => server.close().closeAllConnections());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  connect(server.address().port, '127.0.0.1').end('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(server, 'request');

  expect(otherSockets.filter((socket) => socket.isPaused())).toEqual([]);
});
