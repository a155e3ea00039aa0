import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const IDLE_CONNECTION_POLL_MS = 50;
const HEADERS_TIMEOUT_MS = 2000;

/** Returns a function that, until `server` has closed, closes its connections that have no request in flight. */
export function createConnectionDrainer(server: Server): () => void {
  // Node counts neither a new connection nor one with unfinished headers as idle.
  const socketsWithoutRequest = new Set<Socket>();
  server.on('connection', (socket) => {
    socketsWithoutRequest.add(socket);
    socket.once('close', () => socketsWithoutRequest.delete(socket));
  });
  server.on('request', ({ socket }, response) => {
    socketsWithoutRequest.delete(socket);
    response.once('finish', () => {
      if (!socket.destroyed) socketsWithoutRequest.add(socket);
    });
  });

  return () => {
    const timers = [
      setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS),
      setInterval(() => socketsWithoutRequest.forEach((socket) => socket.destroy()), HEADERS_TIMEOUT_MS),
    ];
    server.once('close', () => timers.forEach(clearInterval));
  };
}
