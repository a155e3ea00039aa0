import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';
import { WebSocketServer, type ServerOptions, type WebSocket } from 'ws';
import type { SocketServer } from './rooms';

// The longest message is 48 KB when every character is sent as an escaped surrogate pair.
const MAX_PACKET_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 20_000;

class BoundedWebSocketServer extends WebSocketServer {
  constructor(options: ServerOptions) {
    super({
      ...options,
      // One frame per socket and event loop iteration, so a flood backs up in its own TCP buffers.
      allowSynchronousEvents: false,
      autoPong: false,
      // `sid` would move an open connection to a new TCP socket, which no limit watches.
      verifyClient: ({ req }: { req: IncomingMessage }) =>
        !new URL(req.url ?? '', 'ws://host').searchParams.has('sid'),
    });
  }

  override handleUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
    onUpgraded: (webSocket: WebSocket, request: IncomingMessage) => void,
  ): void {
    super.handleUpgrade(request, socket, head, (webSocket) => {
      // Pongs for a client that does not read would accumulate in memory.
      webSocket.on('ping', (data) => {
        if (webSocket.bufferedAmount === 0) webSocket.pong(data);
      });
      onUpgraded(webSocket, request);
    });
  }
}

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    wsEngine: BoundedWebSocketServer,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });
}
