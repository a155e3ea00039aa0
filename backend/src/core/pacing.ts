// Spreads a client's burst of connections or requests over time, so that the event loop keeps serving others.
import type { IncomingMessage, RequestListener, Server } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { resolveClientAddress } from './clientAddress';
import type { AppContext } from './context';
import { limitPipelining } from './pipelining';
import { createKeyedQueue, type QueueLimits, type ReleaseSlot } from './queues';

const INTERVAL_MS = 2;
const CONNECTION_LIMITS: QueueLimits = { concurrency: 1, maxWaitingCount: 5000 };
// A client that reconnected at once would keep the HTTP parser busy.
const PIPELINING_DELAY_MS = 2000;

/**
 * Starts reading a peer's new connections in turn: the next after an ordinary request, or else after `INTERVAL_MS`.
 * Their clients are not known yet, so the queue is served from both ends. One that follows a burst then does not
 * wait for it, and none starves.
 */
export function paceConnections(server: Server): Server {
  const queues = [false, true].map((isNewestFirst) =>
    createKeyedQueue({ ...CONNECTION_LIMITS, isNewestFirst }),
  );
  const startedSockets = new WeakMap<Socket, ReleaseSlot | undefined>();

  async function startReading(socket: Socket, releaseSlot?: ReleaseSlot): Promise<void> {
    if (startedSockets.has(socket)) return;
    startedSockets.set(socket, releaseSlot);
    socket.resume();
    await sleep(INTERVAL_MS);
    // The function would keep its queue in memory for as long as the socket is open.
    startedSockets.set(socket, undefined);
  }

  function queueConnection(socket: Socket): void {
    socket.pause();
    for (const runQueued of queues) {
      runQueued(socket.remoteAddress ?? '', (releaseSlot) => startReading(socket, releaseSlot))
        // A full queue drops nothing, because the connection may be a bystander's.
        .catch(() => startReading(socket));
    }
  }

  limitPipelining(server, (peerAddress) => {
    void Promise.allSettled(
      queues.map((runQueued) => runQueued(peerAddress, () => sleep(PIPELINING_DELAY_MS))),
    );
  });
  // The server resumes every new socket on the next tick.
  server.on('connection', (socket) => socket.once('resume', () => queueConnection(socket)));
  return server.on('request', ({ socket }) => startedSockets.get(socket)?.());
}

/** Passes on one request per client and event loop iteration, so the middleware for a burst never runs in one go. */
export function paceRequests({ config }: AppContext, listener: RequestListener): RequestListener {
  const runQueued = createKeyedQueue({ concurrency: 1 });
  return (request, response) =>
    void runQueued(request.headers.authorization ?? resolveClientAddress(request, config), async () => {
      // A closed connection's requests take no turn, so their memory is freed at once.
      if (request.socket.destroyed) return;
      listener(request, response);
      await yieldToEventLoop();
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
      return sleep(INTERVAL_MS);
    })
    .catch(next);
}
