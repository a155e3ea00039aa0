import type { ServerEvents } from '@crewfolk/contract/socket';
import type { DefaultEventsMap, Server } from 'socket.io';

export interface SocketData {
  accountId: string;
  userId: string;
  sessionId: string;
}

/** Incoming events are untyped, because a client can send anything. */
export type SocketServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;

export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Whether the user has a socket on this server. Each server delivers to its own sockets only. */
export function isUserConnected(io: SocketServer, userId: string): boolean {
  return io.sockets.adapter.rooms.has(getUserRoom(userId));
}
