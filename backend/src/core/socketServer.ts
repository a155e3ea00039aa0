import { Server } from 'socket.io';
import { WebSocketServer, type ServerOptions } from 'ws';
import type { SocketServer } from './rooms';

// The longest message is 48 KB when every character is sent as an escaped surrogate pair.
const MAX_PACKET_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 20_000;

/** Reads one frame per socket and event loop iteration, so a flood backs up in its own TCP buffers. */
class FairWebSocketServer extends WebSocketServer {
  constructor(options: ServerOptions) {
    super({ ...options, allowSynchronousEvents: false });
  }
}

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    wsEngine: FairWebSocketServer,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });
}
