import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const IDLE_CONNECTION_POLL_MS = 50;
const FIRST_REQUEST_TIMEOUT_MS = 2000;

/** Returns a function that, until `server` has closed, closes its connections that have no request in flight. */
export function createConnectionDrainer(server: Server): () => void {
  // Node does not count these as idle.
  const socketsWithoutRequest = new Set<Socket>();
  server.on('connection', (socket) => {
    socketsWithoutRequest.add(socket);
    socket.once('close', () => socketsWithoutRequest.delete(socket));
  });
  server.on('request', ({ socket }) => socketsWithoutRequest.delete(socket));

  return () => {
    const timers = [
      setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS),
      setInterval(
        () => socketsWithoutRequest.forEach((socket) => socket.destroy()),
        FIRST_REQUEST_TIMEOUT_MS,
      ),
    ];
    server.once('close', () => timers.forEach(clearInterval));
  };
}
