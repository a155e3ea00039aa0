import { runAction } from '@/lib/errors';
import { getServices } from '@/services/services';
import { clearSession } from '@/store/sessionStore';
import type { ErrorBody } from '@crewfolk/contract/errors';
import type { ClientEvents, ServerEvents } from '@crewfolk/contract/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { createUnreachableError } from './client';

type AppSocket = Socket<ServerEvents, ClientEvents>;
type SocketEvents = ServerEvents & { connect: () => void };

const RECONNECT_DELAY_MS = 1000;

const useSocketStore = create<{ socket: AppSocket | null }>(() => ({ socket: null }));

/** Keeps a socket connected while the device is online. Returns a function that closes it. */
export function openSocket(token: string): () => void {
  const socket: AppSocket = io(getServices().apiUrl, {
    transports: ['websocket'],
    extraHeaders: { Authorization: `Bearer ${token}` },
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
  const syncConnection = (): void => void (onlineManager.isOnline() ? socket.connect() : socket.disconnect());

  // Socket.IO does not reconnect after the server rejects the handshake or closes the socket.
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'unauthenticated') runAction(clearSession);
    else if (!socket.active) reconnectTimer = setTimeout(syncConnection, RECONNECT_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectTimer = setTimeout(syncConnection, 0);
  });

  const unsubscribers = [onlineManager.subscribe(syncConnection), focusManager.subscribe(syncConnection)];
  useSocketStore.setState({ socket });
  syncConnection();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearTimeout(reconnectTimer);
    socket.disconnect();
    useSocketStore.setState({ socket: null });
  };
}

export function getConnectedSocket(): AppSocket {
  const { socket } = useSocketStore.getState();
  if (!socket?.connected) throw createUnreachableError();
  return socket;
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: SocketEvents[Name],
): void {
  const socket: Socket | null = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(listener as (...args: unknown[]) => void);
  useEffect(() => {
    const forwardEvent = (...args: unknown[]): void => handleEvent(...args);
    socket?.on<string>(name, forwardEvent);
    return () => void socket?.off<string>(name, forwardEvent);
  }, [socket, name]);
}
