// Bounds what a WebSocket can cost below the level of commands: connections, packets and buffered bytes.
// A violation destroys the TCP socket, because a graceful close would keep reading from it.
import { secondsInMinute } from 'date-fns/constants';
import type { Socket } from 'socket.io';
import { resolveClientAddress } from './clientAddress';
import type { AppContext } from './context';
import { KeyedSets } from './keyedSets';
import { incrementCounter, type CounterMetric } from './metrics';
import { enforceRateLimit, type RateLimit } from './rateLimits';

type Connection = Socket['conn'];

interface ConnectionState {
  /** `null` until the handshake succeeds. */
  accountId: string | null;
  removeFromAnonymous: () => void;
}

export interface SocketLimiter {
  /** Applies the limits of an anonymous connection. */
  watchConnection: (connection: Connection) => void;
  /** Moves the connection to its account's limits, or throws a 429. */
  assignAccount: (connection: Connection, accountId: string) => Promise<void>;
}

// A college's phones all reconnect at once after a restart.
export const MAX_ANONYMOUS_SOCKETS_PER_ADDRESS = 1000;
export const MAX_SOCKETS_PER_ACCOUNT = 20;
const MAX_ANONYMOUS_BYTES = 4096;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const BYTES_PER_POINT = 256;
const HANDSHAKE_POINTS = 200;

/** A packet costs one point, and one more per `BYTES_PER_POINT`. */
export const SOCKET_TRAFFIC_LIMIT: RateLimit = {
  name: 'socketTraffic',
  points: 40_000,
  durationSeconds: secondsInMinute,
  store: 'memory',
  reason: 'Your devices have sent a lot.',
};

const DROPPED_SOCKETS: CounterMetric<'reason'> = {
  name: 'crewfolk_sockets_dropped_total',
  help: 'WebSocket connections closed for exceeding a limit.',
  labelNames: ['reason'],
};

function dropConnection(context: AppContext, connection: Connection | undefined, reason: string): void {
  if (!connection) return;
  const { socket } = connection.request;
  if (!socket.destroyed) incrementCounter(context, DROPPED_SOCKETS, { reason });
  // Closing discards the packets that were already read.
  connection.close(true);
  socket.destroy();
}

function limitInput(context: AppContext, connection: Connection, state: ConnectionState): void {
  let anonymousPacketCount = 0;
  let anonymousBytes = 0;
  const chargeAccount = (accountId: string, points: number): void =>
    void enforceRateLimit(context, SOCKET_TRAFFIC_LIMIT, accountId, points).catch(() =>
      dropConnection(context, connection, 'traffic'),
    );

  connection.on('packet', ({ data }: { data?: unknown }) => {
    // No command takes binary data, which Socket.IO would buffer until its last attachment arrives.
    if (Buffer.isBuffer(data)) return dropConnection(context, connection, 'binary');
    if (state.accountId) return chargeAccount(state.accountId, 1);
    // The handshake is a single packet.
    anonymousPacketCount += 1;
    if (anonymousPacketCount > 1) dropConnection(context, connection, 'anonymous_traffic');
  });
  // Control frames and unfinished messages never become packets, so bytes are counted on the TCP socket.
  connection.request.socket.on('data', ({ length }: Buffer) => {
    if (state.accountId) return chargeAccount(state.accountId, Math.ceil(length / BYTES_PER_POINT));
    anonymousBytes += length;
    if (anonymousBytes > MAX_ANONYMOUS_BYTES) dropConnection(context, connection, 'anonymous_traffic');
  });
}

/** Drops a client that has stopped reading, whose output would accumulate in memory. */
function limitOutput(context: AppContext, connection: Connection): void {
  let unflushedBytes = 0;
  connection.on('flush', () => (unflushedBytes = 0));
  connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
    unflushedBytes += data.length;
    const unsentBytes = unflushedBytes + connection.request.socket.writableLength;
    if (unsentBytes > MAX_UNSENT_BYTES) dropConnection(context, connection, 'slow_reader');
  });
}

/** Beyond a connection limit the oldest connection is dropped, so stale ones never lock out a new one. */
export function createSocketLimiter(context: AppContext): SocketLimiter {
  const anonymousConnections = new KeyedSets<Connection>();
  const accountConnections = new KeyedSets<Connection>();
  const states = new WeakMap<Connection, ConnectionState>();

  return {
    watchConnection(connection) {
      const address = resolveClientAddress(connection.request, context.config);
      const state = {
        accountId: null,
        removeFromAnonymous: anonymousConnections.addItem(address, connection),
      };
      states.set(connection, state);
      connection.request.socket.once('close', state.removeFromAnonymous);
      limitInput(context, connection, state);
      limitOutput(context, connection);
      const oldest = anonymousConnections.evictOldest(address, MAX_ANONYMOUS_SOCKETS_PER_ADDRESS);
      dropConnection(context, oldest, 'address_connections');
    },

    async assignAccount(connection, accountId) {
      await enforceRateLimit(context, SOCKET_TRAFFIC_LIMIT, accountId, HANDSHAKE_POINTS);
      const state = states.get(connection);
      if (!state || connection.request.socket.destroyed) return;
      state.accountId = accountId;
      state.removeFromAnonymous();
      connection.request.socket.once('close', accountConnections.addItem(accountId, connection));
      const oldest = accountConnections.evictOldest(accountId, MAX_SOCKETS_PER_ACCOUNT);
      dropConnection(context, oldest, 'account_connections');
    },
  };
}
