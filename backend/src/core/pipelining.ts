import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { KeyedSets } from './keyedSets';

// Phones, browsers and proxies wait for each response.
export const MAX_PIPELINED_REQUESTS = 8;

/** Closes a connection that pipelines too many requests, all of which Node would read into memory. */
export function limitPipelining(server: Server, onExceeded: (peerAddress: string) => void): void {
  const socketsByPeer = new KeyedSets<Socket>();
  const unansweredBySocket = new WeakMap<Socket, ServerResponse[]>();
  const socketsOpenAtViolation = new WeakSet<Socket>();

  /** Node still parses the whole read, of up to 2,000 requests. So if two concurrent connections do it, all are closed. */
  function handleViolation(socket: Socket): void {
    const { remoteAddress = '' } = socket;
    const isRepeated = socketsOpenAtViolation.has(socket);
    for (const peerSocket of socketsByPeer.listItems(remoteAddress)) {
      socketsOpenAtViolation.add(peerSocket);
      if (isRepeated) peerSocket.destroy();
    }
    socket.destroy();
    onExceeded(remoteAddress);
  }

  server.on('connection', (socket) =>
    socket.once('close', socketsByPeer.addItem(socket.remoteAddress ?? '', socket)),
  );
  server.on('request', ({ socket }, response) => {
    const unanswered = unansweredBySocket.get(socket) ?? [];
    unansweredBySocket.set(socket, unanswered);
    if (unanswered.length < MAX_PIPELINED_REQUESTS) {
      unanswered.push(response.once('finish', () => unanswered.shift()));
    } else if (!socket.destroyed) {
      handleViolation(socket);
    }
  });
}
