import type { ClientEvents } from '@crewfolk/contract/socket';
import type { AppContext, UserContext } from './context';
import { queryRows } from './database';
import { convertToApiError } from './errors';
import { getSessionRoom, getUserRoom } from './rooms';
import { loadSession, parseBearerToken, requireActiveUserId } from './sessions';

/** Handles one client event. Its result, or its error, is sent as the acknowledgement. */
export interface CommandHandler {
  event: keyof ClientEvents;
  handle(context: UserContext, payload: unknown): Promise<unknown>;
}

async function runCommand(context: UserContext, command: CommandHandler, args: unknown[]): Promise<void> {
  const acknowledge = args.find((arg): arg is (result: unknown) => void => typeof arg === 'function');
  try {
    const result = await command.handle(context, args[0]);
    acknowledge?.(result);
  } catch (error) {
    const apiError = convertToApiError(error, context.logger);
    acknowledge?.({ error: apiError.toJSON() });
  }
}

export function acceptSockets(context: AppContext, commands: CommandHandler[]): void {
  const { io, db, logger } = context;

  io.use((socket, next) => {
    const { headers, auth } = socket.handshake;
    // A browser cannot set headers on a WebSocket, so it sends the token in `auth`.
    const token = typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
    loadSession(db, token)
      .then((session) => {
        socket.data = { userId: requireActiveUserId(session), sessionId: session.id };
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
    for (const command of commands) {
      socket.on(command.event, (...args: unknown[]) =>
        runCommand({ ...context, viewerId: userId }, command, args),
      );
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
