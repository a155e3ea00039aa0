// Spreads a client's burst of connections or requests over time, so that the event loop keeps serving others.
import type { IncomingMessage, RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { resolveClientAddress } from './clientAddress';
import type { AppContext } from './context';
import { createKeyedQueue } from './queues';

const CONNECTION_INTERVAL_MS = 1;
const UPGRADE_INTERVAL_MS = 2;

/**
 * Returns a `connection` listener that starts reading one new connection per peer and interval. Until then its
 * client is unknown, so the newest goes first and does not wait behind another client's burst.
 */
export function createConnectionPacer(): (socket: Socket) => void {
  const runQueued = createKeyedQueue({ concurrency: 1, isNewestFirst: true });
  // The HTTP server resumes every new socket on the next tick.
  return (socket) =>
    socket.once('resume', () => {
      socket.pause();
      void runQueued(socket.remoteAddress ?? '', () => {
        socket.resume();
        return sleep(CONNECTION_INTERVAL_MS);
      });
    });
}

/** Passes on one request per client and event loop iteration, so the middleware for a burst never runs in one go. */
export function paceRequests({ config }: AppContext, listener: RequestListener): RequestListener {
  const runQueued = createKeyedQueue({ concurrency: 1 });
  return (request, response) =>
    void runQueued(request.headers.authorization ?? resolveClientAddress(request, config), () => {
      if (!request.socket.destroyed) listener(request, response);
      return yieldToEventLoop();
    });
}

/** Passes on one WebSocket upgrade per client and interval. */
export function paceUpgrade(
  { admission, config }: AppContext,
  request: IncomingMessage,
  next: (error?: unknown) => void,
): void {
  admission
    .runSocketUpgrade(resolveClientAddress(request, config), () => {
      next();
      return sleep(UPGRADE_INTERVAL_MS);
    })
    .catch(next);
}
