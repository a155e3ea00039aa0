import type { Server as HttpServer, IncomingMessage } from 'node:http';
import type { ClientEvents } from '@crewfolk/contract/socket';
import type { Socket } from 'socket.io';
import { resolveClientAddress } from './clientAddress';
import type { AppContext, UserContext } from './context';
import { queryRows } from './database';
import { convertToApiError } from './errors';
import { incrementCounter, type CounterMetric } from './metrics';
import { paceUpgrade } from './pacing';
import { getSessionRoom, getUserRoom, type SocketData } from './rooms';
import { parseBearerToken, requireActiveUserId } from './sessions';
import { createSocketLimiter, type SocketLimiter } from './socketLimits';

/** Handles one client event. Its result, or its error, is sent as the acknowledgement. */
export interface CommandHandler {
  event: keyof ClientEvents;
  handle(context: UserContext, payload: unknown): Promise<unknown>;
}

const SOCKET_COMMANDS: CounterMetric<'command' | 'outcome'> = {
  name: 'crewfolk_socket_commands_total',
  help: 'Socket commands, by outcome: ok or the error code.',
  labelNames: ['command', 'outcome'],
};

async function runCommand(
  context: AppContext,
  { accountId, userId }: SocketData,
  command: CommandHandler,
  args: unknown[],
): Promise<void> {
  const acknowledge = args.find((arg): arg is (result: unknown) => void => typeof arg === 'function');
  let outcome = 'ok';
  try {
    const result = await context.admission.runCommand(accountId, () =>
      command.handle({ viewerId: userId, ...context }, args[0]),
    );
    acknowledge?.(result);
  } catch (error) {
    const apiError = convertToApiError(error, context.logger);
    outcome = apiError.code;
    acknowledge?.({ error: apiError.toJSON() });
  }
  incrementCounter(context, SOCKET_COMMANDS, { command: command.event, outcome });
}

async function authenticateSocket(
  { admission, config }: AppContext,
  limiter: SocketLimiter,
  { handshake: { headers, auth }, request, conn }: Socket,
): Promise<SocketData> {
  // A browser cannot set headers on a WebSocket, so it sends the token in `auth`.
  const token = typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
  const accountId = await admission.resolveAccountId(token, resolveClientAddress(request, config));
  const session = await admission.runRequest(accountId, () => admission.authenticateToken(token));
  const userId = requireActiveUserId(session);
  await limiter.assignAccount(conn, accountId);
  return { accountId, userId, sessionId: session.id };
}

export function acceptSockets(context: AppContext, httpServer: HttpServer, commands: CommandHandler[]): void {
  const { io, logger } = context;
  const limiter = createSocketLimiter(context);
  io.attach(httpServer);
  io.engine.use((request: IncomingMessage, _response: unknown, next: () => void) =>
    paceUpgrade(context, request, next),
  );
  io.engine.on('connection', limiter.watchConnection);

  io.use((socket, next) => {
    authenticateSocket(context, limiter, socket)
      .then((data) => {
        socket.data = data;
        next();
      })
      .catch((error: unknown) => {
        const apiError = convertToApiError(error, logger);
        next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
      });
  });

  io.on('connection', (socket) => {
    const { userId, sessionId } = socket.data;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    // A connection that stayed open could repeat the handshake.
    socket.on('disconnect', () => socket.conn.close());
    for (const command of commands) {
      socket.on(command.event, (...args: unknown[]) => runCommand(context, socket.data, command, args));
    }
  });
}

/** Recovers from missed events: closes sockets whose session ended, and tells the rest to refetch. */
export async function resynchronizeSockets({ io, db }: AppContext): Promise<void> {
  const sessionIds = [...io.sockets.sockets.values()].map((socket) => socket.data.sessionId);
  const endedSessions = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM unnest($1::uuid[]) AS connected(id) WHERE NOT EXISTS (SELECT FROM sessions s WHERE s.id = connected.id)',
    [sessionIds],
  );
  for (const { id } of endedSessions) io.in(getSessionRoom(id)).disconnectSockets(true);
  io.emit('sync:required');
}
