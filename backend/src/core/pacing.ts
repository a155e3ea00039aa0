// Spreads a client's burst of connections or requests over time, so that the event loop keeps serving others.
import type { IncomingMessage, RequestListener, Server } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { resolveClientAddress } from './clientAddress';
import type { AppContext } from './context';
import { limitPipelining } from './pipelining';
import { createKeyedQueue } from './queues';

const CONNECTION_INTERVAL_MS = 1;
const MAX_WAITING_CONNECTION_COUNT = 5000;
const UPGRADE_INTERVAL_MS = 2;
// A client that reconnected at once would keep the HTTP parser busy.
const PIPELINING_DELAY_MS = 2000;

/** Starts reading a peer's new connections in turn: the next after an ordinary request, or else after an interval. */
export function paceConnections(server: Server): Server {
  const runQueued = createKeyedQueue({ concurrency: 1 });
  const waitingSocketsByPeer = new Map<string, Socket[]>();
  const requestListeners = new WeakMap<Socket, () => void>();

  function startReading(socket: Socket): Promise<void> {
    return new Promise((resolve) => {
      requestListeners.set(socket.resume(), resolve);
      setTimeout(resolve, CONNECTION_INTERVAL_MS);
    });
  }

  /** Their clients are not known yet, so it takes from both ends. One that follows a burst goes early, and none starves. */
  async function readWaitingSockets(peerAddress: string, sockets: Socket[]): Promise<void> {
    waitingSocketsByPeer.set(peerAddress, sockets);
    for (let turn = 0; sockets.length > 0; turn += 1) {
      const socket = (turn % 2 === 0 ? sockets.shift() : sockets.pop()) as Socket;
      await runQueued(peerAddress, () => startReading(socket));
    }
    waitingSocketsByPeer.delete(peerAddress);
  }

  function queueConnection(socket: Socket): void {
    const { remoteAddress = '' } = socket;
    const waitingSockets = waitingSocketsByPeer.get(remoteAddress);
    // A full queue drops nothing, because the connection may be a bystander's.
    if (waitingSockets?.length === MAX_WAITING_CONNECTION_COUNT) return;
    socket.pause();
    if (waitingSockets) waitingSockets.push(socket);
    else void readWaitingSockets(remoteAddress, [socket]);
  }

  limitPipelining(server, (peerAddress) => void runQueued(peerAddress, () => sleep(PIPELINING_DELAY_MS)));
  // The server resumes every new socket on the next tick.
  server.on('connection', (socket) => socket.once('resume', () => queueConnection(socket)));
  return server.on('request', ({ socket }) => requestListeners.get(socket)?.());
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
      return sleep(UPGRADE_INTERVAL_MS);
    })
    .catch(next);
}
