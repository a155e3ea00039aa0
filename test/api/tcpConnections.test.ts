import { once } from 'node:events';
import { connect } from 'node:net';
import { MAX_PIPELINED_REQUESTS } from '@crewfolk/backend/core/pipelining';
import { authRoutes } from '@crewfolk/contract/auth';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const REQUEST = `GET ${authRoutes.getMethods.path} HTTP/1.1\r\nHost: localhost\r\n\r\n`;

const server = setUpServer();

async function openConnection() {
  const socket = connect(server.running.port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => socket.destroy());
  let received = '';
  socket.on('data', (data) => (received += data));
  await once(socket, 'connect');
  return { socket, countResponses: () => received.split('200 OK').length - 1 };
}

test('pipelined requests up to the limit are answered, batch after batch', async () => {
  const { socket, countResponses } = await openConnection();
  for (const batchCount of [1, 2]) {
    socket.write(REQUEST.repeat(MAX_PIPELINED_REQUESTS));
    await expect.poll(countResponses).toBe(batchCount * MAX_PIPELINED_REQUESTS);
  }
});

test('a connection that pipelines more requests is closed', async () => {
  const { socket } = await openConnection();
  socket.write(REQUEST.repeat(MAX_PIPELINED_REQUESTS + 1));
  await expect.poll(() => socket.closed).toBe(true);
});

test('the other connections of a peer that pipelines too many keep working', async () => {
  const [first, second] = [await openConnection(), await openConnection()];
  second.socket.write(REQUEST);
  await expect.poll(second.countResponses).toBe(1);
  first.socket.write(REQUEST.repeat(MAX_PIPELINED_REQUESTS + 1));
  await expect.poll(() => first.socket.closed).toBe(true);

  second.socket.write(REQUEST);

  await expect.poll(second.countResponses).toBe(2);
});

test('a burst of new connections is answered whole', async () => {
  const connections = await Promise.all(Array.from({ length: 300 }, openConnection));
  for (const { socket } of connections) socket.write(REQUEST);
  await expect.poll(() => connections.filter(({ countResponses }) => countResponses() === 0)).toEqual([]);
});

test.each([
  ['nothing', ''],
  ['a request and part of another', `${REQUEST}GET /he`],
])('a connection that sends %s does not hold up a shutdown', async (_name, text) => {
  const { socket } = await openConnection();
  socket.write(text);
  await server.anonymous.call(authRoutes.getMethods);
  const restart = server.restart();
  await expect.poll(() => socket.closed).toBe(true);
  await restart;
});
